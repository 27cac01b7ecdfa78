import { randomUUID } from 'node:crypto';
import type { Adapters, ClockAdapter, LiveSocket, TokenStoreAdapter } from '@/services/device/adapters';
import { createMemoryFiles } from './createMemoryFiles';
import { createTestImagePicker } from './createTestImagePicker';
import { createSqlJsDatabaseAdapter } from './sqlJsDatabase';
import type { Network } from './TestNetwork';
import { TestNotifications } from './TestNotifications';

function createMemoryTokenStore(): TokenStoreAdapter {
  let storedValue: string | null = null;
  return {
    read: async () => storedValue,
    async write(value) {
      storedValue = value;
    },
    async clear() {
      storedValue = null;
    },
  };
}

/** The socket never opens, so the app pulls only at its other triggers. */
function openIdleSocket(): LiveSocket {
  return { onopen: null, onmessage: null, onclose: null, send: () => undefined, close: () => undefined };
}

/** Returns the adapters of a newly installed app, in memory. A test injects a fault by replacing one of them. */
export function createTestAdapters(network: Network, clock: ClockAdapter): Adapters {
  return {
    apiUrl: 'http://in-memory.invalid',
    createId: randomUUID,
    openSocket: openIdleSocket,
    browser: { openSession: async () => 'dismissed' },
    clipboard: { copyText: async () => undefined },
    backgroundTask: { register: async () => undefined },
    clock,
    connectivity: network,
    database: createSqlJsDatabaseAdapter(),
    documentPicker: { pick: async () => null },
    files: createMemoryFiles(network),
    imagePicker: createTestImagePicker(),
    notifications: new TestNotifications(),
    sharing: { shareFile: async () => undefined },
    tokenStore: createMemoryTokenStore(),
  };
}
