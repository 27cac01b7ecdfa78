import { isExists } from 'date-fns';

import { fromCalendarDate } from '@/domain/time/localDate';
import type { LocalDate } from '@/types/api';

const MONTH_ABBREVIATIONS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const DATE_PATTERNS = [
  /^(\d{1,2})(?:st|nd|rd|th)?[ ,./-]+(\d{1,2}|[a-z]{3,9})[ ,./-]+(\d{4}|\d{2})$/,
  /^(\d{2})(\d{2})(\d{4}|\d{2})$/,
];
const ISO_DATE_PATTERN = /^(\d{4})-(\d{2})-(\d{2})$/;

/**
 * Parses "3 Sep 2024", "3/9/24", "03092024" or "2024-09-03". A two-digit year is in the 2000s. Returns null if text is
 * not a date.
 */
export function parseTypedDate(text: string): LocalDate | null {
  const dayFirstText = text.trim().toLowerCase().replace(ISO_DATE_PATTERN, '$3/$2/$1');
  const match = DATE_PATTERNS.map((pattern) => pattern.exec(dayFirstText)).find(Boolean);
  if (!match) {
    return null;
  }
  const [, dayText = '', monthText = '', yearText = ''] = match;
  const day = Number(dayText);
  const monthIndex = /\d/.test(monthText) ? Number(monthText) - 1 : MONTH_ABBREVIATIONS.indexOf(monthText.slice(0, 3));
  const year = Number(yearText.padStart(4, '20'));
  return isExists(year, monthIndex, day) ? fromCalendarDate(new Date(year, monthIndex, day)) : null;
}
