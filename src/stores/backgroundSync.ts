import type { Adapters } from '@/services/device/adapters';
import { getAuthStore } from './authStore';

/** Syncs the stored session, if it can be read, and waits for the notifications that the new messages raise. */
export async function runBackgroundSync(adapters: Adapters): Promise<void> {
  const authStore = getAuthStore(adapters);
  await authStore.getState().restoreSession();
  const workspace = authStore.getState().active?.workspace;
  await workspace?.syncEngine.synchronize();
  await workspace?.messageNotifier.refresh();
}

/** The entry module calls this. If the system refuses the task, the app still syncs in the foreground. */
export function registerBackgroundSync(adapters: Adapters): void {
  adapters.backgroundTask.register(() => runBackgroundSync(adapters)).catch(() => undefined);
}
