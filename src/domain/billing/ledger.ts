import { groupBy } from '@/domain/groupBy';
import { addDays, addMonths, isInRange, type DateRange } from '@/domain/time/localDate';
import type { Contract, Invoice, InvoiceDay, LocalDate } from '@/types/api';
import { type Charge } from './charges';

/** How far back an invoice looks for changed prices, so that its cost does not grow with the history. */
export const ADJUSTMENT_MONTH_COUNT = 6;
const CONTRACT_YEAR_MONTH_COUNT = 12;

/** A sent or paid invoice that has entries. */
export type IssuedInvoice = Pick<Invoice, 'periodStart' | 'periodEnd' | 'entries' | 'calendar'>;

/** What a child's issued invoices have billed under contracts. */
export interface Ledger {
  chargesByDate: ReadonlyMap<LocalDate, Charge[]>;
  /** Each date as the invoice of its period showed it. */
  calendarByDate: ReadonlyMap<LocalDate, InvoiceDay>;
  periods: DateRange[];
}

export function buildLedger(invoices: readonly IssuedInvoice[]): Ledger {
  return {
    chargesByDate: groupBy(
      invoices.flatMap(({ entries = [] }) => entries),
      (entry) => entry.date,
    ),
    calendarByDate: new Map(invoices.flatMap(({ calendar = [] }) => calendar.map((day) => [day.date, day]))),
    periods: invoices.map(({ periodStart, periodEnd }) => ({ start: periodStart, end: periodEnd })),
  };
}

export function isInvoiced(ledger: Ledger, date: LocalDate): boolean {
  return ledger.chargesByDate.has(date) || ledger.periods.some((period) => isInRange(date, period));
}

/**
 * Returns the dates that an invoice for period prices again. It counts back from latestInvoice if that is older, so
 * that a credit is never dropped, and covers a whole contract year if equal payments may need settling.
 */
export function getLedgerRange(
  period: DateRange,
  contracts: readonly Contract[],
  latestInvoice: IssuedInvoice | null,
): DateRange {
  const hasEqualPayments =
    contracts.some((contract) => contract.equalPaymentsAnnualPence !== null) ||
    latestInvoice?.entries?.some(({ category }) => category === 'equalPayments');
  const anchorDate = latestInvoice && latestInvoice.periodEnd < period.start ? latestInvoice.periodEnd : period.start;
  const monthCount = hasEqualPayments ? CONTRACT_YEAR_MONTH_COUNT : ADJUSTMENT_MONTH_COUNT;
  return { start: addMonths(anchorDate, -monthCount), end: period.end };
}

/** Returns the first date that the invoice after latestInvoice prices again. */
export function getAdjustmentLimit(contracts: readonly Contract[], latestInvoice: IssuedInvoice): LocalDate {
  const nextDate = addDays(latestInvoice.periodEnd, 1);
  return getLedgerRange({ start: nextDate, end: nextDate }, contracts, latestInvoice).start;
}
