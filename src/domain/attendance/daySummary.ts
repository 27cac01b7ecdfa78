import { listBookedTimes } from '@/domain/child/bookings';
import { formatDate, formatTimeRange } from '@/domain/time/formatDate';
import { addDays, listDates } from '@/domain/time/localDate';
import type { Booking, LocalDate, ParentAttendance } from '@/types/api';
import { findCurrentBooking, formatVisitTimes, isOpenOn } from './attendanceStatus';

const DAYS_PER_WEEK = 7;

function formatNextBooking(bookings: readonly Booking[], today: LocalDate): string {
  const tomorrow = addDays(today, 1);
  for (const date of listDates({ start: tomorrow, end: addDays(today, DAYS_PER_WEEK) })) {
    const [booking] = listBookedTimes(bookings, date);
    if (booking) {
      return `Next in ${date === tomorrow ? 'tomorrow' : formatDate(date)} at ${booking.start}`;
    }
  }
  return 'No regular days';
}

/** Returns the line under a child's name on Parent home. visits are the child's records of today, earliest first. */
export function formatDaySummary(
  visits: readonly ParentAttendance[],
  bookings: readonly Booking[],
  today: LocalDate,
): string {
  const openVisit = visits.find((visit) => isOpenOn(visit, today));
  if (openVisit) {
    const booking = findCurrentBooking(openVisit);
    return booking ? `Pick-up at ${booking.end}` : 'Here now';
  }
  if (visits.length > 0) {
    return `Here ${visits.map(formatVisitTimes).join(', ')}`;
  }
  const bookedTimes = listBookedTimes(bookings, today);
  return bookedTimes.length > 0
    ? `Booked ${bookedTimes.map(formatTimeRange).join(', ')}`
    : formatNextBooking(bookings, today);
}
