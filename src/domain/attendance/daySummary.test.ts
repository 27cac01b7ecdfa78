import { buildAttendance, buildBookings, buildChild } from '../../../dev/factories/records';
import { buildSchedule } from '../../../dev/factories/schedule';
import { formatDaySummary } from './daySummary';

const TUESDAY = '2027-01-12';
const child = buildChild({ bookings: buildBookings('08:00', '17:30', [2, 5]) });

test('gives the booked times before arrival', () => {
  expect(formatDaySummary([], child, buildSchedule(), TUESDAY)).toBe('Booked 08:00–17:30');
});

test('gives the booked end while the child is in', () => {
  const visit = buildAttendance(child, { date: TUESDAY, start: '07:58' });

  expect(formatDaySummary([visit], child, buildSchedule(), TUESDAY)).toBe('Pick-up at 17:30');
});

test('gives the recorded times after check-out', () => {
  const visit = buildAttendance(child, { date: TUESDAY, start: '07:58', end: '17:21' });

  expect(formatDaySummary([visit], child, buildSchedule(), TUESDAY)).toBe('Here 07:58–17:21');
});

test.each([
  ['2027-01-11', 'Next in tomorrow at 08:00'],
  ['2027-01-13', 'Next in Fri 15 Jan at 08:00'],
])('gives the next booking on the unbooked date %s', (today, expected) => {
  expect(formatDaySummary([], child, buildSchedule(), today)).toBe(expected);
});
