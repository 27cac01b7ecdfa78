import { addDays as addCalendarDays } from 'date-fns/addDays';
import { addMonths as addCalendarMonths } from 'date-fns/addMonths';
import { addYears as addCalendarYears } from 'date-fns/addYears';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import type { LocalDate, Weekday } from '@/types/api';

// Each function parses to midnight in the device's zone and uses calendar arithmetic only, so that zone never matters.

export const DAYS_PER_WEEK = 7;
/** The last weekday before the weekend. */
export const FRIDAY: Weekday = 5;

/** Inclusive at both ends. */
export interface DateRange {
  start: LocalDate;
  end: LocalDate;
}

/** Returns midnight on date in the device's time zone, for date-fns and date pickers. */
export function toCalendarDate(date: LocalDate): Date {
  return new Date(Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1, Number(date.slice(8, 10)));
}

/** The inverse of toCalendarDate. To find the date of an instant, use toLocalDate. */
export function fromCalendarDate(calendarDate: Date): LocalDate {
  return formatISO(calendarDate, { representation: 'date' });
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromCalendarDate(addCalendarDays(toCalendarDate(date), dayCount));
}

export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  return fromCalendarDate(addCalendarMonths(toCalendarDate(date), monthCount));
}

export function addYears(date: LocalDate, yearCount: number): LocalDate {
  return fromCalendarDate(addCalendarYears(toCalendarDate(date), yearCount));
}

/** Returns the days from start to end; negative if end is earlier. */
export function countDaysBetween(start: LocalDate, end: LocalDate): number {
  return differenceInCalendarDays(toCalendarDate(end), toCalendarDate(start));
}

/** Returns the complete months from start to end. */
export function countMonthsBetween(start: LocalDate, end: LocalDate): number {
  const monthCount = differenceInCalendarMonths(toCalendarDate(end), toCalendarDate(start));
  return addMonths(start, monthCount) > end ? monthCount - 1 : monthCount;
}

/** Monday is 1 and Sunday is 7. */
export function getWeekday(date: LocalDate): Weekday {
  return getISODay(toCalendarDate(date));
}

/** Returns Monday to Sunday of the week that contains date. */
export function getWeekRange(date: LocalDate): DateRange {
  const start = addDays(date, 1 - getWeekday(date));
  return { start, end: addDays(start, 6) };
}

export function getMonthRange(date: LocalDate): DateRange {
  return { start: `${date.slice(0, 7)}-01`, end: fromCalendarDate(endOfMonth(toCalendarDate(date))) };
}

export function listDates({ start, end }: DateRange): LocalDate[] {
  const dates: LocalDate[] = [];
  for (let date = start; date <= end; date = addDays(date, 1)) {
    dates.push(date);
  }
  return dates;
}

export function isSameYear(first: LocalDate, second: LocalDate): boolean {
  return first.slice(0, 4) === second.slice(0, 4);
}

export function isInRange(date: LocalDate, { start, end }: DateRange): boolean {
  return start <= date && date <= end;
}
