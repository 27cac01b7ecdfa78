import { getWeekdayName, WEEKDAYS } from '@/domain/child/bookings';
import { parseTime } from '@/domain/time/parseTime';
import type { LocalTime, TimeRange, Weekday } from '@/types/api';

const LIST_SEPARATOR_PATTERN = /\s*(?:[,;/&+]|\band\b)\s*/i;
const RANGE_SEPARATOR_PATTERN = /\s*(?:[-–—]|\bto\b|\buntil\b|\btill?\b)\s*/gi;
/** A one-digit hour without "am" or "pm", which can mean either. */
const TWELVE_HOUR_PATTERN = /^\d(?:[:.]\d{2})?$/;
const EARLIEST_MORNING_TIME = '06:00';

/** Parses any unambiguous abbreviation, such as "M", "Tu", "Weds" or "Fridays". */
function parseWeekday(text: string): Weekday | null {
  const prefix = text.replace(/(...)s$/, '$1');
  const [weekday, otherWeekday] = WEEKDAYS.filter((day) => getWeekdayName(day).toLowerCase().startsWith(prefix));
  return otherWeekday === undefined ? (weekday ?? null) : null;
}

function parseWeekdaySpan(text: string): Weekday[] | null {
  const weekdays = text.split('-').map(parseWeekday);
  const [first, last] = weekdays;
  if (weekdays.length === 2 && first && last) {
    return first < last ? WEEKDAYS.filter((weekday) => first <= weekday && weekday <= last) : null;
  }
  return weekdays.every((weekday) => weekday !== null) ? weekdays : null;
}

/** Parses "Mon, Wed", "Tues & Thurs", "Monday to Friday" or "weekdays". Returns null if any part is not a day. */
export function parseWeekdays(text: string): Weekday[] | null {
  const spans = text
    .toLowerCase()
    .replace('weekdays', 'mon-fri')
    .replace(RANGE_SEPARATOR_PATTERN, '-')
    .split(LIST_SEPARATOR_PATTERN)
    .flatMap((part) => part.split(/[\s.]+/))
    .filter(Boolean)
    .map(parseWeekdaySpan);
  return spans.includes(null) ? null : WEEKDAYS.filter((weekday) => spans.some((span) => span?.includes(weekday)));
}

/** Reads a time such as "5.30" as the afternoon if, in the morning, it would precede earliestTime. */
function parseDaytime(text: string, earliestTime: LocalTime): LocalTime | null {
  const timeText = text.replace(/(:\d{2}):00/, '$1');
  const time = parseTime(timeText);
  return time !== null && time < earliestTime && TWELVE_HOUR_PATTERN.test(timeText) ? parseTime(`${timeText}pm`) : time;
}

function parseTimeRange(text: string): TimeRange | null {
  const [startText = '', endText = '', extraText] = text.split(RANGE_SEPARATOR_PATTERN);
  const start = parseDaytime(startText, EARLIEST_MORNING_TIME);
  const end = start && parseDaytime(endText, start);
  return start && end && extraText === undefined ? { start, end } : null;
}

/** Parses "08:00-17:30", "8am to 5.30pm" or "7.30-9, 3-6". Returns null if any part is not a range. */
export function parseTimeRanges(text: string): TimeRange[] | null {
  const ranges = text.split(LIST_SEPARATOR_PATTERN).map(parseTimeRange);
  return ranges.every((range) => range !== null) ? ranges : null;
}
