import { addDays, countDaysBetween, getMonthRange, getWeekRange, type DateRange } from '@/domain/time/localDate';
import type { LocalDate } from '@/types/api';

const DAYS_PER_WEEK = 7;

interface BillingHistory {
  /** The date of the child's oldest billable record. */
  firstUnbilledDate: LocalDate | null;
  /** The period of the child's latest sent or paid invoice. */
  lastPeriod: DateRange | null;
}

/**
 * Returns the period from the oldest unbilled record to the end of the last complete month, or of the last complete
 * week if lastPeriod was a week. If nothing that old is unbilled, the period ends today.
 */
export function suggestPeriod({ firstUnbilledDate, lastPeriod }: BillingHistory, today: LocalDate): DateRange {
  const isWeekly = lastPeriod !== null && countDaysBetween(lastPeriod.start, lastPeriod.end) < DAYS_PER_WEEK;
  const getCycle = isWeekly ? getWeekRange : getMonthRange;
  const firstDate = firstUnbilledDate !== null && firstUnbilledDate < today ? firstUnbilledDate : today;
  const cycleStart = getCycle(firstDate).start;
  const lastCompleteCycleEnd = addDays(getCycle(today).start, -1);
  const isCyclePartlyBilled = lastPeriod !== null && cycleStart <= lastPeriod.end && lastPeriod.end < firstDate;

  return {
    start: isCyclePartlyBilled ? addDays(lastPeriod.end, 1) : cycleStart,
    end: firstDate <= lastCompleteCycleEnd ? lastCompleteCycleEnd : today,
  };
}
