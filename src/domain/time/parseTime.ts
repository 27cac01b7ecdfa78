import type { LocalTime } from '@/types/api';

const TIME_PATTERN = /^(\d{1,2})(?:[:. ]?([0-5]\d))?\s*(am|pm)?$/i;

/** Parses "8", "8.30", "0830", "08:30" or "5:30pm". Returns null if text is not a time. */
export function parseTime(text: string): LocalTime | null {
  const match = TIME_PATTERN.exec(text.trim());
  if (!match) {
    return null;
  }
  const [, hourText, minuteText = '00', period] = match;
  let hour = Number(hourText);
  if (hour > (period ? 12 : 23)) {
    return null;
  }
  if (period) {
    hour = (hour % 12) + (period.toLowerCase() === 'pm' ? 12 : 0);
  }
  return `${String(hour).padStart(2, '0')}:${minuteText}`;
}
