import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import path from 'node:path';
import type { Timestamp } from '@/types/api';
import { getDatabaseUrl } from './dataStores';
import { findFreePort } from './network';
import { DATA_DIRECTORY } from './paths';
import type { BackendOptions } from './startBackend';

/** Returns ports, a database and a Redis namespace that no other run uses, and empties the suite's data directory. */
export async function createBackendOptions(suiteName: string): Promise<BackendOptions> {
  const runName = `wellies_${suiteName}_${randomUUID().slice(0, 8)}`;
  const dataDirectory = path.join(DATA_DIRECTORY, suiteName);
  rmSync(dataDirectory, { recursive: true, force: true });
  return {
    ports: {
      api: await findFreePort(),
      smtp: await findFreePort(),
      inbox: await findFreePort(),
      cardProvider: await findFreePort(),
    },
    databaseUrl: getDatabaseUrl(runName),
    redisNamespace: runName,
    dataDirectory,
  };
}

/** Sets the time of whatever carries no request time: background jobs, WebSockets and the app's own client. */
export async function setServerClock(apiUrl: string, now: Timestamp): Promise<void> {
  await fetch(`${apiUrl}/dev/clock`, {
    method: 'PUT',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ now }),
  });
}
