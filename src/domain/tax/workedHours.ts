import { divideRounded, sumBy } from '@/domain/money/pence';
import { getWeekRange, type DateRange } from '@/domain/time/localDate';
import { MINUTES_PER_HOUR } from '@/domain/time/londonTime';
import type { LocalDate } from '@/types/api';

/** minuteCount is the time with at least one child present. */
export interface WorkedDay {
  date: LocalDate;
  minuteCount: number;
}

export interface WorkedWeek {
  range: DateRange;
  days: WorkedDay[];
  minuteCount: number;
  /** False for a week that has not ended, or that the start or end of the tax year divides. */
  isComplete: boolean;
}

/** days must be in date order and within year. A week without attendance is left out. */
export function listWorkedWeeks(days: readonly WorkedDay[], year: DateRange, today: LocalDate): WorkedWeek[] {
  const weeks: WorkedWeek[] = [];
  let week: WorkedWeek | undefined;
  for (const day of days) {
    if (!week || day.date > week.range.end) {
      const range = getWeekRange(day.date);
      const isComplete = range.start >= year.start && range.end <= year.end && range.end < today;
      week = { range, days: [], minuteCount: 0, isComplete };
      weeks.push(week);
    }
    week.days.push(day);
    week.minuteCount += day.minuteCount;
  }
  return weeks;
}

/** An incomplete week would lower the average, so it counts only while there is no complete one. */
export function listAveragedWeeks(weeks: readonly WorkedWeek[]): readonly WorkedWeek[] {
  const completeWeeks = weeks.filter((week) => week.isComplete);
  return completeWeeks.length > 0 ? completeWeeks : weeks;
}

/** Returns the average of listAveragedWeeks, to the nearest hour. */
export function getAverageWeeklyHours(weeks: readonly WorkedWeek[]): number {
  const averagedWeeks = listAveragedWeeks(weeks);
  const minuteCount = sumBy(averagedWeeks, (week) => week.minuteCount);
  return weeks.length === 0 ? 0 : divideRounded(minuteCount, averagedWeeks.length * MINUTES_PER_HOUR);
}
