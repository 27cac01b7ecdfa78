import NetInfo from '@react-native-community/netinfo';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { openAuthSessionAsync } from 'expo-web-browser';
import { backgroundTaskAdapter } from '../notifications/deviceBackgroundTask';
import { createNotificationAdapter } from '../notifications/deviceNotifications';
import type { Adapters, BrowserAdapter, TokenStoreAdapter } from './adapters';
import { documentPickerAdapter } from './documentPickerAdapter';
import { fileAdapter, getFile } from './fileAdapter';
import { imagePickerAdapter } from './imagePickerAdapter';

const SESSION_KEY = 'session';
// The background task reads the token while the device is locked.
const SECURE_STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const tokenStore: TokenStoreAdapter = {
  read: () => SecureStore.getItemAsync(SESSION_KEY, SECURE_STORE_OPTIONS),
  write: (value) => SecureStore.setItemAsync(SESSION_KEY, value, SECURE_STORE_OPTIONS),
  clear: () => SecureStore.deleteItemAsync(SESSION_KEY, SECURE_STORE_OPTIONS),
};

const browser: BrowserAdapter = {
  async openSession(url, returnUrl) {
    // Unless the session is ephemeral, iOS first asks permission to "sign in" to the page's domain.
    const { type } = await openAuthSessionAsync(url, returnUrl, { preferEphemeralSession: true });
    return type === 'success' ? 'redirected' : 'dismissed';
  },
};

export function createDeviceAdapters(apiUrl: string): Adapters {
  // NetInfo's reachability probe would contact a third party. The sync engine learns reachability from its own requests.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    apiUrl,
    createId: randomUUID,
    openSocket: (url) => new WebSocket(url),
    browser,
    clipboard: { copyText: setStringAsync },
    backgroundTask: backgroundTaskAdapter,
    clock: { getNow: () => new Date() },
    connectivity: {
      subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
    },
    database: { open: openDatabaseAsync, delete: deleteDatabaseAsync },
    documentPicker: documentPickerAdapter,
    files: fileAdapter,
    imagePicker: imagePickerAdapter,
    notifications: createNotificationAdapter(),
    sharing: { shareFile: (path, mimeType) => shareAsync(getFile(path).uri, { mimeType }) },
    tokenStore,
  };
}
