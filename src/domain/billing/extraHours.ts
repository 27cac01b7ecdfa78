import { LATE_GRACE_MINUTES } from '@/domain/attendance/lateness';
import { sumBy } from '@/domain/money/pence';
import { MILLISECONDS_PER_MINUTE } from '@/domain/time/londonTime';
import { roundUpToIncrement } from './attendanceLines';

/** In epoch milliseconds. */
export interface InstantRange {
  start: number;
  end: number;
}

function toEpochMinutes({ start, end }: InstantRange) {
  return { start: start / MILLISECONDS_PER_MINUTE, end: end / MILLISECONDS_PER_MINUTE };
}

/**
 * Returns the minutes of visit outside bookings, rounded up as a visit's are. Beside a booking, a stretch of at most
 * LATE_GRACE_MINUTES is free. bookings are earliest first and do not overlap.
 */
export function getExtraMinutes(visit: InstantRange, bookings: readonly InstantRange[]): number {
  const { start, end } = toEpochMinutes(visit);
  const overlapped = bookings.map(toEpochMinutes).filter((booking) => booking.start < end && start < booking.end);
  if (overlapped.length === 0) {
    return roundUpToIncrement(end - start);
  }
  const stretchStarts = [start, ...overlapped.map((booking) => booking.end)];
  const stretchMinutes = stretchStarts.map((stretchStart, index) => (overlapped[index]?.start ?? end) - stretchStart);
  return roundUpToIncrement(sumBy(stretchMinutes, (minutes) => (minutes > LATE_GRACE_MINUTES ? minutes : 0)));
}
