import { formatDate, formatDateRange } from '@/domain/time/formatDate';
import { addDays, getMonthRange, getWeekRange, type DateRange } from '@/domain/time/localDate';
import type { LocalDate } from '@/types/api';

export type PlannerView = 'week' | 'month';

export function getPeriod(view: PlannerView, date: LocalDate): DateRange {
  return view === 'week' ? getWeekRange(date) : getMonthRange(date);
}

/** Returns the period of date, extended to whole weeks. */
export function getDisplayedRange(view: PlannerView, date: LocalDate): DateRange {
  const { start, end } = getPeriod(view, date);
  return { start: getWeekRange(start).start, end: getWeekRange(end).end };
}

export function getAdjacentPeriod(view: PlannerView, date: LocalDate, direction: 'previous' | 'next'): DateRange {
  const { start, end } = getPeriod(view, date);
  return getPeriod(view, direction === 'next' ? addDays(end, 1) : addDays(start, -1));
}

export function formatPeriod(view: PlannerView, date: LocalDate): string {
  return view === 'week' ? formatDateRange(getWeekRange(date)) : formatDate(date, 'monthYear');
}
