import type { Session } from '@/types/api';
import type { Adapters } from '../device/adapters';

/** The iOS keychain survives reinstalling the app and the document directory does not. */
export const INSTALL_MARKER_PATH = 'installed';

/**
 * Returns null if the token store cannot be read, which happens after a backup restore and while the device is
 * locked. The stored session is kept, so a later call can still find it.
 */
export async function readStoredSession({ files, tokenStore }: Adapters): Promise<Session | null> {
  try {
    if (!(await files.exists(INSTALL_MARKER_PATH))) {
      await tokenStore.clear();
      return null;
    }
    const storedValue = await tokenStore.read();
    return storedValue === null ? null : (JSON.parse(storedValue) as Session);
  } catch {
    return null;
  }
}

export async function writeStoredSession({ files, tokenStore }: Adapters, session: Session): Promise<void> {
  await tokenStore.write(JSON.stringify(session));
  await files.write(INSTALL_MARKER_PATH, '');
}
