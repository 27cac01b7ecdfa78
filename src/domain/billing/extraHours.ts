import { LATE_GRACE_MINUTES } from '@/domain/attendance/lateness';
import { sumBy } from '@/domain/money/pence';
import type { Timestamp } from '@/types/api';
import { roundUpToIncrement } from './attendanceLines';

const MILLISECONDS_PER_MINUTE = 60_000;

export interface TimestampRange {
  start: Timestamp;
  end: Timestamp;
}

function toEpochMinutes({ start, end }: TimestampRange) {
  return { start: Date.parse(start) / MILLISECONDS_PER_MINUTE, end: Date.parse(end) / MILLISECONDS_PER_MINUTE };
}

/**
 * Returns the minutes of visit outside bookings, rounded up as a visit's are. Beside a booking, a stretch of at most
 * LATE_GRACE_MINUTES is free. bookings are earliest first and do not overlap.
 */
export function getExtraMinutes(visit: TimestampRange, bookings: readonly TimestampRange[]): number {
  const { start, end } = toEpochMinutes(visit);
  const overlapped = bookings.map(toEpochMinutes).filter((booking) => booking.start < end && start < booking.end);
  if (overlapped.length === 0) {
    return roundUpToIncrement(end - start);
  }
  const stretchStarts = [start, ...overlapped.map((booking) => booking.end)];
  const stretchMinutes = stretchStarts.map((stretchStart, index) => (overlapped[index]?.start ?? end) - stretchStart);
  return roundUpToIncrement(sumBy(stretchMinutes, (minutes) => (minutes > LATE_GRACE_MINUTES ? minutes : 0)));
}
