import { CapacityError } from '@/domain/attendance/capacity';
import { toTimestamp } from '@/domain/time/londonTime';
import type { Attendance } from '@/types/api';
import { buildAttendance, buildBookings, buildChild, buildSetting } from '../../../dev/factories/records';
import { openSyncedDatabase, storeSyncedRecords } from '../../../dev/testing/syncedRecords';
import { TODAY } from '../../../dev/testTime';
import type { Database } from '../Database';
import { listRefusedChanges } from '../outbox/refusedChanges';
import { storeBatchResults, takeBatch } from '../outbox/uploadBatches';
import { listDayAttendance } from '../queries/attendance';
import {
  addVisit,
  applyTermsChange,
  checkOutChild,
  editVisit,
  mergeVisits,
  removeVisit,
  undoCheckOut,
} from './attendance';

const YESTERDAY = '2027-01-11';
const now = new Date(toTimestamp(TODAY, '14:00'));
const child = buildChild();
const openRecord = buildAttendance(child, { date: TODAY, start: '08:00' });
const pastRecord = buildAttendance(child, { date: YESTERDAY, start: '08:00', end: '13:20' }, { late: true });
const invoicedRecord = { ...pastRecord, invoiceId: 'invoice-id' };

function listAttendance(database: Database) {
  return database.read((reader) => reader.list('attendance', { orderBy: 'date' }));
}

describe('addVisit', () => {
  const otherChild = buildChild({ firstName: 'Theo' });

  function openDatabaseWithCapacityOfOne(otherChildDate: string) {
    return openSyncedDatabase({
      setting: [buildSetting({ capacity: 1 })],
      child: [child, otherChild],
      attendance: [buildAttendance(otherChild, { date: otherChildDate, start: '08:00' })],
    });
  }

  test('copies the terms and drops the seconds', async () => {
    const database = await openSyncedDatabase({ child: [child] });

    const record = await database.write((writer) =>
      addVisit(writer, child.id, { checkIn: `${TODAY}T08:00:40Z` }, { now }),
    );

    expect(record).toEqual({ ...openRecord, id: record.id });
  });

  test('refuses a child who is already in', async () => {
    const database = await openSyncedDatabase({ child: [child], attendance: [openRecord] });

    const result = database.write((writer) => addVisit(writer, child.id, { checkIn: now }, { now }));

    await expect(result).rejects.toThrow('Amara is already checked in, since 08:00.');
  });

  test('refuses a check-in during an overnight stay that began on an earlier date', async () => {
    const overnightStay = { ...pastRecord, checkOut: toTimestamp(TODAY, '09:00') };
    const database = await openSyncedDatabase({ child: [child], attendance: [overnightStay] });

    const result = database.write((writer) => addVisit(writer, child.id, { checkIn: openRecord.checkIn }, { now }));

    await expect(result).rejects.toThrow('overlaps');
  });

  test('refuses to check in an archived child', async () => {
    const database = await openSyncedDatabase({ child: [{ ...child, archived: true }] });

    const result = database.write((writer) => addVisit(writer, child.id, { checkIn: now }, { now }));

    await expect(result).rejects.toThrow('Amara is archived');
  });

  test('needs confirmation over capacity', async () => {
    const database = await openDatabaseWithCapacityOfOne(TODAY);

    const result = database.write((writer) => addVisit(writer, child.id, { checkIn: now }, { now }));

    await expect(result).rejects.toThrow(CapacityError);
  });

  test('audits a confirmed override', async () => {
    const database = await openDatabaseWithCapacityOfOne(TODAY);

    await database.write((writer) => addVisit(writer, child.id, { checkIn: now }, { now, overriddenBy: 'Maya' }));

    expect(await database.read((reader) => reader.list('auditEntry'))).toMatchObject([
      { actorName: 'Maya', occurredAt: now.toISOString(), childId: child.id, details: { headCount: 2, capacity: 1 } },
    ]);
  });

  test('does not count a missing check-out towards capacity', async () => {
    const database = await openDatabaseWithCapacityOfOne(YESTERDAY);

    const result = database.write((writer) => addVisit(writer, child.id, { checkIn: now }, { now }));

    await expect(result).resolves.toMatchObject({ checkOut: null });
  });
});

describe('changing a record', () => {
  const lateCheckOut = { checkOut: toTimestamp(TODAY, '13:11'), collectedBy: 'Sam' };

  test('a check-out is judged against the bookings that the record copied', async () => {
    const rebookedChild = { ...child, bookings: buildBookings('08:00', '18:00') };
    const database = await openSyncedDatabase({ child: [rebookedChild], attendance: [openRecord] });

    const record = await database.write((writer) => checkOutChild(writer, openRecord.id, lateCheckOut, now));

    expect(record).toEqual({ ...openRecord, ...lateCheckOut, late: true });
  });

  test('a check-out does not replace one from another device', async () => {
    const database = await openSyncedDatabase({ child: [child], attendance: [pastRecord] });

    const result = database.write((writer) => checkOutChild(writer, pastRecord.id, lateCheckOut, now));

    await expect(result).rejects.toThrow('already checked out, at 13:20');
  });

  test('undoing a check-out restores the open record', async () => {
    const database = await openSyncedDatabase({ child: [child], attendance: [openRecord] });
    await database.write((writer) => checkOutChild(writer, openRecord.id, lateCheckOut, now));

    await database.write((writer) => undoCheckOut(writer, openRecord.id, now));

    expect(await listAttendance(database)).toEqual([openRecord]);
  });

  test('a record that moves to another date takes that date’s bookings', async () => {
    const database = await openSyncedDatabase({ child: [child], attendance: [pastRecord] });
    const sunday = { checkIn: toTimestamp('2027-01-10', '08:00'), checkOut: toTimestamp('2027-01-10', '13:20') };

    const record = await database.write((writer) => editVisit(writer, pastRecord, sunday, { now }));

    expect(record).toMatchObject({ date: '2027-01-10', bookings: [], late: false });
  });

  test('an invoiced record cannot be edited', async () => {
    const database = await openSyncedDatabase({ child: [child], attendance: [invoicedRecord] });

    const result = database.write((writer) => editVisit(writer, invoicedRecord, pastRecord, { now }));

    await expect(result).rejects.toThrow('Void the invoice');
  });

  test('an invoiced record cannot be removed', async () => {
    const database = await openSyncedDatabase({ child: [child], attendance: [invoicedRecord] });

    await expect(database.write((writer) => removeVisit(writer, invoicedRecord.id))).rejects.toThrow(
      'Void the invoice',
    );
  });
});

