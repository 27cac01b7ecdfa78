import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { MISSED_DAY_LABELS } from '@/domain/planner/missedDays';
import type { MissedDayKind } from '@/domain/schedule/scheduledDay';
import { toLocalTime, toTimestamp } from '@/domain/time/londonTime';
import type { Attendance, LocalDate, TimeRange, Timestamp } from '@/types/api';

/** The fields that both roles receive. */
export type VisitTimes = Pick<Attendance, 'date' | 'checkIn' | 'checkOut'>;

export type AttendanceStatus =
  { kind: 'in' | 'out'; since: Timestamp } | { kind: 'expected' | 'notBooked' | MissedDayKind };

export function isOpenOn(record: VisitTimes, date: LocalDate): boolean {
  return record.checkOut === null && record.date === date;
}

export function isMissingCheckOut(record: VisitTimes, today: LocalDate): boolean {
  return record.checkOut === null && record.date < today;
}

/** Returns one child's status on date. Records of other dates are ignored. */
export function getAttendanceStatus(
  records: readonly VisitTimes[],
  bookings: readonly TimeRange[],
  date: LocalDate,
  missedKind: MissedDayKind | null = null,
): AttendanceStatus {
  const openRecord = records.find((record) => isOpenOn(record, date));
  if (openRecord) {
    return { kind: 'in', since: openRecord.checkIn };
  }
  const lastCheckOut = records
    .flatMap((record) => (record.date === date && record.checkOut !== null ? [record.checkOut] : []))
    .sort()
    .pop();
  if (lastCheckOut) {
    return { kind: 'out', since: lastCheckOut };
  }
  return { kind: bookings.length > 0 ? (missedKind ?? 'expected') : 'notBooked' };
}

/** Returns "In 07:58", "Out 13:02", "Expected", "Not booked" or why the day is missed. */
export function formatAttendanceStatus(status: AttendanceStatus): string {
  switch (status.kind) {
    case 'in':
      return `In ${toLocalTime(status.since)}`;
    case 'out':
      return `Out ${toLocalTime(status.since)}`;
    case 'expected':
      return 'Expected';
    case 'notBooked':
      return 'Not booked';
    default:
      return MISSED_DAY_LABELS[status.kind];
  }
}

/** Returns the first of the record's bookings that ends after its check-in. */
export function findCurrentBooking(record: Pick<Attendance, 'date' | 'checkIn' | 'bookings'>): TimeRange | undefined {
  return record.bookings.find(({ end }) => record.checkIn < toTimestamp(record.date, end));
}

/** Returns "08:06–13:20", or "From 08:06" for an open record. */
export function formatVisitTimes({ checkIn, checkOut }: Pick<Attendance, 'checkIn' | 'checkOut'>): string {
  return checkOut === null ? `From ${toLocalTime(checkIn)}` : `${toLocalTime(checkIn)}–${toLocalTime(checkOut)}`;
}

/** Returns the exact minutes attended, or 0 for an open record. */
export function getVisitMinutes({ checkIn, checkOut }: Pick<Attendance, 'checkIn' | 'checkOut'>): number {
  return checkOut === null ? 0 : differenceInMinutes(checkOut, checkIn);
}
