import fc from 'fast-check';
import { addDays, countDaysBetween, countMonthsBetween, getMonthRange, getWeekRange, listDates } from './localDate';

test('counts the days that were added', () => {
  fc.assert(
    fc.property(fc.integer({ min: -5000, max: 5000 }), (dayCount) => {
      expect(countDaysBetween('2027-01-04', addDays('2027-01-04', dayCount))).toBe(dayCount);
    }),
    { seed: 1 },
  );
});

test('puts Sunday at the end of its week', () => {
  expect(getWeekRange('2027-01-10')).toEqual({ start: '2027-01-04', end: '2027-01-10' });
});

test('ends February of a leap year on the 29th', () => {
  expect(getMonthRange('2028-02-10').end).toBe('2028-02-29');
});

test('lists each date once across a clock change', () => {
  expect(listDates({ start: '2027-10-30', end: '2027-11-01' })).toEqual(['2027-10-30', '2027-10-31', '2027-11-01']);
});

test.each([
  ['2025-09-02', 11],
  ['2025-09-03', 12],
])('counts the complete months from 2024-09-03 to %s as %i', (end, expected) => {
  expect(countMonthsBetween('2024-09-03', end)).toBe(expected);
});
