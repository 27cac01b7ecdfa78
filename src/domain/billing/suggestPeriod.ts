import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getMonthRange,
  getWeekRange,
  type DateRange,
} from '@/domain/time/localDate';
import type { LocalDate } from '@/types/api';

interface BillingHistory {
  /** The date of the child's oldest billable record. */
  firstUnbilledDate: LocalDate | null;
  /** The period of the child's latest sent or paid invoice. */
  lastPeriod: DateRange | null;
}

function isWeekly(period: DateRange | null): boolean {
  return period !== null && countDaysBetween(period.start, period.end) < DAYS_PER_WEEK;
}

/**
 * Returns the period from the oldest unbilled record to the end of the last complete month, or of the last complete
 * week if lastPeriod was a week. If nothing that old is unbilled, the period ends today.
 */
export function suggestPeriod({ firstUnbilledDate, lastPeriod }: BillingHistory, today: LocalDate): DateRange {
  const getCycle = isWeekly(lastPeriod) ? getWeekRange : getMonthRange;
  const firstDate = firstUnbilledDate !== null && firstUnbilledDate < today ? firstUnbilledDate : today;
  const cycleStart = getCycle(firstDate).start;
  const lastCompleteCycleEnd = addDays(getCycle(today).start, -1);
  const isCyclePartlyBilled = lastPeriod !== null && cycleStart <= lastPeriod.end && lastPeriod.end < firstDate;

  return {
    start: isCyclePartlyBilled ? addDays(lastPeriod.end, 1) : cycleStart,
    end: firstDate <= lastCompleteCycleEnd ? lastCompleteCycleEnd : today,
  };
}

/** A contract is billed in advance: returns the month or week after lastPeriod, or else the first one from today. */
export function suggestContractPeriod(startsOn: LocalDate, lastPeriod: DateRange | null, today: LocalDate): DateRange {
  if (lastPeriod === null) {
    return getMonthRange(startsOn > today ? startsOn : today);
  }
  const start = addDays(lastPeriod.end, 1);
  return { start, end: (isWeekly(lastPeriod) ? getWeekRange : getMonthRange)(start).end };
}
