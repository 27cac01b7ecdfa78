import type { Schedule } from '@/domain/schedule/scheduledDay';
import { addDays, countDaysBetween, isInRange, listDates, type DateRange } from '@/domain/time/localDate';
import type { LocalDate, Nation } from '@/types/api';

/** A half-term week with both of its weekends. */
const HALF_TERM_DAY_COUNT = 9;
/** Outside the summer, a longer gap between two terms means that one is missing. */
const MAX_HOLIDAY_DAY_COUNT = 28;

// The MM-dd ranges in which schools are normally closed.
const CHRISTMAS_HOLIDAY = { start: '12-24', end: '12-31' };
const SUMMER_HOLIDAYS: Record<Nation, DateRange> = {
  england: { start: '07-20', end: '08-31' },
  wales: { start: '07-20', end: '08-31' },
  scotland: { start: '07-01', end: '08-10' },
  northernIreland: { start: '07-01', end: '08-31' },
};

/** Returns the dates whose terms lacksTermDates needs in order to judge range. */
export function getTermSearchRange({ start, end }: DateRange): DateRange {
  return { start: addDays(start, -MAX_HOLIDAY_DAY_COUNT), end: addDays(end, MAX_HOLIDAY_DAY_COUNT) };
}

/** Returns each term with the holidays on either side that it accounts for. terms are earliest first. */
function listCoveredRanges(terms: readonly DateRange[]): DateRange[] {
  return terms.map(({ start, end }, index) => {
    const nextTerm = terms[index + 1];
    const isFollowed = nextTerm !== undefined && countDaysBetween(end, nextTerm.start) <= MAX_HOLIDAY_DAY_COUNT;
    return {
      start: addDays(start, -HALF_TERM_DAY_COUNT),
      end: isFollowed ? nextTerm.start : addDays(end, HALF_TERM_DAY_COUNT),
    };
  });
}

function isFixedHoliday(nation: Nation, date: LocalDate): boolean {
  return [CHRISTMAS_HOLIDAY, SUMMER_HOLIDAYS[nation]].some((holiday) => isInRange(date.slice(5), holiday));
}

/** Returns true if a date of range could belong to a term that has not been entered. terms are earliest first. */
export function lacksTermDates({ nation, terms }: Pick<Schedule, 'nation' | 'terms'>, range: DateRange): boolean {
  const coveredRanges = listCoveredRanges(terms);
  return listDates(range).some(
    (date) => !isFixedHoliday(nation, date) && !coveredRanges.some((covered) => isInRange(date, covered)),
  );
}
