import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { addDays } from '@/domain/time/localDate';
import { toLocalDate } from '@/domain/time/londonTime';
import { createChildminder } from '../../api/accounts';
import { ApiClient } from '../../api/ApiClient';
import { buildAttendance, buildChild } from '../../factories/records';
import { REDIS_URL } from '../../stack/dataStores';
import { createBackendOptions } from '../../stack/isolatedBackend';
import { findFreePort, LOOPBACK_HOST } from '../../stack/network';
import { startService, type Service } from '../../stack/startService';
import { PostgresCluster } from './PostgresCluster';
import { buildProductionBinary, PRODUCTION_BINARY_PATH, runProductionCommand } from './productionBinary';

let postgres: PostgresCluster;
let server: Service | undefined;
let environment: Record<string, string>;
let api: ApiClient;

before(async () => {
  await buildProductionBinary();
  const { ports, redisNamespace, dataDirectory } = await createBackendOptions('production');
  const photoDirectory = path.join(dataDirectory, 'photos');
  mkdirSync(photoDirectory, { recursive: true });
  postgres = new PostgresCluster(await findFreePort(), dataDirectory);
  await postgres.create();
  environment = {
    HOST: LOOPBACK_HOST,
    PORT: String(ports.api),
    DATABASE_URL: postgres.getUrl('postgres'),
    REDIS_URL,
    REDIS_NAMESPACE: redisNamespace,
    TOKEN_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: `smtp://${LOOPBACK_HOST}:${ports.smtp}`,
    MAIL_FROM: 'Wellies <hello@example.com>',
    PHOTO_STORAGE_URL: pathToFileURL(photoDirectory).href,
  };
  const apiUrl = `http://${LOOPBACK_HOST}:${ports.api}`;
  api = new ApiClient({ apiUrl, getNow: () => new Date() });

  await runProductionCommand('migrate', environment);
  const definition = { name: 'server', command: PRODUCTION_BINARY_PATH, commandArguments: ['serve'], environment };
  server = await startService({ ...definition, readinessUrl: `${apiUrl}/health/ready` }, dataDirectory);
});

after(async () => {
  await server?.stop();
  await postgres.destroy();
});

test('has no development route', async () => {
  const responses = [
    await api.fetch('/dev/clock', { method: 'PUT', body: '{"now":null}' }),
    await api.fetch('/dev/jobs/run', { method: 'POST' }),
  ];

  assert.deepEqual(
    responses.map((response) => response.status),
    [404, 404],
  );
});

test('ignores the header that sets the development clock', async () => {
  const today = toLocalDate(new Date());
  const childminder = await createChildminder(api);
  const child = await childminder.api.create('child', buildChild({ dob: addDays(today, -400) }));
  const visit = buildAttendance(child, { date: addDays(today, 2), start: '08:00' });

  const [result] = await childminder.api
    .withTime(visit.checkIn)
    .push([{ entity: 'attendance', recordId: visit.id, operation: 'create', fields: visit }]);

  assert.equal(result?.error?.code, 'attendance_in_future');
});

test('allows no other origin', async () => {
  const response = await api.fetch('/health/live', { headers: { Origin: 'https://example.com' } });

  assert.equal(response.headers.get('Access-Control-Allow-Origin'), null);
});

test('links no development or test package', () => {
  const binary = readFileSync(PRODUCTION_BINARY_PATH);
  const packageNames = ['internal/entity', 'internal/localenv', 'internal/apitest', 'cardprovider/providertest'];

  assert.deepEqual(
    packageNames.filter((name) => binary.includes(name)),
    ['internal/entity'],
  );
});

test('refuses to start without a token secret', async () => {
  await assert.rejects(runProductionCommand('serve', { ...environment, TOKEN_SECRET: '' }), /TOKEN_SECRET/);
});
