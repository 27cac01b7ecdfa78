import { findNextPickUp, partitionRegister } from '@/domain/attendance/register';
import {
  buildAttendance,
  buildBookings,
  buildChild,
  buildGuardian,
  buildGuardianLink,
} from '../../../dev/factories/records';
import { openSyncedDatabase } from '../../../dev/testing/syncedRecords';
import { TODAY } from '../../../dev/testTime';
import { listMissingCheckOuts, listRegisterEntries } from './attendance';

const amara = buildChild();
const unbookedChild = buildChild({ firstName: 'Zara', bookings: [] });

async function listEntries(records: Parameters<typeof openSyncedDatabase>[0]) {
  const database = await openSyncedDatabase(records);
  return database.read((reader) => listRegisterEntries(reader, TODAY));
}

async function listDisplayedNames(records: Parameters<typeof openSyncedDatabase>[0]) {
  return partitionRegister(await listEntries(records)).displayedEntries.map(({ child }) => child.firstName);
}

test('displays booked children who are not archived, by their booked start', async () => {
  const earlyChild = buildChild({ firstName: 'Freya', bookings: buildBookings('07:30', '08:40') });
  const archivedChild = buildChild({ firstName: 'Ben', archived: true });

  expect(await listDisplayedNames({ child: [amara, earlyChild, unbookedChild, archivedChild] })).toEqual([
    'Freya',
    'Amara',
  ]);
});

test('displays an unbooked child who has attendance today', async () => {
  const attendance = [buildAttendance(unbookedChild, { date: TODAY, start: '07:00' })];

  expect(await listDisplayedNames({ child: [amara, unbookedChild], attendance })).toEqual(['Amara', 'Zara']);
});

test('displays every child when none is booked', async () => {
  expect(await listDisplayedNames({ child: [unbookedChild] })).toEqual(['Zara']);
});

test('finds the next pick-up in the session that the child is attending', async () => {
  const child = buildChild({ bookings: [...buildBookings('07:30', '08:45'), ...buildBookings('15:15', '18:00')] });

  const entries = await listEntries({
    child: [child],
    attendance: [buildAttendance(child, { date: TODAY, start: '15:10' })],
  });

  expect(findNextPickUp(entries)?.time).toBe('18:00');
});

test('suggests the guardian who last collected on this weekday', async () => {
  const guardian = [buildGuardian({ name: 'Emeka' }), buildGuardian({ name: 'Ngozi' })];
  const attendance = [
    buildAttendance(amara, { date: '2027-01-05', start: '08:00', end: '13:00' }, { collectedBy: 'Ngozi' }),
    buildAttendance(amara, { date: '2027-01-11', start: '08:00', end: '13:00' }, { collectedBy: 'Emeka' }),
  ];
  const guardianLink = guardian.map((linkedGuardian) => buildGuardianLink(amara, linkedGuardian));

  const [entry] = await listEntries({ child: [amara], guardian, guardianLink, attendance });

  expect(entry?.usualCollector?.name).toBe('Ngozi');
});

test('lists only open records from earlier dates as missing check-outs', async () => {
  const missing = buildAttendance(amara, { date: '2025-03-03', start: '08:00' });
  const complete = buildAttendance(amara, { date: '2027-01-11', start: '08:00', end: '13:00' });
  const open = buildAttendance(amara, { date: TODAY, start: '08:00' });
  const database = await openSyncedDatabase({ attendance: [missing, complete, open] });

  expect(await database.read((reader) => listMissingCheckOuts(reader, TODAY))).toEqual([missing]);
});
