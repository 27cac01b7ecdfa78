import { formatTimeRange } from '@/domain/time/formatDate';
import { getWeekday } from '@/domain/time/localDate';
import type { Booking, BookingWeeks, LocalDate, TimeRange, Weekday } from '@/types/api';

const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
const MIN_DAYS_IN_SPAN = 3;

export const WEEKDAYS: readonly Weekday[] = [1, 2, 3, 4, 5, 6, 7];

export function getWeekdayName(weekday: Weekday): string {
  return WEEKDAY_NAMES[weekday - 1] ?? '';
}

export function getShortWeekdayName(weekday: Weekday): string {
  return getWeekdayName(weekday).slice(0, 3);
}

export function sortBookings<Item extends Booking>(bookings: readonly Item[]): Item[] {
  return [...bookings].sort(
    (first, second) => first.weekday - second.weekday || first.start.localeCompare(second.start),
  );
}

/** Returns the times booked on weekday, earliest first. */
function listWeekdayTimes(bookings: readonly Booking[], weekday: Weekday): TimeRange[] {
  return sortBookings(bookings)
    .filter((booking) => booking.weekday === weekday)
    .map(({ start, end }) => ({ start, end }));
}

/** Returns the times that the weekly pattern books on date, earliest first. */
export function listBookedTimes(bookings: readonly Booking[], date: LocalDate): TimeRange[] {
  return listWeekdayTimes(bookings, getWeekday(date));
}

export function listBookedWeekdays(bookings: readonly Pick<Booking, 'weekday'>[]): Weekday[] {
  return WEEKDAYS.filter((weekday) => bookings.some((booking) => booking.weekday === weekday));
}

/** Returns "Mon–Thu", "Tue, Fri" or "No regular days". */
export function formatBookedDays(bookings: readonly Pick<Booking, 'weekday'>[]): string {
  const weekdays = listBookedWeekdays(bookings);
  if (weekdays.length === 0) {
    return 'No regular days';
  }
  const first = Math.min(...weekdays);
  const last = Math.max(...weekdays);
  const isSpan = weekdays.length >= MIN_DAYS_IN_SPAN && last - first + 1 === weekdays.length;
  return isSpan
    ? `${getShortWeekdayName(first)}–${getShortWeekdayName(last)}`
    : weekdays.map(getShortWeekdayName).join(', ');
}

const WEEKS_SUFFIXES: Record<BookingWeeks, string> = { all: '', term: ' in term time', holiday: ' in holidays' };

/** Returns "08:00–13:00, 15:15–18:00 in term time" for a child's or a contract's bookings. */
export function formatWeekdayBookings(
  bookings: readonly (Booking & { weeks?: BookingWeeks })[],
  weekday: Weekday,
): string {
  return sortBookings(bookings)
    .filter((booking) => booking.weekday === weekday)
    .map((booking) => formatTimeRange(booking) + WEEKS_SUFFIXES[booking.weeks ?? 'all'])
    .join(', ');
}

const DEFAULT_TIMES: TimeRange = { start: '08:00', end: '17:00' };

function listTimesAsEntered(bookings: readonly Booking[], weekday: Weekday | undefined): TimeRange[] {
  return bookings.filter((booking) => booking.weekday === weekday).map(({ start, end }) => ({ start, end }));
}

/** Returns bookings on exactly weekdays. A weekday that had none takes the times of the first booked one. */
export function setBookedWeekdays(bookings: readonly Booking[], weekdays: readonly Weekday[]): Booking[] {
  const templateTimes = bookings.length > 0 ? listTimesAsEntered(bookings, bookings[0]?.weekday) : [DEFAULT_TIMES];
  return WEEKDAYS.filter((weekday) => weekdays.includes(weekday)).flatMap((weekday) => {
    const times = listTimesAsEntered(bookings, weekday);
    return (times.length > 0 ? times : templateTimes).map((range) => ({ weekday, ...range }));
  });
}

/** Gives every booked weekday the times of sourceWeekday. */
export function copyWeekdayTimes(bookings: readonly Booking[], sourceWeekday: Weekday): Booking[] {
  const sourceBookings = bookings.filter(({ weekday }) => weekday === sourceWeekday);
  return setBookedWeekdays(sourceBookings, listBookedWeekdays(bookings));
}
