import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { after, afterEach, before, test } from 'node:test';
import { listOutboxEntries } from '@/database/outbox/outboxEntries';
import { getOutboxSummary } from '@/database/outbox/outboxSummary';
import { attachPhotos, stagePhoto } from '@/database/photoUploads';
import { hasErrorCode } from '@/services/api/errors';
import type { Workspace } from '@/services/session/Workspace';
import { createChildminder, createFamily, type Childminder } from '../../api/accounts';
import { buildInvoice, createSentInvoice } from '../../factories/invoices';
import { buildObservation } from '../../factories/observations';
import { getPicture } from '../../pictures/pictures';
import { waitUntil } from '../../waitUntil';
import { readLocalRecords, toRecordSet } from '../support/recordSets';
import { FaultStack } from './FaultStack';

const DRAFT_COUNT = 20;
const INTERRUPTED_INDEX = 10;

let stack: FaultStack;

before(async () => {
  stack = await FaultStack.create('outages');
  await stack.start();
});
afterEach(() => stack.closeDevices());
after(() => stack.stop());

function waitForEmptyOutbox({ database }: Workspace): Promise<boolean> {
  return waitUntil('an empty outbox', async () => (await database.read(getOutboxSummary)).pendingCount === 0);
}

/** Starts a device uploading drafts, and resolves while the server is held inside the transaction of one of them. */
async function startInterruptibleUpload(childminder: Childminder) {
  const { child } = await createFamily(childminder);
  const device = await stack.openDevice(childminder);
  const drafts = Array.from({ length: DRAFT_COUNT }, () => buildInvoice(child));
  await device.database.write((writer) => writer.createMany('invoice', drafts));
  const entries = await device.database.read((reader) => listOutboxEntries(reader, 'true'));

  const lockHolder = await stack.postgres.connect();
  await lockHolder.query('BEGIN');
  await lockHolder.query('INSERT INTO mutation_results (setting_id, mutation_id) VALUES ($1, $2)', [
    childminder.setting.id,
    entries[INTERRUPTED_INDEX]?.mutationId,
  ]);
  device.start();
  await waitUntil('the server to wait for the lock', async () => {
    return (await stack.postgres.query(`SELECT 1 FROM pg_stat_activity WHERE wait_event_type = 'Lock'`)).length > 0;
  });
  return { device, drafts, lockHolder };
}

async function assertStoredOnce(childminder: Childminder, device: Workspace, drafts: { id: string }[]): Promise<void> {
  await waitForEmptyOutbox(device);
  await device.syncEngine.synchronize();
  const serverRecords = toRecordSet(await childminder.api.pullAll());
  assert.deepEqual(
    drafts.map(({ id }) => serverRecords[`invoice ${id}`]?.number),
    drafts.map((_, index) => `INV-${String(index + 1).padStart(4, '0')}`),
  );
  assert.deepEqual(await readLocalRecords(device.database), serverRecords);
}

async function assertDeliveredOnce(recipient: string): Promise<void> {
  await stack.sweepMailUntil(`mail to ${recipient}`, async () => (await stack.inbox.listMail(recipient)).length > 0);
  assert.equal((await stack.inbox.listMail(recipient)).length, 1);
}

test('stores each mutation once when the server is killed in the middle of a batch', async () => {
  const childminder = await createChildminder(stack.api);
  const { device, drafts, lockHolder } = await startInterruptibleUpload(childminder);

  await stack.kill('server');
  await lockHolder.end();
  await stack.startServer();

  await assertStoredOnce(childminder, device, drafts);
});

test('stores each mutation once when PostgreSQL crashes in the middle of a batch', async () => {
  const childminder = await createChildminder(stack.api);
  const { device, drafts } = await startInterruptibleUpload(childminder);

  await stack.postgres.crash();
  const error = await waitUntil('the upload to fail', async () => device.syncScheduler.getStatus().lastError);
  await stack.postgres.start();

  assert.ok(hasErrorCode(error, 'service_unavailable'), String(error));
  await assertStoredOnce(childminder, device, drafts);
});

test('delivers an invoice that was sent while Redis was down, after Redis returns empty', async () => {
  const childminder = await createChildminder(stack.api);
  const { child, guardian } = await createFamily(childminder);
  await stack.kill('redis');
  await createSentInvoice(childminder.api, child, 1000);

  await stack.startRedis();

  await assertDeliveredOnce(guardian.email);
});

test('answers requests while SMTP is stalled, and delivers the mail afterwards', async () => {
  const childminder = await createChildminder(stack.api);
  const { child, guardian } = await createFamily(childminder);
  stack.smtpProxy.stall();
  await createSentInvoice(childminder.api, child, 1000);
  await stack.sweepMailUntil('a stalled SMTP connection', async () => stack.smtpProxy.hasStalledConnection());

  await childminder.api.update('child', child.id, { allergies: 'Egg' });
  stack.smtpProxy.resume();
  await stack.expireMailBackoff();

  await assertDeliveredOnce(guardian.email);
});

test('keeps a photo queued while the photo store is full, and uploads it afterwards', async () => {
  const childminder = await createChildminder(stack.api);
  const { child } = await createFamily(childminder, { photoConsent: true });
  const device = await stack.openDevice(childminder);
  const photoId = device.adapters.createId();
  await device.adapters.files.write(device.photoStore.getPath(photoId, 'full'), new Uint8Array(getPicture('blocks')));
  await device.database.write(async (writer) => {
    const observation = await writer.create('observation', buildObservation(child, { photoIds: [photoId] }));
    await stagePhoto(writer, photoId, { width: 800, height: 600 });
    await attachPhotos(writer, 'observation', observation.id, [photoId]);
  });
  await stack.kill('server');
  await stack.startServer({ isDiskFull: true });

  await device.syncEngine.synchronize();
  await assert.rejects(device.photoUploader.uploadReadyPhotos(), (error) => hasErrorCode(error, 'service_unavailable'));
  const leftoverFiles = readdirSync(stack.photoDirectory, { recursive: true, withFileTypes: true });
  assert.deepEqual(
    leftoverFiles.filter((entry) => entry.isFile()),
    [],
  );

  await stack.kill('server');
  device.start();
  await stack.startServer();

  await waitForEmptyOutbox(device);
  assert.equal((await childminder.api.fetch(`/photos/${photoId}`)).status, 200);
});
