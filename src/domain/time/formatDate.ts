import { format } from 'date-fns/format';
import type { LocalDate, TimeRange } from '@/types/api';
import { addDays, isSameYear, toCalendarDate, type DateRange } from './localDate';
import { MINUTES_PER_HOUR } from './londonTime';

const DATE_PATTERNS = {
  dayMonth: 'd MMM', // 12 Jan
  weekday: 'EEE d MMM', // Tue 12 Jan
  weekdayLongMonth: 'EEE d MMMM', // Tue 12 January
  longWeekday: 'EEEE d MMMM', // Tuesday 12 January
  year: 'd MMM yyyy', // 12 Jan 2027
  longYear: 'd MMMM yyyy', // 12 January 2027
  month: 'MMMM', // January
  shortMonth: 'MMM', // Jan
  monthYear: 'MMMM yyyy', // January 2027
};

export function formatDate(date: LocalDate, style: keyof typeof DATE_PATTERNS = 'weekday'): string {
  return format(toCalendarDate(date), DATE_PATTERNS[style]);
}

/** Returns "Today", "Yesterday", "Tue 12 Jan" or, in another year, "12 Jan 2026". */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  if (date === today) {
    return 'Today';
  }
  if (date === addDays(today, -1)) {
    return 'Yesterday';
  }
  return formatDate(date, isSameYear(date, today) ? 'weekday' : 'year');
}

/** Returns "4–10 Jan 2027", "25 Jan – 7 Feb 2027" or "28 Dec 2026 – 3 Jan 2027". */
export function formatDateRange({ start, end }: DateRange): string {
  const endText = formatDate(end, 'year');
  if (start === end) {
    return endText;
  }
  if (start.slice(0, 7) === end.slice(0, 7)) {
    return `${Number(start.slice(8))}–${endText}`;
  }
  return `${formatDate(start, isSameYear(start, end) ? 'dayMonth' : 'year')} – ${endText}`;
}

export function formatTimeRange({ start, end }: TimeRange): string {
  return `${start}–${end}`;
}

/** Returns "1h 10m", "2h" or "45m". */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) {
    return `${minutes}m`;
  }
  return minutes === 0 ? `${hours}h` : `${hours}h ${minutes}m`;
}
