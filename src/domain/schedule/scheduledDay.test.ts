import { buildChild } from '../../../dev/factories/records';
import {
  buildAbsence,
  buildClosure,
  buildContract,
  buildExtraBooking,
  buildSchedule,
} from '../../../dev/factories/schedule';
import { findBankHoliday } from './bankHolidays';
import { getScheduledDay, type Schedule } from './scheduledDay';

const MONDAY = '2027-02-01';
const EASTER_MONDAY = '2027-03-29';
const child = buildChild();
const contract = buildContract(child);

function getDay(schedule: Partial<Schedule>, date = MONDAY) {
  return getScheduledDay(buildSchedule(schedule), child, date);
}

test('follows the contract that covers the date', () => {
  expect(getDay({ contracts: [contract] }).bookings).toEqual([{ start: '08:00', end: '17:30' }]);
});

test('follows the child’s own pattern before the first contract', () => {
  expect(getDay({ contracts: [{ ...contract, startsOn: '2027-03-01' }] }).bookings).toEqual([
    { start: '08:00', end: '13:00' },
  ]);
});

test('books nothing after the last contract has ended', () => {
  expect(getDay({ contracts: [{ ...contract, endsOn: '2027-01-31' }] }).bookings).toEqual([]);
});

test('follows the child’s own pattern after a contract with keepsAttending', () => {
  const contracts = [{ ...contract, endsOn: '2027-01-31', keepsAttending: true }];

  expect(getDay({ contracts }).bookings).toEqual([{ start: '08:00', end: '13:00' }]);
});

test('ignores keepsAttending of a contract that a later one follows', () => {
  const contracts = [
    { ...contract, startsOn: '2027-01-18', endsOn: '2027-01-31' },
    { ...contract, endsOn: '2027-01-10', keepsAttending: true },
  ];

  expect(getDay({ contracts }).bookings).toEqual([]);
});

test('merges an extra booking with the booking that it overlaps', () => {
  const extraBookings = [buildExtraBooking(child, MONDAY, '12:00', '15:00')];

  expect(getDay({ extraBookings }).bookings).toEqual([{ start: '08:00', end: '15:00' }]);
});

test('gives a closure precedence over an absence', () => {
  const range = { start: MONDAY, end: MONDAY };

  expect(getDay({ closures: [buildClosure(range)], absences: [buildAbsence(child, range)] }).missedKind).toBe(
    'settingClosed',
  );
});

test('opens a bank holiday for an extra booking alone', () => {
  const day = getDay({ extraBookings: [buildExtraBooking(child, EASTER_MONDAY)] }, EASTER_MONDAY);

  expect(day).toMatchObject({ bookings: [{ start: '09:00', end: '12:00' }], missedKind: null });
});

test.each([
  ['england', EASTER_MONDAY, true],
  ['scotland', EASTER_MONDAY, false],
  ['scotland', '2027-01-04', true],
  ['scotland', '2027-08-02', true],
  ['scotland', '2027-08-30', false],
  ['scotland', '2025-12-01', true],
  ['scotland', '2026-06-15', true],
  ['england', '2026-06-15', false],
  ['northernIreland', '2027-03-17', true],
  ['northernIreland', '2026-07-13', true],
  ['wales', '2027-03-17', false],
  ['wales', '2027-12-27', true],
  ['england', '2027-12-28', true],
] as const)('in %s, %s is a bank holiday: %s', (nation, date, expected) => {
  expect(findBankHoliday(nation, date) !== undefined).toBe(expected);
});
