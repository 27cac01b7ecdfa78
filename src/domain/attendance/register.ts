import type { FamilyMember } from '@/domain/child/family';
import type { MissedDayKind } from '@/domain/schedule/scheduledDay';
import { getWeekday } from '@/domain/time/localDate';
import type { Absence, Attendance, Child, Guardian, LocalDate, LocalTime, TimeRange } from '@/types/api';
import { findCurrentBooking, type AttendanceStatus } from './attendanceStatus';

/** Sorts after every LocalTime. */
const END_OF_DAY = '24:00';

/** One child on one date. */
export interface RegisterEntry {
  child: Child;
  bookings: TimeRange[];
  missedKind: MissedDayKind | null;
  absence: Absence | undefined;
  records: Attendance[];
  status: AttendanceStatus;
  openRecord: Attendance | undefined;
  family: FamilyMember[];
  usualCollector: Guardian | undefined;
}

export type Collection = Pick<Attendance, 'date' | 'collectedBy'>;

export function countChildrenIn(entries: readonly RegisterEntry[]): number {
  return entries.filter((entry) => entry.openRecord).length;
}

/**
 * Splits entries into those that Today displays and the rest. With no booking on the date, it displays them all. The
 * order depends on bookings only, so that a card stays in position when its status changes.
 */
export function partitionRegister(entries: readonly RegisterEntry[]) {
  const hasBookings = entries.some((entry) => entry.bookings.length > 0);
  const isDisplayed = (entry: RegisterEntry) => !hasBookings || entry.bookings.length > 0 || entry.records.length > 0;
  const getStart = (entry: RegisterEntry) => entry.bookings[0]?.start ?? END_OF_DAY;
  return {
    hasBookings,
    displayedEntries: entries
      .filter(isDisplayed)
      .sort((first, second) => getStart(first).localeCompare(getStart(second))),
    otherEntries: entries.filter((entry) => !isDisplayed(entry)),
  };
}

interface PickUp {
  entry: RegisterEntry;
  time: LocalTime;
}

/** Returns the earliest booked end among the children who are in. */
export function findNextPickUp(entries: readonly RegisterEntry[]): PickUp | undefined {
  return entries
    .flatMap((entry) => {
      const booking = entry.openRecord && findCurrentBooking(entry.openRecord);
      return booking ? [{ entry, time: booking.end }] : [];
    })
    .sort((first, second) => first.time.localeCompare(second.time))[0];
}

/**
 * Returns the guardian who last collected on the weekday of date, else the one who last collected, else the first.
 * collections are newest first.
 */
export function findUsualCollector(
  guardians: readonly Guardian[],
  collections: readonly Collection[],
  date: LocalDate,
): Guardian | undefined {
  const byGuardians = collections.filter(({ collectedBy }) => guardians.some(({ name }) => name === collectedBy));
  const collection = byGuardians.find((candidate) => getWeekday(candidate.date) === getWeekday(date)) ?? byGuardians[0];
  return guardians.find(({ name }) => name === collection?.collectedBy) ?? guardians[0];
}
