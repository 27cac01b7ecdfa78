import type { Attendance, Child } from '@/types/api';
import { buildAttendance, buildChild } from '../../../dev/factories/records';
import { openTestDatabase } from '../../../dev/testing/openTestDatabase';
import { storeBatchResults, takeBatch } from '../outbox/uploadBatches';
import { getBillingRecords, listBillableChildren } from './billing';

const TODAY = '2027-01-12';
const VISIT = { date: '2027-01-04', start: '08:00', end: '13:00' };

async function openDatabaseWith(children: Child[], attendance: Attendance[]) {
  const database = await openTestDatabase();
  await database.write(async (writer) => {
    await writer.createMany('child', children);
    await writer.createMany('attendance', attendance);
  });
  return database;
}

test('counts only closed records without a stamp as billable', async () => {
  const child = buildChild();
  const visit = buildAttendance(child, VISIT);
  const otherVisits = [{ invoiceId: 'sent' }, { checkOut: null }].map((fields) =>
    buildAttendance(child, VISIT, fields),
  );
  const database = await openDatabaseWith([child], [visit, ...otherVisits]);

  const records = await database.read((reader) => getBillingRecords(reader, child.id, TODAY));

  expect(records.billableAttendance).toEqual([visit]);
});

test('reports a rejected record instead of billing it', async () => {
  const child = buildChild();
  const visit = buildAttendance(child, VISIT);
  const database = await openDatabaseWith([], [visit]);
  const batch = await database.write(takeBatch);
  const error = { code: 'attendance_overlap', message: '' } as const;
  const results = batch.map(({ mutationId }) => ({ mutationId, status: 'rejected' as const, error }));
  await database.write((transaction) => storeBatchResults(transaction, batch, results));

  const records = await database.read((reader) => getBillingRecords(reader, child.id, TODAY));

  expect(records).toMatchObject({ billableAttendance: [], refusedAttendance: [visit] });
});

test('offers an archived child only while they have unbilled attendance', async () => {
  const [unbilledChild, billedChild] = [buildChild({ archived: true }), buildChild({ archived: true })];
  const database = await openDatabaseWith([unbilledChild, billedChild], [buildAttendance(unbilledChild, VISIT)]);

  const children = await database.read((reader) => listBillableChildren(reader, null, TODAY));

  expect(children).toEqual([{ child: unbilledChild, unbilledCount: 1 }]);
});
