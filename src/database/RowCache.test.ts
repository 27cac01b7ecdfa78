import { randomUUID } from 'node:crypto';
import { buildAttendance, buildChild } from '../../dev/factories/records';
import { createSqlJsDatabaseAdapter } from '../../dev/testing/sqlJsDatabase';
import { Database } from './Database';
import { discardChange } from './outbox/refusedChanges';
import { storeBatchResults, takeBatch } from './outbox/uploadBatches';
import { storeServerRecords } from './serverRecords';

const child = buildChild({ firstName: 'Theo' });

const listNames = async (reader) => (await reader.list('child')).map(({ firstName }) => firstName);
const countAcceptedChildren = (reader) => reader.count('child', { excludeRejected: true });

async function openDatabaseWithChild() {
  const connection = await createSqlJsDatabaseAdapter().open('test.db');
  const database = await Database.open(connection, randomUUID);
  await database.write((writer) => writer.create('child', child));
  return { database, connection };
}

async function rejectOutbox(database) {
  const batch = await database.write(takeBatch);
  const results = batch.map(({ mutationId }) => ({ mutationId, status: 'rejected' }));
  await database.write((writer) => storeBatchResults(writer, batch, results));
}

test('runs no statement for a read that a write to another entity cannot affect', async () => {
  const { database, connection } = await openDatabaseWithChild();
  await database.read(countAcceptedChildren);
  await database.write((writer) =>
    writer.create('attendance', buildAttendance(child, { date: '2027-01-12', start: '08:00' })),
  );
  const getAllAsync = jest.spyOn(connection, 'getAllAsync');

  await database.read(countAcceptedChildren);

  expect(getAllAsync).not.toHaveBeenCalled();
});

test('reads a change later in its own transaction', async () => {
  const { database } = await openDatabaseWithChild();
  await database.read(listNames);

  const names = await database.write(async (writer) => {
    await writer.update('child', child.id, { firstName: 'Isla' });
    return listNames(writer);
  });

  expect(names).toEqual(['Isla']);
});

test('drops rows that were read in a transaction that rolled back', async () => {
  const { database } = await openDatabaseWithChild();

  const write = database.write(async (writer) => {
    await writer.update('child', child.id, { firstName: 'Isla' });
    await listNames(writer);
    throw new Error('interrupted');
  });

  await expect(write).rejects.toThrow('interrupted');
  expect(await database.read(listNames)).toEqual(['Theo']);
});

test('reads a pulled record', async () => {
  const { database } = await openDatabaseWithChild();
  await database.read(listNames);
  const sibling = buildChild({ firstName: 'Isla' });

  await database.write((writer) =>
    storeServerRecords(writer, [{ entity: 'child', id: sibling.id, revision: 1, fields: sibling }]),
  );

  expect(await database.read(listNames)).toContain('Isla');
});

test('leaves out a record once its creation is rejected', async () => {
  const { database } = await openDatabaseWithChild();
  await database.read(countAcceptedChildren);

  await rejectOutbox(database);

  expect(await database.read(countAcceptedChildren)).toBe(0);
});

test('counts a rejected record again once it is corrected', async () => {
  const { database } = await openDatabaseWithChild();
  await rejectOutbox(database);
  await database.read(countAcceptedChildren);

  await database.write((writer) => writer.update('child', child.id, { firstName: 'Isla' }));

  expect(await database.read(countAcceptedChildren)).toBe(1);
});

test('leaves out a discarded record', async () => {
  const { database } = await openDatabaseWithChild();
  await rejectOutbox(database);
  await database.read(listNames);

  await database.write((writer) => discardChange(writer, { entity: 'child', recordId: child.id }));

  expect(await database.read(listNames)).toEqual([]);
});

test('is not affected by a caller that changes its rows', async () => {
  const { database } = await openDatabaseWithChild();
  const selectIds = (reader) => reader.selectColumns('child', 'id', {});
  const [row] = await database.read(selectIds);

  row.id = 'changed';

  expect(await database.read(selectIds)).toEqual([{ id: child.id }]);
});
