import type { LocalDate, LocalTime, Timestamp } from '@/types/api';

export const MINUTES_PER_HOUR = 60;
export const MILLISECONDS_PER_MINUTE = 60_000;
export const MILLISECONDS_PER_HOUR = MINUTES_PER_HOUR * MILLISECONDS_PER_MINUTE;
const MARCH_INDEX = 2;
const OCTOBER_INDEX = 9;

export type Instant = Date | Timestamp;

/** Returns 01:00 UTC on the last Sunday of the month, in epoch milliseconds. */
function getClockChange(year: number, monthIndex: number): number {
  const lastDay = new Date(Date.UTC(year, monthIndex + 1, 0));
  return Date.UTC(year, monthIndex, lastDay.getUTCDate() - lastDay.getUTCDay(), 1);
}

/** Computed, because Hermes has no time zone database. */
function isSummerTime(epochMilliseconds: number): boolean {
  const year = new Date(epochMilliseconds).getUTCFullYear();
  return (
    epochMilliseconds >= getClockChange(year, MARCH_INDEX) && epochMilliseconds < getClockChange(year, OCTOBER_INDEX)
  );
}

function formatWallClock(instant: Instant): string {
  const epochMilliseconds = new Date(instant).getTime();
  const offset = isSummerTime(epochMilliseconds) ? MILLISECONDS_PER_HOUR : 0;
  return new Date(epochMilliseconds + offset).toISOString();
}

/** Returns the date in Europe/London at instant. */
export function toLocalDate(instant: Instant): LocalDate {
  return formatWallClock(instant).slice(0, 10);
}

/** Returns HH:mm in Europe/London at instant. */
export function toLocalTime(instant: Instant): LocalTime {
  return formatWallClock(instant).slice(11, 16);
}

/**
 * Returns the instant at which clocks in Europe/London show date and time. A time in the repeated autumn hour is its
 * first occurrence; a time in the skipped spring hour moves one hour later.
 */
export function toEpochMilliseconds(date: LocalDate, time: LocalTime): number {
  const winterMilliseconds = Date.parse(`${date}T${time}:00Z`);
  const summerMilliseconds = winterMilliseconds - MILLISECONDS_PER_HOUR;
  return isSummerTime(summerMilliseconds) ? summerMilliseconds : winterMilliseconds;
}

/** Returns toEpochMilliseconds as a Timestamp. */
export function toTimestamp(date: LocalDate, time: LocalTime): Timestamp {
  return new Date(toEpochMilliseconds(date, time)).toISOString();
}

export function truncateToMinute(instant: Instant): Timestamp {
  const minuteCount = Math.floor(new Date(instant).getTime() / MILLISECONDS_PER_MINUTE);
  return new Date(minuteCount * MILLISECONDS_PER_MINUTE).toISOString();
}

/** Returns the minutes from midnight to time. */
export function toMinuteOfDay(time: LocalTime): number {
  return Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3, 5));
}
