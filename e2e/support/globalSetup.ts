import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import path from 'node:path';
import { checkDataStores, dropDatabase, getDatabaseUrl } from '../../dev/stack/dataStores';
import { LOOPBACK_HOST, findFreePort, getListeningPort } from '../../dev/stack/network';
import { DATA_DIRECTORY } from '../../dev/stack/paths';
import { startBackend, type BackendOptions } from '../../dev/stack/startBackend';
import { DEFAULT_NOW } from '../../dev/testTime';
import { setEnvironment } from './environment';
import { exportPreview, servePreview } from './preview';

async function createBackendOptions(): Promise<BackendOptions> {
  const runName = `wellies_e2e_${randomUUID().slice(0, 8)}`;
  return {
    ports: {
      api: await findFreePort(),
      smtp: await findFreePort(),
      inbox: await findFreePort(),
      cardProvider: await findFreePort(),
    },
    databaseUrl: getDatabaseUrl(runName),
    redisNamespace: runName,
    dataDirectory: path.join(DATA_DIRECTORY, 'e2e'),
  };
}

/** Background jobs and WebSockets have no request time, so they use the server's own clock. */
async function setServerClock(apiUrl: string): Promise<void> {
  await fetch(`${apiUrl}/dev/clock`, {
    method: 'PUT',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ now: DEFAULT_NOW }),
  });
}

/** Starts a backend and a preview that no other run shares, and returns their teardown. */
export default async function setUpRun(): Promise<() => Promise<void>> {
  await checkDataStores();
  await exportPreview();

  const backendOptions = await createBackendOptions();
  rmSync(backendOptions.dataDirectory, { recursive: true, force: true });
  const backend = await startBackend(backendOptions).catch(async (error: unknown) => {
    await dropDatabase(backendOptions.databaseUrl);
    throw error;
  });
  await setServerClock(backend.apiUrl);

  const previewServer = await servePreview();
  setEnvironment({
    apiUrl: backend.apiUrl,
    inboxUrl: backend.inboxUrl,
    previewUrl: `http://${LOOPBACK_HOST}:${getListeningPort(previewServer)}`,
    backendOptions,
  });

  return async () => {
    previewServer.close();
    await backend.stop();
    await dropDatabase(backendOptions.databaseUrl);
  };
}
