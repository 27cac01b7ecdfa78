import axios from 'axios';
import { getOutboxSummary } from '@/database/outbox/outboxSummary';
import { INSTALL_MARKER_PATH } from '@/services/session/sessionStorage';
import { uploadAndCountUnsentChanges } from '@/services/session/unsentChanges';
import { buildChild, buildSetting } from '../../dev/factories/records';
import { InMemoryServer } from '../../dev/inMemoryServer/InMemoryServer';
import { createTestAdapters } from '../../dev/testing/createTestAdapters';
import { TestNetwork } from '../../dev/testing/TestNetwork';
import { waitUntil } from '../../dev/waitUntil';
import { getAuthStore } from './authStore';

let server, network, adapters, getState;

/** Starts the app again on the same device: a new store over the same storage. */
async function restartApp(overrides = {}) {
  await getState().active?.workspace.close();
  getState = getAuthStore({ ...adapters, ...overrides }).getState;
  await getState().restoreSession();
}

async function signInWithUnsentChange() {
  await getState().startSession(server.sessions.childminder);
  await getState().active.workspace.database.write((writer) => writer.create('child', buildChild()));
}

async function refuseToken(code) {
  jest.spyOn(network, 'send').mockReturnValue({ status: 401, body: { code, message: 'refused' } });
  network.setConnected(true);
  await waitUntil('the session to end', async () => getState().session === null);
  network.setConnected(false);
}

async function countPendingChanges() {
  return (await getState().active.workspace.database.read(getOutboxSummary)).pendingCount;
}

beforeEach(() => {
  const clock = { getNow: () => new Date('2027-01-12T09:00:00Z') };
  server = new InMemoryServer(clock.getNow);
  network = new TestNetwork(server);
  network.setConnected(false);
  axios.defaults.adapter = (config) => network.sendAxiosRequest(config);
  adapters = createTestAdapters(network, clock);
  getState = getAuthStore(adapters).getState;
});

afterEach(() => getState().active?.workspace.close());

test('restores the session and its outbox without a connection', async () => {
  await signInWithUnsentChange();

  await restartApp();

  expect(await countPendingChanges()).toBe(1);
});

test('keeps the outbox through a 401 for the same user’s next sign-in', async () => {
  await signInWithUnsentChange();
  await refuseToken('unauthenticated');

  await getState().startSession(server.sessions.childminder);

  expect(await countPendingChanges()).toBe(1);
});

test('shows another user none of that outbox', async () => {
  await signInWithUnsentChange();
  await refuseToken('unauthenticated');

  await getState().startSession(server.sessions.parent);

  expect(await countPendingChanges()).toBe(0);
});

test('erases the setting’s records when the membership is revoked', async () => {
  await signInWithUnsentChange();
  await refuseToken('membership_revoked');

  await getState().startSession(server.sessions.childminder);

  expect(await countPendingChanges()).toBe(0);
});

test('erases a parent’s setting that a later session no longer lists', async () => {
  await getState().startSession(server.sessions.parent);
  const { directory } = getState().active.workspace;

  await getState().startSession({ ...server.sessions.parent, membership: null, memberships: [] });

  expect(await adapters.files.list(directory)).toEqual([]);
});

test('erases the records on sign-out', async () => {
  await signInWithUnsentChange();

  await getState().signOut();

  await getState().startSession(server.sessions.childminder);
  expect(await countPendingChanges()).toBe(0);
});

test('clears the refusal on sign-out, which a deleted account can receive first', async () => {
  await signInWithUnsentChange();
  await refuseToken('membership_revoked');

  await getState().signOut();

  expect(getState().refusal).toBeNull();
});

test('counts the unsent changes of another membership before sign-out', async () => {
  await signInWithUnsentChange();

  await getState().startSession(server.addMembership(server.sessions.childminder, buildSetting(), 'parent', 'Maya'));

  expect(await uploadAndCountUnsentChanges(getState().active.workspace)).toBe(1);
});

test('shows sign-in with the outbox intact when the token store throws', async () => {
  await signInWithUnsentChange();

  await restartApp({ tokenStore: { ...adapters.tokenStore, read: () => Promise.reject(new Error('undecryptable')) } });

  expect(getState()).toMatchObject({ isRestoring: false, session: null, restoreError: null });
  await getState().startSession(server.sessions.childminder);
  expect(await countPendingChanges()).toBe(1);
});

test('stays signed in when the token store throws once in the background', async () => {
  await signInWithUnsentChange();
  jest.spyOn(adapters.tokenStore, 'read').mockRejectedValueOnce(new Error('device locked'));
  await restartApp();

  await getState().restoreSession();

  expect(getState().session).toEqual(server.sessions.childminder);
});

test('discards a token that survived reinstalling', async () => {
  await signInWithUnsentChange();
  await adapters.files.delete(INSTALL_MARKER_PATH);

  await restartApp();

  expect(await adapters.tokenStore.read()).toBeNull();
});

test('keeps the database when it cannot be opened', async () => {
  await signInWithUnsentChange();
  jest.spyOn(adapters.database, 'open').mockRejectedValueOnce(new Error('disk I/O error'));
  await restartApp();

  await getState().restoreSession();

  expect(await countPendingChanges()).toBe(1);
});
