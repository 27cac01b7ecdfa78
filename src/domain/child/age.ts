import { formatCount } from '@/domain/text/formatText';
import { countMonthsBetween } from '@/domain/time/localDate';
import type { LocalDate } from '@/types/api';

const MONTHS_PER_YEAR = 12;

/** Returns the complete years, and the complete months after them, from dob to date. */
function getAge(dob: LocalDate, date: LocalDate): { years: number; months: number } {
  const monthCount = Math.max(0, countMonthsBetween(dob, date));
  return { years: Math.floor(monthCount / MONTHS_PER_YEAR), months: monthCount % MONTHS_PER_YEAR };
}

/** Returns "2y 4m", "3y" or "11m". */
export function formatAge(dob: LocalDate, date: LocalDate): string {
  const { years, months } = getAge(dob, date);
  if (years === 0) {
    return `${months}m`;
  }
  return months === 0 ? `${years}y` : `${years}y ${months}m`;
}

/** Returns "2 years 4 months", "3 years" or "11 months". */
export function formatLongAge(dob: LocalDate, date: LocalDate): string {
  const { years, months } = getAge(dob, date);
  if (years === 0) {
    return months === 0 ? 'Under a month' : formatCount(months, 'month');
  }
  return months === 0 ? formatCount(years, 'year') : `${formatCount(years, 'year')} ${formatCount(months, 'month')}`;
}
