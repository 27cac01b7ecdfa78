import { listBookedTimes } from '@/domain/child/bookings';
import { isInRange } from '@/domain/time/localDate';
import type {
  Absence,
  Booking,
  BookingWeeks,
  ChargePercent,
  Child,
  Closure,
  Contract,
  ExtraBooking,
  Id,
  LocalDate,
  Nation,
  ParentContract,
  Term,
  TimeRange,
} from '@/types/api';
import { findBankHoliday } from './bankHolidays';

export type MissedDayKind = keyof ChargePercent;

/** The records that decide who is booked on the dates of some range. A parent's holds ParentContract. */
export interface Schedule<ContractType extends ParentContract = Contract> {
  nation: Nation;
  /** Includes those that ended before the range. */
  contracts: ContractType[];
  terms: Term[];
  closures: Closure[];
  absences: Absence[];
  extraBookings: ExtraBooking[];
}

export type ScheduledChild = Pick<Child, 'id' | 'bookings'>;

/** One child on one date. */
export interface ScheduledDay<ContractType extends ParentContract = Contract> {
  date: LocalDate;
  /** The contract that covers date, with its rate. */
  contract: ContractType | undefined;
  /** Earliest first and without overlaps. A missed day keeps its bookings. */
  bookings: TimeRange[];
  /** Why the child is not expected, whether or not there are bookings. */
  missedKind: MissedDayKind | null;
  absence: Absence | undefined;
  isTermTime: boolean;
}

function coversDate({ startsOn, endsOn }: Pick<Contract, 'startsOn' | 'endsOn'>, date: LocalDate): boolean {
  return startsOn <= date && (endsOn === null || date <= endsOn);
}

export function findContract<ContractType extends ParentContract>(
  contracts: readonly ContractType[],
  childId: Id,
  date: LocalDate,
): ContractType | undefined {
  return contracts.find((contract) => contract.childId === childId && coversDate(contract, date));
}

/** Returns the child's last contract that starts on or before date. */
export function findLatestContract(
  contracts: readonly ParentContract[],
  childId: Id,
  date: LocalDate,
): ParentContract | undefined {
  return contracts
    .filter((contract) => contract.childId === childId && contract.startsOn <= date)
    .sort((first, second) => (first.startsOn < second.startsOn ? -1 : 1))
    .pop();
}

/** Returns the weekly pattern in force on date. After a contract has ended there is none, unless it has keepsAttending. */
export function listWeeklyBookings(
  contracts: readonly ParentContract[],
  child: ScheduledChild,
  date: LocalDate,
): (Booking & { weeks?: BookingWeeks })[] {
  const latestContract = findLatestContract(contracts, child.id, date);
  if (latestContract && coversDate(latestContract, date)) {
    return latestContract.bookings;
  }
  return !latestContract || latestContract.keepsAttending ? child.bookings : [];
}

function mergeTimeRanges(ranges: readonly TimeRange[]): TimeRange[] {
  const mergedRanges: TimeRange[] = [];
  for (const { start, end } of [...ranges].sort((first, second) => (first.start < second.start ? -1 : 1))) {
    const previous = mergedRanges[mergedRanges.length - 1];
    if (!previous || previous.end <= start) {
      mergedRanges.push({ start, end });
    } else if (previous.end < end) {
      previous.end = end;
    }
  }
  return mergedRanges;
}

/** Sickness takes precedence, so that the result never depends on the order of absences. */
function findAbsence(absences: readonly Absence[], childId: Id, date: LocalDate): Absence | undefined {
  const matches = absences.filter((absence) => absence.childId === childId && isInRange(date, absence));
  return matches.find(({ kind }) => kind === 'childSick') ?? matches[0];
}

/**
 * Returns what is booked for child on date: the weekly pattern in force, with any extra bookings.
 * An extra booking opens a bank holiday for its own times only, and never opens a closure.
 */
export function getScheduledDay<ContractType extends ParentContract>(
  schedule: Schedule<ContractType>,
  child: ScheduledChild,
  date: LocalDate,
): ScheduledDay<ContractType> {
  const contract = findContract(schedule.contracts, child.id, date);
  const isTermTime = schedule.terms.some((term) => isInRange(date, term));
  const weeklyBookings = listWeeklyBookings(schedule.contracts, child, date).filter(
    ({ weeks }) => weeks !== (isTermTime ? 'holiday' : 'term'),
  );
  const regularTimes = listBookedTimes(weeklyBookings, date);
  const extraTimes = schedule.extraBookings.filter((booking) => booking.childId === child.id && booking.date === date);
  const absence = findAbsence(schedule.absences, child.id, date);
  const isBankHoliday = findBankHoliday(schedule.nation, date) !== undefined;
  const day = { date, contract, absence, isTermTime };

  if (isBankHoliday && extraTimes.length === 0) {
    return { ...day, bookings: regularTimes, missedKind: 'bankHoliday' };
  }
  const isClosed = schedule.closures.some((closure) => isInRange(date, closure));
  return {
    ...day,
    bookings: mergeTimeRanges(isBankHoliday ? extraTimes : [...regularTimes, ...extraTimes]),
    missedKind: isClosed ? 'settingClosed' : (absence?.kind ?? null),
  };
}

/** Returns true if the child is booked and nothing says that they will miss the day. */
export function isExpected({ bookings, missedKind }: ScheduledDay<ParentContract>): boolean {
  return bookings.length > 0 && missedKind === null;
}
