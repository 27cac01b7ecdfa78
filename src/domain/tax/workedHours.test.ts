import type { LocalDate } from '@/types/api';
import { getTaxYearRange } from './taxYear';
import { getAverageWeeklyHours, listWorkedWeeks } from './workedHours';

function getAverage(hoursByDate: Record<LocalDate, number>, today = '2027-01-12'): number {
  const days = Object.entries(hoursByDate).map(([date, hours]) => ({ date, minuteCount: hours * 60 }));
  return getAverageWeeklyHours(listWorkedWeeks(days, getTaxYearRange(2026), today));
}

test('averages only the weeks that have attendance', () => {
  expect(getAverage({ '2026-11-02': 10, '2026-11-08': 10, '2026-12-07': 10 })).toBe(15);
});

test('leaves out the current week', () => {
  expect(getAverage({ '2027-01-04': 10, '2027-01-05': 10, '2027-01-11': 2 })).toBe(20);
});

test('leaves out a week that the end of the tax year divides', () => {
  expect(getAverage({ '2027-03-29': 10, '2027-03-30': 10, '2027-04-05': 10 }, '2027-06-01')).toBe(20);
});

test('uses the current week while it is the only one', () => {
  expect(getAverage({ '2027-01-11': 9 })).toBe(9);
});

test('is 0 without attendance', () => {
  expect(getAverage({})).toBe(0);
});
