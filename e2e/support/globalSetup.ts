import { checkDataStores, dropDatabase } from '../../dev/stack/dataStores';
import { createBackendOptions, setServerClock } from '../../dev/stack/isolatedBackend';
import { LOOPBACK_HOST, getListeningPort } from '../../dev/stack/network';
import { startBackend } from '../../dev/stack/startBackend';
import { DEFAULT_NOW } from '../../dev/testTime';
import { setEnvironment } from './environment';
import { exportPreview, servePreview } from './preview';

/** Starts a backend and a preview that no other run shares, and returns their teardown. */
export default async function setUpRun(): Promise<() => Promise<void>> {
  await checkDataStores();
  await exportPreview();

  const backendOptions = await createBackendOptions('e2e');
  const backend = await startBackend(backendOptions).catch(async (error: unknown) => {
    await dropDatabase(backendOptions.databaseUrl);
    throw error;
  });
  await setServerClock(backend.apiUrl, DEFAULT_NOW);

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
