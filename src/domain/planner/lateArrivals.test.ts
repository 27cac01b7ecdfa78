import { buildAttendance, buildChild } from '../../../dev/factories/records';
import { toTimestamp } from '../time/londonTime';
import { findUnattendedBooking } from './lateArrivals';

const SUMMER_DATE = '2027-07-01';
const MORNING = { start: '08:00', end: '09:00' };
const AFTERNOON = { start: '15:00', end: '18:00' };

test.each([
  ['08:29', undefined],
  ['08:30', MORNING],
  ['09:00', undefined],
])('without a visit at %s, the unattended booking is %j', (time, expected) => {
  expect(findUnattendedBooking([MORNING], [], toTimestamp(SUMMER_DATE, time))).toEqual(expected);
});

test('a child who went home early is not reported', () => {
  const visit = buildAttendance(buildChild(), { date: SUMMER_DATE, start: '15:00', end: '15:20' });

  expect(findUnattendedBooking([AFTERNOON], [visit], toTimestamp(SUMMER_DATE, '16:00'))).toBeUndefined();
});

test('a morning visit does not account for the afternoon booking', () => {
  const visit = buildAttendance(buildChild(), { date: SUMMER_DATE, ...MORNING });

  expect(findUnattendedBooking([MORNING, AFTERNOON], [visit], toTimestamp(SUMMER_DATE, '15:30'))).toEqual(AFTERNOON);
});
