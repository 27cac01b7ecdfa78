import type { ApiClient } from '@/services/api/ApiClient';
import type { Adapters } from '@/services/device/adapters';
import { Workspace } from '@/services/session/Workspace';
import { openWorkspaceDatabase } from '@/services/session/workspaceStorage';
import type { Session } from '@/types/api';
import { createTestAdapters } from '../../testing/createTestAdapters';
import { HttpNetwork } from './HttpNetwork';

/** Returns the adapters of a newly installed app that has no screen. */
export function createHeadlessAdapters(getNow: () => Date): Adapters {
  return createTestAdapters(new HttpNetwork(), { getNow });
}

/** Opens the session's records as the app does at startup, without starting the background services. */
export async function openWorkspace(adapters: Adapters, api: ApiClient, session: Session): Promise<Workspace> {
  const { user, membership } = session;
  if (!membership) {
    throw new Error(`The session of user ${user.id} has no membership`);
  }
  return new Workspace(adapters, api, await openWorkspaceDatabase(adapters, user.id, membership), user, membership);
}
