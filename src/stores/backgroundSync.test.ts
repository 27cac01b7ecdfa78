import axios from 'axios';
import { writeStoredSession } from '@/services/session/sessionStorage';
import type { Adapters } from '@/services/device/adapters';
import { buildMessage } from '../../dev/factories/messages';
import { InMemoryServer } from '../../dev/inMemoryServer/InMemoryServer';
import { createTestAdapters } from '../../dev/testing/createTestAdapters';
import { TestNetwork } from '../../dev/testing/TestNetwork';
import { TestNotifications } from '../../dev/testing/TestNotifications';
import { DEFAULT_NOW } from '../../dev/testTime';
import { getAuthStore } from './authStore';
import { runBackgroundSync } from './backgroundSync';

let server: InMemoryServer;
let notifications: TestNotifications;
let adapters: Adapters;

function getWorkspace() {
  return getAuthStore(adapters).getState().active?.workspace;
}

function putMessage(sequence: number, text: string, sender = server.sessions.childminder): void {
  server.records.put('message', buildMessage(server.child.id, sender, { sequence, text }));
}

/** A new adapters object has its own auth store, as a new process does, and shares the stored data. */
async function restartApp(): Promise<void> {
  await getWorkspace()?.close();
  adapters = { ...adapters };
}

beforeEach(async () => {
  const clock = { getNow: () => new Date(DEFAULT_NOW) };
  server = new InMemoryServer(clock.getNow);
  const network = new TestNetwork(server);
  axios.defaults.adapter = (config) => network.sendAxiosRequest(config);
  notifications = new TestNotifications();
  adapters = { ...createTestAdapters(network, clock), notifications };
  await writeStoredSession(adapters, server.sessions.parent);
});

afterEach(() => getWorkspace()?.close());

test('does not announce the messages of the first sync', async () => {
  putMessage(1, 'Last year');

  await runBackgroundSync(adapters);

  expect(notifications.shown).toEqual([]);
});

describe('after the first sync', () => {
  beforeEach(() => runBackgroundSync(adapters));

  test('announces a message that arrives while the app is closed', async () => {
    await restartApp();
    putMessage(1, 'She’s awake.');

    await runBackgroundSync(adapters);

    expect(notifications.shown).toEqual([
      { childId: server.child.id, title: 'Maya, about Amara', body: 'She’s awake.' },
    ]);
  });

  test('does not announce a message again at the next start', async () => {
    putMessage(1, 'She’s awake.');
    await runBackgroundSync(adapters);
    await restartApp();
    notifications.shown = [];

    await runBackgroundSync(adapters);

    expect(notifications.shown).toEqual([]);
  });

  test('shows one notification for several messages of a thread', async () => {
    putMessage(1, 'One');
    putMessage(2, 'Two');

    await runBackgroundSync(adapters);

    expect(notifications.shown).toMatchObject([{ body: 'Two (+1 more)' }]);
  });

  test('does not announce the user’s own message from another device', async () => {
    putMessage(1, 'On my way', server.sessions.parent);

    await runBackgroundSync(adapters);

    expect(notifications.shown).toEqual([]);
  });

  test('does not announce a message of the thread on screen', async () => {
    getWorkspace()?.messageNotifier.suppressThread(server.child.id);
    putMessage(1, 'She’s awake.');

    await runBackgroundSync(adapters);

    expect(notifications.shown).toEqual([]);
  });

  test('shows nothing when the permission is denied', async () => {
    notifications.permission = 'denied';
    putMessage(1, 'She’s awake.');

    await runBackgroundSync(adapters);

    expect(notifications.shown).toEqual([]);
  });

  test('dismisses the notification when another device reads the thread', async () => {
    putMessage(1, 'She’s awake.');
    await runBackgroundSync(adapters);
    const userId = server.sessions.parent.user.id;
    server.records.put('readMark', { id: 'mark', childId: server.child.id, userId, sequence: 1 });

    await runBackgroundSync(adapters);

    expect(notifications.shown).toEqual([]);
  });

  test('keeps the session when the token store throws', async () => {
    await restartApp();
    jest.spyOn(adapters.tokenStore, 'read').mockRejectedValueOnce(new Error('The keychain is locked'));
    await runBackgroundSync(adapters);
    putMessage(1, 'She’s awake.');

    await runBackgroundSync(adapters);

    expect(notifications.shown).toHaveLength(1);
  });
});
