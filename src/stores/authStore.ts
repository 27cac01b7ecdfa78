import { createStore, type StoreApi } from 'zustand/vanilla';
import { TaskQueue } from '@/domain/TaskQueue';
import { ApiClient } from '@/services/api/ApiClient';
import { logOut } from '@/services/api/authApi';
import type { ApiError } from '@/services/api/errors';
import type { Adapters } from '@/services/device/adapters';
import { readStoredSession, writeStoredSession } from '@/services/session/sessionStorage';
import { Workspace } from '@/services/session/Workspace';
import { eraseRevokedWorkspaces, eraseWorkspaces, openWorkspaceDatabase } from '@/services/session/workspaceStorage';
import type { Session } from '@/types/api';
import { createSyncStore, type SyncStore } from './syncStore';

export interface SessionOptions {
  /** True if the session comes from the childminder's sign-up form, so that setup can open without asking her role. */
  isNewChildminder?: boolean;
}

export interface AuthState extends SessionOptions {
  /** True until the stored session has been read. */
  isRestoring: boolean;
  session: Session | null;
  /** Anonymous while session is null. */
  api: ApiClient;
  /** Set while session has a membership. */
  active: { workspace: Workspace; syncStore: SyncStore } | null;
  /** Why the server ended the last session. */
  refusal: { email: string; error: ApiError } | null;
  /** Why the stored session's records could not be opened. They are never deleted for this. */
  restoreError: unknown;
  /** Opens the stored session, unless one is open. Needs no connection. */
  restoreSession(): Promise<void>;
  /** Stores and opens a session that the server returned, in place of the current one. */
  startSession(session: Session, options?: SessionOptions): Promise<void>;
  /** Revokes the token and erases the user's records and files from this device, unsent changes included. */
  signOut(): Promise<void>;
}

type AuthStore = StoreApi<AuthState>;

function createAuthStore(adapters: Adapters): AuthStore {
  const transitions = new TaskQueue();
  const signedOutState = {
    session: null,
    active: null,
    api: new ApiClient(adapters.apiUrl),
    restoreError: null,
    isNewChildminder: false,
  };

  return createStore<AuthState>((set, get) => {
    function createApiClient(session: Session): ApiClient {
      // A reply to a client that has been replaced must not affect the current session.
      const runIfCurrent = (task: () => Promise<void>) =>
        void transitions.run(async () => (get().api === api ? task() : undefined)).catch(() => undefined);
      const api = new ApiClient(adapters.apiUrl, {
        token: session.token,
        onRenewed: (renewedSession) => runIfCurrent(() => updateSession(renewedSession)),
        onRefused: (error) => runIfCurrent(() => endRefusedSession(session, error)),
      });
      return api;
    }

    async function openSession(session: Session, { isNewChildminder = false }: SessionOptions = {}): Promise<void> {
      const api = createApiClient(session);
      let active: AuthState['active'] = null;
      if (session.membership) {
        const database = await openWorkspaceDatabase(adapters, session.user.id, session.membership);
        const workspace = new Workspace(adapters, api, database, session.user, session.membership);
        active = { workspace, syncStore: await createSyncStore(workspace) };
      }
      set({ session, api, active, isNewChildminder, isRestoring: false, refusal: null, restoreError: null });
      active?.workspace.start();
    }

    async function closeSession(nextState: Partial<AuthState>): Promise<void> {
      const { active } = get();
      set({ ...signedOutState, ...nextState });
      await active?.workspace.close();
    }

    async function updateSession(session: Session): Promise<void> {
      set({ session });
      await writeStoredSession(adapters, session);
      await eraseRevokedWorkspaces(adapters, session);
    }

    async function endRefusedSession({ user, membership }: Session, error: ApiError): Promise<void> {
      await closeSession({ refusal: { email: user.email, error } });
      if (error.body.code === 'membership_revoked') {
        await eraseWorkspaces(adapters, user.id, ({ settingId }) => settingId === membership?.settingId);
      }
      await adapters.tokenStore.clear();
    }

    async function restoreSession(): Promise<void> {
      const session = get().session ? null : await readStoredSession(adapters);
      if (session) {
        await openSession(session).catch((restoreError: unknown) => set({ restoreError }));
      }
      if (session && get().session) {
        // Offline, the stored token stays in use and is renewed when the server says that it has expired.
        get()
          .api.renewToken()
          .catch(() => undefined);
      }
      set({ isRestoring: false });
    }

    async function startSession(session: Session, options?: SessionOptions): Promise<void> {
      await writeStoredSession(adapters, session);
      if (get().active) {
        await closeSession({ isRestoring: true });
      }
      await eraseRevokedWorkspaces(adapters, session)
        .then(() => openSession(session, options))
        .catch((restoreError: unknown) => set({ restoreError, isRestoring: false }));
    }

    async function signOut(): Promise<void> {
      const { api, session } = get();
      await adapters.tokenStore.clear();
      // Signing out must work offline. The device has forgotten the token either way.
      logOut(api).catch(() => undefined);
      await closeSession({ refusal: null });
      if (session) {
        await eraseWorkspaces(adapters, session.user.id, () => true);
      }
    }

    return {
      ...signedOutState,
      isRestoring: true,
      refusal: null,
      restoreSession: () => transitions.run(restoreSession),
      startSession: (session, options) => transitions.run(() => startSession(session, options)),
      signOut: () => transitions.run(signOut),
    };
  });
}

const storesByAdapters = new WeakMap<Adapters, AuthStore>();

/** Returns one store for each adapters object, so that the screens and the background task share one database queue. */
export function getAuthStore(adapters: Adapters): AuthStore {
  const store = storesByAdapters.get(adapters) ?? createAuthStore(adapters);
  storesByAdapters.set(adapters, store);
  return store;
}
