import { buildAttendance, buildBookings, buildChild } from '../../../dev/factories/records';
import { getMinutesLate, isLatePickUp } from './lateness';

const MONDAY = '2027-01-04';
const child = buildChild();

test.each([
  ['13:10', false],
  ['13:11', true],
])('judges a check-out at %s against a booked end of 13:00', (end, expected) => {
  expect(isLatePickUp(buildAttendance(child, { date: MONDAY, start: '08:00', end }))).toBe(expected);
});

test('is not late for a visit that overlaps no booking', () => {
  expect(getMinutesLate(buildAttendance(child, { date: MONDAY, start: '13:00', end: '15:00' }))).toBe(0);
});

test('uses the latest end among the bookings that the visit overlaps', () => {
  const bookings = [...buildBookings('07:30', '08:45'), ...buildBookings('15:15', '18:00')];

  const record = buildAttendance(buildChild({ bookings }), { date: MONDAY, start: '07:30', end: '18:05' });

  expect(getMinutesLate(record)).toBe(5);
});

test('reads 12:20 UTC on 1 July as 20 minutes late', () => {
  const record = buildAttendance(
    child,
    { date: '2027-07-01', start: '08:00' },
    { checkOut: '2027-07-01T12:20:00.000Z' },
  );

  expect(getMinutesLate(record)).toBe(20);
});
