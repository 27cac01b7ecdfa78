import { getScheduledDay, isExpected, type Schedule, type ScheduledChild } from '@/domain/schedule/scheduledDay';
import { formatDate, formatTimeRange } from '@/domain/time/formatDate';
import { addDays, listDates, type DateRange } from '@/domain/time/localDate';
import type { LocalDate, ParentAttendance, ParentContract } from '@/types/api';
import { findCurrentBooking, formatVisitTimes, isOpenOn } from './attendanceStatus';

const LOOKAHEAD_DAY_COUNT = 28;

/** Returns the dates that formatDaySummary reads from its schedule. */
export function getDaySummaryRange(today: LocalDate): DateRange {
  return { start: today, end: addDays(today, LOOKAHEAD_DAY_COUNT) };
}

function formatNextBooking(schedule: Schedule<ParentContract>, child: ScheduledChild, today: LocalDate): string {
  const tomorrow = addDays(today, 1);
  for (const date of listDates({ ...getDaySummaryRange(today), start: tomorrow })) {
    const day = getScheduledDay(schedule, child, date);
    if (isExpected(day)) {
      return `Next in ${date === tomorrow ? 'tomorrow' : formatDate(date)} at ${day.bookings[0]?.start}`;
    }
  }
  return 'No days booked soon';
}

/** Returns the line under a child's name on Parent home. visits are the child's records of today, earliest first. */
export function formatDaySummary(
  visits: readonly ParentAttendance[],
  child: ScheduledChild,
  schedule: Schedule<ParentContract>,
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
  const day = getScheduledDay(schedule, child, today);
  return isExpected(day)
    ? `Booked ${day.bookings.map(formatTimeRange).join(', ')}`
    : formatNextBooking(schedule, child, today);
}
