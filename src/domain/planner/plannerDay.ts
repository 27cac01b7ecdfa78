import { findBankHoliday } from '@/domain/schedule/bankHolidays';
import { getScheduledDay, isExpected, type Schedule, type ScheduledDay } from '@/domain/schedule/scheduledDay';
import { formatList } from '@/domain/text/formatText';
import { formatDate } from '@/domain/time/formatDate';
import { isInRange } from '@/domain/time/localDate';
import type { Child, Closure, ExtraBooking, LocalDate, OwnChild, Term } from '@/types/api';
import {
  listClashes,
  listLimitUsages,
  listOwnOccupants,
  listPeakUsages,
  type LimitSetting,
  type LimitUsage,
  type Occupant,
} from './occupancy';

/** The records that the Planner and an enquiry are computed from. */
export interface PlannerSource {
  setting: LimitSetting;
  children: Child[];
  ownChildren: OwnChild[];
  schedule: Schedule;
}

/** A child who has a booking on the date, whether or not they will miss it. */
export interface PlannerEntry extends ScheduledDay {
  child: Child;
  extraBookings: ExtraBooking[];
}

export interface PlannerDay {
  date: LocalDate;
  term: Term | undefined;
  closure: Closure | undefined;
  bankHoliday: string | undefined;
  entries: PlannerEntry[];
  ownOccupants: Occupant[];
  /** The most minded children who are expected at one time. */
  headCount: number;
  peakUsages: LimitUsage[];
  clashes: LimitUsage[];
}

export function buildPlannerDay(
  { setting, children, ownChildren, schedule }: PlannerSource,
  date: LocalDate,
): PlannerDay {
  const term = schedule.terms.find((candidate) => isInRange(date, candidate));
  const entries = children
    .filter(({ dob }) => dob <= date)
    .map((child) => ({
      ...getScheduledDay(schedule, child, date),
      child,
      extraBookings: schedule.extraBookings.filter((booking) => booking.childId === child.id && booking.date === date),
    }))
    .filter(({ bookings }) => bookings.length > 0);
  const mindedOccupants = entries.filter(isExpected).map(({ child, bookings }) => ({ ...child, times: bookings }));
  const ownOccupants = mindedOccupants.length > 0 ? listOwnOccupants(ownChildren, date, term !== undefined) : [];
  const usages = listLimitUsages([...mindedOccupants, ...ownOccupants], setting, date);
  const peakUsages = listPeakUsages(usages);

  return {
    date,
    term,
    closure: schedule.closures.find((closure) => isInRange(date, closure)),
    bankHoliday: findBankHoliday(schedule.nation, date),
    entries,
    ownOccupants,
    headCount: peakUsages.find(({ limitKind }) => limitKind === 'capacity')?.occupants.length ?? 0,
    peakUsages,
    clashes: listClashes(usages),
  };
}

/** Returns "Closed" or "Bank holiday" if that is why nobody is expected. */
export function findClosedLabel({ closure, bankHoliday, headCount }: PlannerDay): string | undefined {
  if (bankHoliday !== undefined && headCount === 0) {
    return 'Bank holiday';
  }
  return closure && 'Closed';
}

/** Returns "Over capacity" or "Over ratio" if the day has a clash. */
export function findClashLabel({ clashes }: PlannerDay): string | undefined {
  if (clashes.length === 0) {
    return undefined;
  }
  return clashes.some(({ limitKind }) => limitKind === 'capacity') ? 'Over capacity' : 'Over ratio';
}

/** Returns the whole day in words, for screen readers. */
export function describePlannerDay(day: PlannerDay, capacity: number): string {
  const names = day.entries.filter(isExpected).map(({ child }) => child.firstName);
  const bookedText =
    names.length > 0 ? `${formatList(names)}, ${day.headCount} of ${capacity} at once` : 'nobody expected';
  return [formatDate(day.date, 'longWeekday'), findClosedLabel(day) ?? bookedText, findClashLabel(day), day.term?.name]
    .filter(Boolean)
    .join(', ');
}
