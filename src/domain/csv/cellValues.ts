import { parsePence } from '@/domain/money/pence';
import { parseTypedDate } from '@/domain/time/parseTypedDate';
import type { LocalDate, Pence } from '@/types/api';

const MAX_QUOTED_LENGTH = 40;
const DAY_AND_MONTH_PATTERN = /^(\d{1,2})[./-](\d{1,2})[./-]/;
const TIME_SUFFIX_PATTERN = /[T\s,]+\d{1,2}:\d{2}.*$/i;
/** Nationwide and Santander write £ as a single byte, which decodes to U+FFFD. */
const CURRENCY_PATTERN = /gbp|[£\uFFFD]/gi;
const DEBIT_PATTERN = /^\((.+)\)$|^(.+?)(?:dr|-)$/i;
const DECIMAL_COMMA_PATTERN = /^[^,.]*(?:\.\d{3})*,\d{1,2}$/;
const NO_VALUE_PATTERN = /^(?:[-–—]*|n\/?a|none|nil|null)$/i;

/** Parses a date, day first, and ignores a time after it. Returns null if text is not a date. */
export function parseCsvDate(text: string): LocalDate | null {
  return parseTypedDate(text.replace(TIME_SUFFIX_PATTERN, ''));
}

function parseMonthFirstDate(text: string): LocalDate | null {
  return DAY_AND_MONTH_PATTERN.test(text) ? parseCsvDate(text.replace(DAY_AND_MONTH_PATTERN, '$2/$1/')) : null;
}

/** Returns true for "2/14/2023", which is a date only with the month first. */
export function isMonthFirstDate(text: string): boolean {
  return parseCsvDate(text) === null && parseMonthFirstDate(text) !== null;
}

/** Returns true for "3/9/2024", which is a different date with the month first. */
export function isReversibleDate(text: string): boolean {
  const dates = [parseCsvDate(text), parseMonthFirstDate(text)];
  return !dates.includes(null) && dates[0] !== dates[1];
}

/** Parses "£1,234.50", "1234,50", "12.00 CR" or, as negative, "(12.00)" and "12.00 DR". Returns null otherwise. */
export function parseCsvPence(text: string): Pence | null {
  const compactText = text.replace(CURRENCY_PATTERN, '').replace(/\s/g, '').replace(/cr$/i, '').replace('–', '-');
  const signedText = compactText.replace(DEBIT_PATTERN, '-$1$2');
  return parsePence(
    DECIMAL_COMMA_PATTERN.test(signedText) ? signedText.replaceAll('.', '').replace(',', '.') : signedText,
  );
}

/** Returns true for a blank cell and for what people type in place of one, such as "-" or "N/A". */
export function isBlankCell(text: string): boolean {
  return NO_VALUE_PATTERN.test(text);
}

/** Returns text in quotation marks, shortened for a message. */
export function quoteCell(text: string): string {
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}
