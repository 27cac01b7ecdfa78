import { buildAttendance, buildChild, type Visit } from '../../../dev/factories/records';
import { formatAttendanceStatus, getAttendanceStatus } from './attendanceStatus';

const TODAY = '2027-01-12';
const BOOKINGS = [{ start: '08:00', end: '13:00' }];
const morning = { date: TODAY, start: '07:30', end: '08:45' };

test.each<[string, Visit[], string]>([
  ['no record', [], 'Expected'],
  ['an open record', [{ date: TODAY, start: '07:58' }], 'In 07:58'],
  ['two complete visits', [{ date: TODAY, start: '15:00', end: '18:00' }, morning], 'Out 18:00'],
  ['an open second visit', [morning, { date: TODAY, start: '15:00' }], 'In 15:00'],
  ['a missing check-out', [{ date: '2027-01-11', start: '08:00' }], 'Expected'],
])('gives the status of a booked child with %s', (_description, visits, expected) => {
  const records = visits.map((visit) => buildAttendance(buildChild(), visit));

  expect(formatAttendanceStatus(getAttendanceStatus(records, BOOKINGS, TODAY))).toBe(expected);
});

test('does not expect a child without bookings', () => {
  expect(getAttendanceStatus([], [], TODAY)).toEqual({ kind: 'notBooked' });
});
