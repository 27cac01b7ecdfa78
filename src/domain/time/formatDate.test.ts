import { formatDateRange, formatDuration, formatRelativeDate } from './formatDate';

test.each([
  ['2027-01-04', '2027-01-04', '4 Jan 2027'],
  ['2027-01-04', '2027-01-10', '4–10 Jan 2027'],
  ['2027-01-25', '2027-02-07', '25 Jan – 7 Feb 2027'],
  ['2026-12-28', '2027-01-03', '28 Dec 2026 – 3 Jan 2027'],
])('formats %s to %s as "%s"', (start, end, expected) => {
  expect(formatDateRange({ start, end })).toBe(expected);
});

test.each([
  ['2027-01-12', 'Today'],
  ['2027-01-11', 'Yesterday'],
  ['2027-01-07', 'Thu 7 Jan'],
  ['2026-12-31', '31 Dec 2026'],
])('formats %s as "%s" on 12 January 2027', (date, expected) => {
  expect(formatRelativeDate(date, '2027-01-12')).toBe(expected);
});

test.each([
  [45, '45m'],
  [70, '1h 10m'],
  [120, '2h'],
])('formats %i minutes as "%s"', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});