describe('two devices', () => {
  const duplicate = buildAttendance(child, { date: TODAY, start: '08:05', end: '13:20' }, { collectedBy: 'Sam' });

  async function openDatabaseWithRejectedDuplicate(surviving = openRecord) {
    const database = await openSyncedDatabase({ child: [child] });
    await database.write((writer) => writer.create('attendance', duplicate));
    const batch = await database.write(takeBatch);
    const error = { code: 'attendance_already_open', message: 'open record exists' } as const;
    const results = batch.map(({ mutationId }) => ({ mutationId, status: 'rejected' as const, error }));
    await database.write((writer) => storeBatchResults(writer, batch, results));
    await storeSyncedRecords(database, { attendance: [surviving] });
    return database;
  }

  test('the day’s register leaves out the rejected duplicate', async () => {
    const database = await openDatabaseWithRejectedDuplicate();

    expect(await database.read((reader) => listDayAttendance(reader, TODAY))).toEqual([openRecord]);
  });

  test('merging gives the waiting check-out to the surviving record', async () => {
    const database = await openDatabaseWithRejectedDuplicate();

    await database.write((writer) => mergeVisits(writer, duplicate.id, openRecord.id, now));

    expect(await listAttendance(database)).toEqual([
      { ...openRecord, checkOut: duplicate.checkOut, collectedBy: 'Sam', late: true },
    ]);
    expect(await database.read(listRefusedChanges)).toEqual([]);
  });

  test('merging keeps a check-out that the surviving record has', async () => {
    const surviving = { ...openRecord, checkOut: toTimestamp(TODAY, '13:00') };
    const database = await openDatabaseWithRejectedDuplicate(surviving);

    await database.write((writer) => mergeVisits(writer, duplicate.id, surviving.id, now));

    expect(await listAttendance(database)).toEqual([surviving]);
  });
});

describe('applyTermsChange', () => {
  const setting = [buildSetting({ defaultRatePence: 700, lateFeePence: 900 })];

  test('changes only the named term, on uninvoiced records from the date', async () => {
    const earlierRecord = buildAttendance(child, { date: '2027-01-08', start: '08:00', end: '13:00' });
    const attendance = [earlierRecord, invoicedRecord, openRecord];
    const database = await openSyncedDatabase({ setting, child: [child], attendance });

    await database.write((writer) => applyTermsChange(writer, { termNames: ['ratePence'] }, YESTERDAY));

    expect(await listAttendance(database)).toEqual([earlierRecord, invoicedRecord, { ...openRecord, ratePence: 700 }]);
  });

  test('leaves a child with their own rate out of a change to the setting’s rate', async () => {
    const database = await openSyncedDatabase({
      setting,
      child: [{ ...child, ratePenceOverride: 0 }],
      attendance: [pastRecord],
    });

    const recordCount = await database.write((writer) =>
      applyTermsChange(writer, { termNames: ['ratePence'] }, YESTERDAY),
    );

    expect(recordCount).toBe(0);
  });

  test('judges lateness again under new bookings', async () => {
    const rebookedChild = { ...child, bookings: buildBookings('08:00', '13:30') };
    const database = await openSyncedDatabase({ child: [rebookedChild], attendance: [pastRecord] });

    await database.write((writer) =>
      applyTermsChange(writer, { childId: child.id, termNames: ['bookings'] }, YESTERDAY),
    );

    expect(await listAttendance(database)).toMatchObject([{ bookings: [{ end: '13:30' }], late: false }]);
  });
});

describe('editing a check-in time while another device changes the visit', () => {
  const checkedOutRecord = { ...openRecord, checkOut: toTimestamp(TODAY, '12:00'), collectedBy: 'Dad' };

  async function editCheckIn(syncedRecord: Attendance, time: string) {
    const database = await openSyncedDatabase({ child: [child], attendance: [syncedRecord] });
    const input = { checkIn: toTimestamp(TODAY, time), checkOut: null, collectedBy: '' };
    return database.write((writer) => editVisit(writer, openRecord, input, { now }));
  }

  test('keeps the synced check-out', async () => {
    const record = await editCheckIn(checkedOutRecord, '08:15');

    expect(record).toEqual({ ...checkedOutRecord, checkIn: toTimestamp(TODAY, '08:15') });
  });

  test('refuses a check-in after the synced check-out', async () => {
    await expect(editCheckIn(checkedOutRecord, '12:30')).rejects.toThrow('Check-out can’t be before check-in');
  });

  test('refuses the edit if the visit moved to another date', async () => {
    await expect(editCheckIn({ ...pastRecord, id: openRecord.id }, '08:15')).rejects.toThrow(
      'changed on another device',
    );
  });
});
