import { createContext, useContext } from 'react';
import type { Workspace } from '@/services/session/Workspace';
import type { AuthState } from '@/stores/authStore';
import type { SyncStore } from '@/stores/syncStore';

/** The root navigator provides AuthState.active around the screens of a signed-in role. */
export const WorkspaceContext = createContext<AuthState['active']>(null);

function useWorkspaceContext(): NonNullable<AuthState['active']> {
  const context = useContext(WorkspaceContext);
  if (!context) {
    throw new Error('This hook requires a WorkspaceContext with an open workspace');
  }
  return context;
}

/** Returns the signed-in membership with its database and API client. */
export function useWorkspace(): Workspace {
  return useWorkspaceContext().workspace;
}

export function useSyncStoreApi(): SyncStore {
  return useWorkspaceContext().syncStore;
}
