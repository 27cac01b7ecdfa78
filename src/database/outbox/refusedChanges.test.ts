import { buildAttendance, buildChild } from '../../../dev/factories/records';
import { openTestDatabase } from '../../../dev/testing/openTestDatabase';
import { storeServerRecords } from '../serverRecords';
import { discardChange, listRefusedChanges } from './refusedChanges';
import { storeBatchResults, takeBatch } from './uploadBatches';

const child = buildChild();
const childKey = { entity: 'child', recordId: child.id };
const attendance = buildAttendance(child, { date: '2027-01-04', start: '08:00' });

async function answerBatch(database, statuses) {
  const batch = await database.write(takeBatch);
  const error = { code: 'invalid_request', message: 'refused' };
  const results = batch.map(({ mutationId }, index) => ({ mutationId, status: statuses[index], error }));
  await database.write((writer) => storeBatchResults(writer, batch, results));
}

async function openDatabaseWithRejectedChild() {
  const database = await openTestDatabase();
  await database.write((writer) => writer.create('child', child));
  await database.write((writer) => writer.create('attendance', attendance));
  await answerBatch(database, ['rejected', 'blocked']);
  return database;
}

async function openDatabaseWithSyncedChild() {
  const database = await openTestDatabase();
  await database.write((writer) =>
    storeServerRecords(writer, [{ entity: 'child', id: child.id, revision: 1, fields: child }]),
  );
  return database;
}

test('lists a blocked record under the rejected record that it refers to', async () => {
  const database = await openDatabaseWithRejectedChild();

  const changes = await database.read(listRefusedChanges);

  expect(changes).toMatchObject([{ recordId: child.id, dependants: [{ recordId: attendance.id }] }]);
});

test('does not upload a refused mutation again by itself', async () => {
  const database = await openDatabaseWithRejectedChild();

  expect(await database.write(takeBatch)).toEqual([]);
});

test('uploads an edit of a rejected creation as one corrected creation', async () => {
  const database = await openDatabaseWithRejectedChild();

  await database.write((writer) => writer.update('child', child.id, { firstName: 'Ada' }));

  expect(await database.write(takeBatch)).toMatchObject([
    { operation: 'create', fields: { ...child, firstName: 'Ada' } },
  ]);
});

test('uploads a blocked mutation once the correction is applied', async () => {
  const database = await openDatabaseWithRejectedChild();
  await database.write((writer) => writer.update('child', child.id, { firstName: 'Ada' }));

  await answerBatch(database, ['applied']);

  expect(await database.write(takeBatch)).toMatchObject([{ recordId: attendance.id }]);
});

test('discards the dependants of a rejected creation with it', async () => {
  const database = await openDatabaseWithRejectedChild();

  await database.write((writer) => discardChange(writer, childKey));

  expect(await database.read((reader) => reader.list('attendance'))).toEqual([]);
});

test('returns to the server copy when a rejected edit is discarded', async () => {
  const database = await openDatabaseWithSyncedChild();
  await database.write((writer) => writer.update('child', child.id, { firstName: 'Ada' }));
  await answerBatch(database, ['rejected']);

  await database.write((writer) => discardChange(writer, childKey));

  expect(await database.read((reader) => reader.list('child'))).toEqual([child]);
});

test('shows a record again when its deletion is rejected', async () => {
  const database = await openDatabaseWithSyncedChild();
  await database.write((writer) => writer.delete('child', child.id));

  await answerBatch(database, ['rejected']);

  expect(await database.read((reader) => reader.list('child'))).toEqual([child]);
});

test('shows the server copy after deleting a rejected creation with the same id', async () => {
  const database = await openTestDatabase();
  await database.write(async (writer) => {
    await writer.create('child', { ...child, firstName: 'Local' });
    const batch = await takeBatch(writer);
    await storeBatchResults(writer, batch, [{ mutationId: batch[0].mutationId, status: 'rejected' }]);
    await storeServerRecords(writer, [{ entity: 'child', id: child.id, revision: 1, fields: child }]);
  });

  await database.write((writer) => writer.delete('child', child.id));

  expect(await database.read((reader) => reader.find('child', child.id))).toEqual(child);
});
