import { listBookedTimes, WEEKDAYS } from '@/domain/child/bookings';
import type { AgeProfile } from '@/domain/ratio/ageGroups';
import { getScheduledDay } from '@/domain/schedule/scheduledDay';
import { addDays, addYears, DAYS_PER_WEEK, getWeekday, listDates, type DateRange } from '@/domain/time/localDate';
import type { Booking, LocalDate, Weekday } from '@/types/api';
import { isExceeded, listLimitUsages, listOwnOccupants, type LimitUsage, type Occupant } from './occupancy';
import { listOccupancyChanges } from './occupancyChanges';
import type { PlannerSource } from './plannerDay';

export const ENQUIRY_HORIZON_YEARS = 5;
const ENQUIRY_CHILD_ID = 'enquiry';

/** dob may be a due date. */
export interface Enquiry extends AgeProfile {
  requestedStart: LocalDate | null;
  bookings: Booking[];
}

/** One limit that the enquiry would exceed on consecutive dates. occupants are those of its highest usage. */
export interface EnquiryClash extends Omit<LimitUsage, 'time'> {
  /** The other children who are part of it on any date. */
  firstNames: string[];
  weekdays: Weekday[];
  range: DateRange;
}

export interface EnquiryAnswer {
  /** The dates that were checked. */
  range: DateRange;
  /** The first date with no clash on or after it, or null if the last checked week has one. */
  startDate: LocalDate | null;
  /** Describes what changes on startDate, if it follows a clash. */
  reasons: string[];
  clashes: EnquiryClash[];
}

export function getEnquiryRange({ dob, requestedStart }: Enquiry, today: LocalDate): DateRange {
  const start = [today, dob, requestedStart ?? today].sort().pop() ?? today;
  return { start, end: addYears(start, ENQUIRY_HORIZON_YEARS) };
}

/**
 * Returns the usages that the enquiry would exceed on date. Term dates are rarely known years ahead, so the caller
 * chooses isTermTime. One-off absences, closures and extra bookings neither free nor fill a regular place.
 */
function listExceededUsages(
  source: PlannerSource,
  enquiry: Enquiry,
  date: LocalDate,
  isTermTime: boolean,
): LimitUsage[] {
  const terms = isTermTime ? [{ id: date, name: '', start: date, end: date }] : [];
  const schedule = { ...source.schedule, terms, extraBookings: [] };
  const newcomer: Occupant = {
    ...enquiry,
    id: ENQUIRY_CHILD_ID,
    firstName: 'The new child',
    times: listBookedTimes(enquiry.bookings, date),
  };
  const occupants = [
    ...source.children.map((child) => ({ ...child, times: getScheduledDay(schedule, child, date).bookings })),
    ...listOwnOccupants(source.ownChildren, date, isTermTime),
    newcomer,
  ];
  return listLimitUsages(occupants, source.setting, date).filter(
    (usage) => isExceeded(usage) && usage.occupants.includes(newcomer),
  );
}

/** No age group or contract changes within period, so its first week stands for all of it. */
function listPeriodClashes(source: PlannerSource, enquiry: Enquiry, period: DateRange): EnquiryClash[] {
  const firstWeekEnd = addDays(period.start, DAYS_PER_WEEK - 1);
  return listDates({ start: period.start, end: firstWeekEnd < period.end ? firstWeekEnd : period.end })
    .filter((date) => listBookedTimes(enquiry.bookings, date).length > 0)
    .flatMap((date) =>
      [true, false]
        .flatMap((isTermTime) => listExceededUsages(source, enquiry, date, isTermTime))
        .map(({ limitKind, maximum, occupants }) => ({
          limitKind,
          maximum,
          occupants,
          firstNames: occupants.filter(({ id }) => id !== ENQUIRY_CHILD_ID).map(({ firstName }) => firstName),
          weekdays: [getWeekday(date)],
          range: period,
        })),
    );
}

/** Joins clashes of one limit that are less than a week apart. clashes are earliest first. */
function mergeClashes(clashes: readonly EnquiryClash[]): EnquiryClash[] {
  const mergedClashes: EnquiryClash[] = [];
  for (const clash of clashes) {
    const previous = mergedClashes.find(
      ({ limitKind, range }) => limitKind === clash.limitKind && addDays(range.end, DAYS_PER_WEEK) >= clash.range.start,
    );
    if (previous) {
      const weekdays = [...previous.weekdays, ...clash.weekdays];
      previous.weekdays = WEEKDAYS.filter((weekday) => weekdays.includes(weekday));
      previous.firstNames = [...new Set([...previous.firstNames, ...clash.firstNames])].sort();
      previous.range = { start: previous.range.start, end: clash.range.end };
      previous.occupants = clash.occupants.length > previous.occupants.length ? clash.occupants : previous.occupants;
    } else {
      mergedClashes.push({ ...clash });
    }
  }
  return mergedClashes;
}

/** source.schedule must hold the contracts of getEnquiryRange(enquiry, today). */
export function answerEnquiry(source: PlannerSource, enquiry: Enquiry, today: LocalDate): EnquiryAnswer {
  const range = getEnquiryRange(enquiry, today);
  const lastChangeDate = addDays(range.end, -DAYS_PER_WEEK);
  const changes = listOccupancyChanges(source, enquiry).filter(
    ({ date }) => range.start < date && date <= lastChangeDate,
  );
  const periodStarts = [...new Set([range.start, ...changes.map(({ date }) => date)])].sort();
  const periodClashes = periodStarts.flatMap((start, index) => {
    const nextStart = periodStarts[index + 1];
    return listPeriodClashes(source, enquiry, { start, end: nextStart ? addDays(nextStart, -1) : range.end });
  });

  const lastClashEnd = periodClashes[periodClashes.length - 1]?.range.end;
  const firstFreeDate = lastClashEnd ? addDays(lastClashEnd, 1) : range.start;
  return {
    range,
    startDate: firstFreeDate <= range.end ? firstFreeDate : null,
    reasons: [...new Set(changes.filter(({ date }) => date === firstFreeDate).map(({ description }) => description))],
    clashes: mergeClashes(periodClashes),
  };
}
