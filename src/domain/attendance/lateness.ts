import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { toTimestamp } from '@/domain/time/londonTime';
import type { Attendance } from '@/types/api';

export const LATE_GRACE_MINUTES = 10;

type Visit = Pick<Attendance, 'date' | 'checkIn' | 'checkOut' | 'bookings'>;

/** Returns the minutes from the latest end among the bookings that visit overlaps to its checkOut, or 0 if none. */
export function getMinutesLate({ date, checkIn, checkOut, bookings }: Visit): number {
  if (checkOut === null) {
    return 0;
  }
  const minutesAfterEachEnd = bookings
    .filter(({ start, end }) => checkIn < toTimestamp(date, end) && checkOut > toTimestamp(date, start))
    .map(({ end }) => differenceInMinutes(checkOut, toTimestamp(date, end)));
  return minutesAfterEachEnd.length === 0 ? 0 : Math.max(0, Math.min(...minutesAfterEachEnd));
}

export function isLatePickUp(visit: Visit): boolean {
  return getMinutesLate(visit) > LATE_GRACE_MINUTES;
}
