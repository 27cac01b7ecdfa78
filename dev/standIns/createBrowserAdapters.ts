import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { deriveId } from '@/domain/deriveId';
import type {
  Adapters,
  ClockAdapter,
  ConnectivityAdapter,
  DatabaseAdapter,
  SharingAdapter,
  TokenStoreAdapter,
} from '@/services/device/adapters';
import { DEV_PORTS } from '../ports';
import { browserDocumentPicker } from './browserDocumentPicker';
import { browserFiles } from './browserFiles';
import { browserImagePicker } from './browserImagePicker';
import { browserBackgroundTask, browserNotifications } from './browserNotifications';
import { popupBrowser } from './popupBrowser';
import { STORAGE_KEYS } from './storageKeys';

const clock: ClockAdapter = {
  getNow: () => new Date(Date.now() + Number(localStorage.getItem(STORAGE_KEYS.clockOffsetMilliseconds))),
};

const connectivity: ConnectivityAdapter = {
  subscribe(listener) {
    const subscription = new AbortController();
    window.addEventListener('online', () => listener(true), { signal: subscription.signal });
    window.addEventListener('offline', () => listener(false), { signal: subscription.signal });
    listener(navigator.onLine);
    return () => subscription.abort();
  },
};

/** SQLite in a browser limits a path to 64 characters, so each name is replaced by a shorter one. */
const database: DatabaseAdapter = {
  open: (name) => openDatabaseAsync(deriveId(name)),
  delete: (name) => deleteDatabaseAsync(deriveId(name)),
};

/** Downloads the file in place of opening a share sheet. */
const sharing: SharingAdapter = {
  async shareFile(path) {
    const link = document.createElement('a');
    link.href = await browserFiles.getUri(path);
    link.download = path.slice(path.lastIndexOf('/') + 1);
    link.click();
  },
};

const tokenStore: TokenStoreAdapter = {
  read: async () => localStorage.getItem(STORAGE_KEYS.session),
  write: async (value) => localStorage.setItem(STORAGE_KEYS.session, value),
  clear: async () => localStorage.removeItem(STORAGE_KEYS.session),
};

export function createBrowserAdapters(): Adapters {
  return {
    apiUrl: localStorage.getItem(STORAGE_KEYS.apiUrl) ?? `http://${location.hostname}:${DEV_PORTS.api}`,
    createId: randomUUID,
    openSocket: (url) => new WebSocket(url),
    browser: popupBrowser,
    clipboard: { copyText: setStringAsync },
    backgroundTask: browserBackgroundTask,
    clock,
    connectivity,
    database,
    documentPicker: browserDocumentPicker,
    files: browserFiles,
    imagePicker: browserImagePicker,
    notifications: browserNotifications,
    sharing,
    tokenStore,
  };
}
