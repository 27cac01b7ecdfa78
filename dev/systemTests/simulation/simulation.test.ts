import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { toTimestamp } from '@/domain/time/londonTime';
import { ApiClient } from '../../api/ApiClient';
import { Inbox } from '../../api/Inbox';
import { checkDataStores, dropDatabase } from '../../stack/dataStores';
import { createBackendOptions, setServerClock } from '../../stack/isolatedBackend';
import { startBackend, type Backend, type BackendOptions } from '../../stack/startBackend';
import { TODAY } from '../../testTime';
import { Simulation } from './Simulation';

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 4);
const NOW = toTimestamp(TODAY, '18:00');

describe('sync simulation', { concurrency: 4 }, () => {
  let options: BackendOptions;
  let backend: Backend;

  before(async () => {
    await checkDataStores();
    options = await createBackendOptions('simulation');
    backend = await startBackend(options);
    await setServerClock(backend.apiUrl, NOW);
  });

  after(async () => {
    await backend.stop();
    await dropDatabase(options.databaseUrl);
  });

  for (let seed = FIRST_SEED; seed < FIRST_SEED + SEED_COUNT; seed += 1) {
    test(`converges without loss or leak for seed ${seed}`, async (context) => {
      const { apiUrl, inboxUrl } = backend;
      const api = new ApiClient({ apiUrl, getNow: () => new Date(NOW) });
      const simulation = new Simulation(seed, { apiUrl, api, inbox: new Inbox(inboxUrl) });

      await simulation.run().catch((error: unknown) => {
        const historyPath = path.join(options.dataDirectory, `seed-${seed}.log`);
        writeFileSync(historyPath, simulation.history.join('\n'));
        context.diagnostic(`The steps of seed ${seed} are in ${historyPath}`);
        throw error;
      });
    });
  }
});
