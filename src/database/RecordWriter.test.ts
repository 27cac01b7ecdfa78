import { buildAttendance, buildChild } from '../../dev/factories/records';
import { openTestDatabase } from '../../dev/testing/openTestDatabase';
import { getOutboxSummary } from './outbox/outboxSummary';
import { takeBatch } from './outbox/uploadBatches';
import { storeServerRecords } from './serverRecords';

const child = buildChild();

async function openDatabaseWithChild() {
  const database = await openTestDatabase();
  await database.write((writer) =>
    storeServerRecords(writer, [{ entity: 'child', id: child.id, revision: 1, fields: child }]),
  );
  return database;
}

test('uploads only the fields that changed', async () => {
  const database = await openDatabaseWithChild();

  await database.write((writer) => writer.update('child', child.id, { ...child, allergies: 'Egg' }));

  const [mutation] = await database.write(takeBatch);
  expect(mutation.fields).toEqual({ allergies: 'Egg' });
});

test('merges an update into the previous one if it was never sent', async () => {
  const database = await openDatabaseWithChild();
  await database.write((writer) => writer.update('child', child.id, { allergies: 'Egg' }));

  await database.write((writer) => writer.update('child', child.id, { ratePenceOverride: 0 }));

  const batch = await database.write(takeBatch);
  expect(batch.map((mutation) => mutation.fields)).toEqual([{ allergies: 'Egg', ratePenceOverride: 0 }]);
});

test('leaves a mutation unchanged once it was sent', async () => {
  const database = await openDatabaseWithChild();
  await database.write((writer) => writer.update('child', child.id, { allergies: 'Egg' }));
  const [sentMutation] = await database.write(takeBatch);

  await database.write((writer) => writer.update('child', child.id, { allergies: 'Milk' }));

  expect(await database.write(takeBatch)).toEqual([
    sentMutation,
    expect.objectContaining({ fields: { allergies: 'Milk' } }),
  ]);
});

test('stores nothing when the transaction throws', async () => {
  const database = await openTestDatabase();

  const write = database.write(async (writer) => {
    await writer.create('child', child);
    throw new Error('interrupted');
  });

  await expect(write).rejects.toThrow('interrupted');
  expect(await database.read((reader) => reader.list('child'))).toEqual([]);
  expect(await database.write(takeBatch)).toEqual([]);
});

test('counts a check-in and its check-out as one waiting change', async () => {
  const database = await openDatabaseWithChild();
  const attendance = buildAttendance(child, { date: '2027-01-04', start: '08:00' });

  await database.write((writer) => writer.create('attendance', attendance));
  await database.write((writer) =>
    writer.update('attendance', attendance.id, { checkOut: '2027-01-04T13:00:00.000Z' }),
  );

  expect((await database.read(getOutboxSummary)).pendingCount).toBe(1);
});

test('keeps a batch under 1 MB', async () => {
  const database = await openTestDatabase();
  const children = Array.from({ length: 100 }, () => buildChild({ medicalNotes: '語'.repeat(5000) }));
  await database.write((writer) => writer.createMany('child', children));

  const batch = await database.write(takeBatch);

  expect(Buffer.byteLength(JSON.stringify({ mutations: batch }))).toBeLessThan(1_000_000);
});
