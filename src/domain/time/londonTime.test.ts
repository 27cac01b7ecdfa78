import fc from 'fast-check';
import { toLocalDate, toLocalTime, toTimestamp, truncateToMinute } from './londonTime';

const instants = fc.date({ min: new Date('2000-01-01'), max: new Date('2060-01-01'), noInvalidDate: true });
const intlFormat = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'Europe/London',
  dateStyle: 'short',
  timeStyle: 'short',
});

test('agrees with Intl on the wall clock of any instant', () => {
  fc.assert(
    fc.property(instants, (instant) => {
      expect(`${toLocalDate(instant)} ${toLocalTime(instant)}`).toBe(intlFormat.format(instant));
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('converts any wall clock back to an instant with that wall clock', () => {
  fc.assert(
    fc.property(instants, (instant) => {
      const timestamp = toTimestamp(toLocalDate(instant), toLocalTime(instant));

      expect(intlFormat.format(new Date(timestamp))).toBe(intlFormat.format(instant));
    }),
    { seed: 2, numRuns: 1000 },
  );
});

test.each([
  ['2027-03-28T00:59:00Z', '00:59'],
  ['2027-03-28T01:00:00Z', '02:00'],
  ['2027-10-31T00:59:00Z', '01:59'],
  ['2027-10-31T01:00:00Z', '01:00'],
  ['2027-07-01T12:20:00Z', '13:20'],
])('shows %s as %s', (timestamp, expected) => {
  expect(toLocalTime(timestamp)).toBe(expected);
});

test('dates 23:30 UTC on 30 June as 1 July', () => {
  expect(toLocalDate('2027-06-30T23:30:00Z')).toBe('2027-07-01');
});

test('reads a time in the repeated autumn hour as its first occurrence', () => {
  expect(toTimestamp('2027-10-31', '01:30')).toBe('2027-10-31T00:30:00.000Z');
});

test('drops seconds without rounding', () => {
  expect(truncateToMinute('2027-01-04T13:00:40.500Z')).toBe('2027-01-04T13:00:00.000Z');
});
