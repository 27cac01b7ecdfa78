import { divideRounded, sumBy } from '@/domain/money/pence';
import { findBankHoliday } from '@/domain/schedule/bankHolidays';
import type { Schedule, ScheduledDay } from '@/domain/schedule/scheduledDay';
import { MINUTES_PER_HOUR, toMinuteOfDay } from '@/domain/time/londonTime';
import type { TimeRange } from '@/types/api';

/** The limits on funded hours in England, as of January 2027. */
const FUNDED_TIMES: TimeRange = { start: '06:00', end: '20:00' };
const MAX_DAILY_FUNDED_HUNDREDTHS = 1000;

function getRangeHundredths({ start, end }: TimeRange): number {
  return divideRounded(Math.max(toMinuteOfDay(end) - toMinuteOfDay(start), 0) * 100, MINUTES_PER_HOUR);
}

/** Returns the length of bookings in hundredths of an hour, each rounded to the nearest. */
export function getBookedHundredths(bookings: readonly TimeRange[]): number {
  return sumBy(bookings, getRangeHundredths);
}

function clipToFundedTimes({ start, end }: TimeRange): TimeRange {
  return {
    start: start < FUNDED_TIMES.start ? FUNDED_TIMES.start : start,
    end: end > FUNDED_TIMES.end ? FUNDED_TIMES.end : end,
  };
}

/** Returns the funded hours of day, given usedHundredths on the earlier days of its week. Absence keeps them. */
export function getFundedHundredths({ nation }: Schedule, day: ScheduledDay, usedHundredths: number): number {
  const funding = day.contract?.funding;
  const isClosed = day.missedKind === 'settingClosed' || findBankHoliday(nation, day.date) !== undefined;
  if (!funding || isClosed || (funding.weeks === 'term' && !day.isTermTime)) {
    return 0;
  }
  return Math.min(
    getBookedHundredths(day.bookings.map(clipToFundedTimes)),
    MAX_DAILY_FUNDED_HUNDREDTHS,
    Math.max(funding.weeklyHoursHundredths - usedHundredths, 0),
  );
}
