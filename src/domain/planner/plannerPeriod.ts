import { formatDate, formatDateRange } from '@/domain/time/formatDate';
import { addDays, addMonths, getMonthRange, getWeekRange, type DateRange } from '@/domain/time/localDate';
import type { LocalDate } from '@/types/api';

export const DAYS_PER_WEEK = 7;

export type PlannerView = 'week' | 'month';

/** Returns the whole weeks that view displays around date. */
export function getDisplayedRange(view: PlannerView, date: LocalDate): DateRange {
  if (view === 'week') {
    return getWeekRange(date);
  }
  const { start, end } = getMonthRange(date);
  return { start: getWeekRange(start).start, end: getWeekRange(end).end };
}

export function addPeriods(view: PlannerView, date: LocalDate, periodCount: number): LocalDate {
  return view === 'week' ? addDays(date, periodCount * DAYS_PER_WEEK) : addMonths(date, periodCount);
}

export function formatPeriod(view: PlannerView, date: LocalDate): string {
  return view === 'week' ? formatDateRange(getWeekRange(date)) : formatDate(date, 'monthYear');
}
