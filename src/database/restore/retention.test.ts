import { buildChild } from '../../../dev/factories/records';
import { openTestDatabase } from '../../../dev/testing/openTestDatabase';
import { discardRetainedCopy } from '../commands/restore';
import { storePulledPage } from '../pullState';
import { createRestoringMutations } from './restoreBatches';
import { getRestoreSummary, listRetainedRecords } from './retainedRecords';

const BACKUP_REVISION = 5;
const backupChild = buildChild({ allergies: 'Egg' });
const latestChild = { ...backupChild, allergies: 'Egg and sesame', updatedAt: '2027-01-12T09:00:00.000Z' };
const CHILD_KEY = { entity: 'child', recordId: backupChild.id };

function buildRecord(revision, fields) {
  return { entity: 'child', id: backupChild.id, revision, fields };
}

function storePage(database, page) {
  const defaults = { records: [], cursor: 'cursor', hasMore: false, hasRecentRecords: true };
  return database.write((writer) => storePulledPage(writer, { ...defaults, ...page }, 'childminder'));
}

async function openRestoredDatabase(deviceRecord, page) {
  const database = await openTestDatabase();
  await storePage(database, { records: [deviceRecord] });
  await storePage(database, { reset: 'databaseRestored', backupRevision: BACKUP_REVISION, ...page });
  return database;
}

const findChild = (database) => database.read((reader) => reader.find('child', backupChild.id));

test('removes a record that was deleted before the backup', async () => {
  const database = await openRestoredDatabase(buildRecord(4, backupChild), {});

  expect(await findChild(database)).toBeNull();
});

test('offers nothing until the last page', async () => {
  const database = await openRestoredDatabase(buildRecord(6, latestChild), { hasMore: true });

  expect(await database.read(getRestoreSummary)).toEqual({ retainedCount: 0, offeredCount: 0 });
});

test('keeps the newer version through a second restore', async () => {
  const records = [buildRecord(5, backupChild)];
  const database = await openRestoredDatabase(buildRecord(6, latestChild), { records });

  await storePage(database, { reset: 'databaseRestored', backupRevision: 0, records });

  expect(await findChild(database)).toEqual(latestChild);
});

test('uploads only the writable fields that differ', async () => {
  const database = await openRestoredDatabase(buildRecord(6, latestChild), { records: [buildRecord(5, backupChild)] });

  const mutations = await database.write((writer) => createRestoringMutations(writer, [CHILD_KEY]));

  expect(mutations.map(({ operation, fields }) => [operation, fields])).toEqual([
    ['update', { allergies: 'Egg and sesame' }],
  ]);
});

test('marks a record that another device changed after the restore as conflicting', async () => {
  const records = [buildRecord(6, { ...backupChild, allergies: 'Milk' })];

  const database = await openRestoredDatabase(buildRecord(9, latestChild), { records });

  expect(await database.read(listRetainedRecords)).toMatchObject([{ isConflicting: true }]);
});

test('releases a record once another device has uploaded the same version', async () => {
  const database = await openRestoredDatabase(buildRecord(9, latestChild), {});

  await storePage(database, { records: [buildRecord(6, latestChild)] });

  expect(await database.read(listRetainedRecords)).toEqual([]);
});

test('returns a discarded record to its server copy', async () => {
  const database = await openRestoredDatabase(buildRecord(6, latestChild), { records: [buildRecord(5, backupChild)] });

  await database.write((writer) => discardRetainedCopy(writer, CHILD_KEY));

  expect(await findChild(database)).toEqual(backupChild);
});
