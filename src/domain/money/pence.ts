import type { Pence } from '@/types/api';

const DECIMAL_PATTERN = /^(\d{1,3}(?:,\d{3})+|\d*)(?:\.(\d{0,2}))?$/;
const SIGN_AND_CURRENCY_PATTERN = /^([-−+]?)£?([-−]?)(.*)$/;

/** Divides two integers, rounding half away from zero. denominator must be positive. */
export function divideRounded(numerator: number, denominator: number): number {
  const magnitude = Math.floor((2 * Math.abs(numerator) + denominator) / (2 * denominator));
  return numerator < 0 && magnitude > 0 ? -magnitude : magnitude;
}

/** Returns the amount of a line: quantityHundredths / 100 × unitPence, rounded half away from zero. */
export function multiplyPence(quantityHundredths: number, unitPence: Pence): Pence {
  return divideRounded(quantityHundredths * unitPence, 100);
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/** Parses an unsigned decimal such as "5.25" or "1,008.2" without floating point. Returns null if text is not one. */
export function parseHundredths(text: string): number | null {
  const match = DECIMAL_PATTERN.exec(text.trim());
  if (!match || !/\d/.test(text)) {
    return null;
  }
  const [, whole = '', fraction = ''] = match;
  return Number(whole.replaceAll(',', '')) * 100 + Number(fraction.padEnd(2, '0'));
}

/** Parses "8.20", "£8.2", "1,008.20" or "-£5". Returns null if text is not an amount. */
export function parsePence(text: string): Pence | null {
  const [, outerSign = '', innerSign = '', digits = ''] = SIGN_AND_CURRENCY_PATTERN.exec(text.replace(/\s/g, '')) ?? [];
  const magnitude = parseHundredths(digits);
  if (magnitude === null || (outerSign && innerSign)) {
    return null;
  }
  const isNegative = /[-−]/.test(outerSign + innerSign);
  return isNegative && magnitude > 0 ? -magnitude : magnitude;
}

/** Returns "1234.50", as a money field or a CSV cell holds it. */
export function formatPenceAsDecimal(pence: Pence): string {
  return (pence / 100).toFixed(2);
}

/** Returns "£1,234.50" or "−£60.00". */
export function formatPence(pence: Pence): string {
  const digits = formatPenceAsDecimal(Math.abs(pence)).replace(/\B(?=(\d{3})+\.)/g, ',');
  return `${pence < 0 ? '−' : ''}£${digits}`;
}

/** Returns "5.25", "5.5" or "5". */
export function formatHundredths(hundredths: number): string {
  return String(hundredths / 100).replace('-', '−');
}
