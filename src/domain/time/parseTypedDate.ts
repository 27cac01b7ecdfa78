import { isExists } from 'date-fns/isExists';

import type { LocalDate } from '@/types/api';
import { fromCalendarDate } from './localDate';

const MONTH_ABBREVIATIONS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const DATE_PATTERNS = [
  /^(\d{1,2})(?:st|nd|rd|th)?[ ,./-]+(\d{1,2}|[a-z]{3,9})[ ,./-]+(\d{4}|\d{2})$/,
  /^(\d{2})(\d{2})(\d{4}|\d{2})$/,
];
const WEEKDAY_PATTERN = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*[ ,]+/;
const YEAR_FIRST_PATTERN = /^(\d{4})[./-](\d{1,2})[./-](\d{1,2})$/;
const MONTH_NAME_FIRST_PATTERN = /^([a-z]{3,9})[ .]+(\d{1,2})(?:st|nd|rd|th)?[ ,]+(\d{4})$/;

/**
 * Parses "Tue 3 Sep 2024", "3/9/24", "03092024", "2024-09-03" or "Sep 3, 2024". A numeric month never precedes the day
 * unless the year is first, and a two-digit year is in the 2000s. Returns null if text is not a date.
 */
export function parseTypedDate(text: string): LocalDate | null {
  const dayFirstText = text
    .trim()
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(WEEKDAY_PATTERN, '')
    .replace(YEAR_FIRST_PATTERN, '$3/$2/$1')
    .replace(MONTH_NAME_FIRST_PATTERN, '$2 $1 $3');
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
