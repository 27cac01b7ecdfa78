import { formatPence } from '@/domain/money/pence';
import { addYears, type DateRange } from '@/domain/time/localDate';
import { dateSchema } from '@/domain/validation/fieldSchemas';
import type { Invoice } from '@/types/api';
import { SCHEMA_LIMITS } from '@/types/schemaLimits';

const MAX_PERIOD_YEAR_COUNT = 6;

type PeriodErrors = Partial<Record<keyof DateRange, string>>;

/** Checks a period as typed. Returns null if it is valid. */
export function getPeriodErrors({ start, end }: DateRange): PeriodErrors | null {
  const [startError, endError] = [start, end].map((date) => dateSchema.safeParse(date).error?.issues[0]?.message);
  if (startError || endError) {
    return { start: startError, end: endError };
  }
  if (end > addYears(start, MAX_PERIOD_YEAR_COUNT)) {
    return { end: `Choose a period of up to ${MAX_PERIOD_YEAR_COUNT} years.` };
  }
  return end < start ? { end: 'Choose a date on or after the start.' } : null;
}

/** Returns the reason that a draft cannot be saved, or null. */
export function getDraftError({
  lines,
  totalPence,
  entries = [],
  calendar = [],
}: Pick<Invoice, 'lines' | 'totalPence' | 'entries' | 'calendar'>): string | null {
  const { maxItems } = SCHEMA_LIMITS.Invoice.lines;
  if (lines.length > maxItems) {
    return `An invoice can have up to ${maxItems} lines. Choose a shorter period.`;
  }
  if (
    entries.length > SCHEMA_LIMITS.Invoice.entries.maxItems ||
    calendar.length > SCHEMA_LIMITS.Invoice.calendar.maxItems
  ) {
    return 'That’s too many booked days for one invoice. Choose a shorter period.';
  }
  if (totalPence < 0) {
    return `The total can’t be less than £0.00. Reduce the deductions by ${formatPence(-totalPence)}.`;
  }
  if (totalPence > SCHEMA_LIMITS.Pence.maximum) {
    return `The total can’t be more than ${formatPence(SCHEMA_LIMITS.Pence.maximum)}.`;
  }
  return null;
}
