import type { VisitTimes } from '@/domain/attendance/attendanceStatus';
import type { RegisterEntry } from '@/domain/attendance/register';
import { toLocalDate, toLocalTime, toMinuteOfDay, toTimestamp } from '@/domain/time/londonTime';
import type { TimeRange, Timestamp } from '@/types/api';

const ARRIVAL_GRACE_MINUTES = 30;

/** Returns the booking that began at least ARRIVAL_GRACE_MINUTES before now, has not ended, and has no visit. */
export function findUnattendedBooking(
  bookings: readonly TimeRange[],
  visits: readonly VisitTimes[],
  now: Timestamp,
): TimeRange | undefined {
  const time = toLocalTime(now);
  return bookings.find(
    ({ start, end }) =>
      toMinuteOfDay(time) >= toMinuteOfDay(start) + ARRIVAL_GRACE_MINUTES &&
      time < end &&
      !visits.some(({ checkOut }) => checkOut === null || checkOut > toTimestamp(toLocalDate(now), start)),
  );
}

/** Returns the children who are late without a missed day that explains it, each with the booking. */
export function listLateArrivals(
  entries: readonly RegisterEntry[],
  now: Timestamp,
): { entry: RegisterEntry; booking: TimeRange }[] {
  return entries.flatMap((entry) => {
    const booking = entry.missedKind === null && findUnattendedBooking(entry.bookings, entry.records, now);
    return booking ? [{ entry, booking }] : [];
  });
}
