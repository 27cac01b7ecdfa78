import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, test } from 'node:test';
import { getOutboxSummary } from '@/database/outbox/outboxSummary';
import { getRestoreOverview } from '@/database/queries/restore';
import { getRestoreSummary } from '@/database/restore/retainedRecords';
import { buildDraft } from '@/domain/billing/buildDraft';
import type { Workspace } from '@/services/session/Workspace';
import { uploadOfferedRecords } from '@/services/sync/uploadRetainedRecords';
import { createChildminder, createFamily, createParent, logIn } from '../../api/accounts';
import { buildInvoice, createSentInvoice, sendDraft } from '../../factories/invoices';
import { buildMessage } from '../../factories/messages';
import { buildObservation, createObservation } from '../../factories/observations';
import { buildAttendance, buildChild } from '../../factories/records';
import { getPicture } from '../../pictures/pictures';
import { readLocalRecords, toRecordSet } from '../support/recordSets';
import { FaultStack } from './FaultStack';

const PERIOD = { start: '2027-01-01', end: '2027-01-08' };

let stack: FaultStack;
let scenario: Awaited<ReturnType<typeof createRestoredSetting>>;

/** Takes a backup, changes records, queues more changes on the tablet, and restores the backup. */
async function createRestoredSetting() {
  const childminder = await createChildminder(stack.api);
  const { api } = childminder;
  const { child, guardian } = await createFamily(childminder, { photoConsent: true });
  const parent = await createParent(childminder, guardian, stack.inbox);
  const billedVisit = await api.create(
    'attendance',
    buildAttendance(child, { date: '2027-01-04', start: '08:00', end: '13:00' }),
  );
  const deletedDraft = await api.create('observation', buildObservation(child, { status: 'draft' }));
  await createSentInvoice(api, child, 1000);
  const stalePhone = await stack.openDevice(await logIn(stack.api, childminder.credentials));
  await api.update('child', child.id, { allergies: 'Egg' });
  const tablet = await stack.openDevice(childminder);
  const restoreBackup = await stack.createBackup();

  await api.update('child', child.id, { allergies: 'Egg and sesame' });
  await api.delete('observation', deletedDraft.id);
  const lostChild = await api.create('child', buildChild({ firstName: 'Theo' }));
  const lostVisit = await api.create('attendance', buildAttendance(lostChild, { date: '2027-01-11', start: '08:00' }));
  const { fields } = buildDraft({ childId: child.id, period: PERIOD, attendance: [billedVisit] });
  const lostInvoice = await sendDraft(api, buildInvoice(child, fields));
  const lostMessage = await parent.api.create('message', buildMessage(child.id, parent.session));
  const [lostPhotoId = ''] = (await createObservation(api, buildObservation(child), ['blocks'])).photoIds;

  const parentPhone = await stack.openDevice(parent);
  await tablet.syncEngine.synchronize();
  await tablet.adapters.files.write(
    tablet.photoStore.getPath(lostPhotoId, 'full'),
    new Uint8Array(getPicture('blocks')),
  );
  const pendingDraftId = randomUUID();
  await tablet.database.write(async (writer) => {
    await writer.create('invoice', buildInvoice(child, { id: pendingDraftId }));
    await writer.update('attendance', lostVisit.id, { checkOut: '2027-01-11T12:00:00.000Z' });
    await writer.update('child', child.id, { medicalNotes: 'Inhaler' });
  });
  const recordsBeforeRestore = await readLocalRecords(tablet.database);

  await restoreBackup();
  return {
    ...{ childminder, parent, tablet, stalePhone, parentPhone, recordsBeforeRestore, pendingDraftId },
    ...{ child, billedVisit, deletedDraft, lostVisit, lostInvoice, lostMessage, lostPhotoId },
  };
}

async function findOnServer(entity: string, id: string) {
  return toRecordSet(await scenario.childminder.api.pullAll())[`${entity} ${id}`];
}

async function findOnDevice({ database }: Workspace, entity: string, id: string) {
  return (await readLocalRecords(database))[`${entity} ${id}`];
}

describe('restoring an older backup', () => {
  before(async () => {
    stack = await FaultStack.create('restore');
    await stack.start();
    scenario = await createRestoredSetting();
  });
  after(() => stack.stop());

  describe('after the first sync', () => {
    before(async () => {
      for (const device of [scenario.tablet, scenario.stalePhone, scenario.parentPhone]) {
        await device.syncEngine.synchronize();
      }
    });

    test('the tablet has the same records', async () => {
      const records = await readLocalRecords(scenario.tablet.database);

      assert.deepEqual(Object.keys(records).sort(), Object.keys(scenario.recordsBeforeRestore).sort());
    });

    test('the tablet keeps its newer version of a record, with its own later edit', async () => {
      const child = await findOnDevice(scenario.tablet, 'child', scenario.child.id);

      assert.deepEqual([child?.allergies, child?.medicalNotes], ['Egg and sesame', 'Inhaler']);
    });

    test('a waiting draft does not take the number of a lost invoice', async () => {
      const draft = await findOnServer('invoice', scenario.pendingDraftId);

      assert.deepEqual([scenario.lostInvoice.number, draft?.number], ['INV-0002', 'INV-0003']);
    });

    test('a device that is older than the backup offers nothing', async () => {
      assert.deepEqual(await scenario.stalePhone.database.read(getRestoreSummary), {
        retainedCount: 0,
        offeredCount: 0,
      });
    });

    test('a parent’s device equals the server', async () => {
      const serverRecords = toRecordSet(await scenario.parent.api.pullAll());

      assert.deepEqual(await readLocalRecords(scenario.parentPhone.database), serverRecords);
    });
  });

  describe('after the childminder uploads', () => {
    before(async () => {
      await uploadOfferedRecords(scenario.tablet);
      await scenario.tablet.photoUploader.uploadReadyPhotos();
    });

    test('the server has the newer version of a record', async () => {
      const child = await findOnServer('child', scenario.child.id);

      assert.deepEqual([child?.allergies, child?.medicalNotes], ['Egg and sesame', 'Inhaler']);
    });

    test('the server has a lost record with the change that was waiting on it', async () => {
      assert.equal((await findOnServer('attendance', scenario.lostVisit.id))?.checkOut, '2027-01-11T12:00:00.000Z');
    });

    test('a record that was deleted after the backup is deleted again', async () => {
      assert.equal(await findOnServer('observation', scenario.deletedDraft.id), undefined);
    });

    test('the server has a lost photo', async () => {
      assert.equal((await scenario.childminder.api.fetch(`/photos/${scenario.lostPhotoId}`)).status, 200);
    });

    test('only the sent invoice and the parent’s message stay on the tablet alone', async () => {
      const { uploadableChanges, keptChanges } = await scenario.tablet.database.read(getRestoreOverview);

      assert.deepEqual(
        [uploadableChanges, keptChanges.map((change) => change.fields)],
        [[], [scenario.lostInvoice, scenario.lostMessage]],
      );
    });

    test('the visit of the lost invoice stays billed on the tablet', async () => {
      const visit = await findOnDevice(scenario.tablet, 'attendance', scenario.billedVisit.id);

      assert.equal(visit?.invoiceId, scenario.lostInvoice.id);
    });

    test('no change is left waiting or refused', async () => {
      const { pendingCount, refusedCount } = await scenario.tablet.database.read(getOutboxSummary);

      assert.deepEqual([pendingCount, refusedCount], [0, 0]);
    });
  });
});
