import { useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';
import type { Adapters } from '@/services/device/adapters';
import { getAuthStore } from '@/stores/authStore';
import { AdaptersContext } from './useAdapters';

/** Supplies adapters to the hooks, restores the session, and pulls whenever the app returns to the foreground. */
export function AppServicesProvider({ adapters, children }: { adapters: Adapters; children: ReactNode }) {
  useEffect(() => {
    const authStore = getAuthStore(adapters);
    void authStore.getState().restoreSession();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        // A start in the background may have found the token store locked.
        void authStore.getState().restoreSession();
        authStore.getState().active?.workspace.syncScheduler.requestRun();
      }
    });
    return () => subscription.remove();
  }, [adapters]);

  return <AdaptersContext value={adapters}>{children}</AdaptersContext>;
}
