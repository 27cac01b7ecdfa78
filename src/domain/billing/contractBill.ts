import type { DateRange } from '@/domain/time/localDate';
import type { InvoiceDay, LocalDate } from '@/types/api';
import { buildBroughtForwardLines } from './balanceLines';
import { buildCareLines } from './careLines';
import type { ChargedLine } from './charges';
import { buildEqualPaymentLines } from './equalPayments';
import { buildLedger, isInvoiced, type IssuedInvoice, type Ledger } from './ledger';
import { priceDays, type PricedDay, type PricingSource } from './priceDays';

/** A child's dates under contracts, as they are priced now and as they were billed. */
export interface ContractAccount {
  /** The dates of getLedgerRange, in order. */
  days: readonly PricedDay[];
  ledger: Ledger;
  /** True if no contract continues after the period. */
  isLeaver: boolean;
}

interface ContractBill {
  chargedLines: ChargedLine[];
  /** The booked dates that are billed for the first time. */
  calendar: InvoiceDay[];
  /** Dates before the period that cost something and are on no invoice. */
  earlierDates: LocalDate[];
}

function toInvoiceDay({ date, fundedHundredths, paidHundredths, missedKind }: PricedDay): InvoiceDay {
  return { date, fundedHundredths, paidHundredths, missedKind };
}

/** Bills the dates of period that no invoice has, and adjusts each invoiced date whose price has changed. */
export function buildContractBill(
  { days, ledger }: ContractAccount,
  period: DateRange,
  waivedDates: readonly LocalDate[],
): ContractBill {
  const isSkipped = ({ date }: PricedDay) => date < period.start && !isInvoiced(ledger, date);
  const billedDays = days.filter((day) => !isSkipped(day));
  return {
    chargedLines: [
      ...buildCareLines(billedDays, ledger, waivedDates),
      ...buildEqualPaymentLines(billedDays, ledger, period.end),
      ...buildBroughtForwardLines(
        ledger,
        billedDays.map(({ date }) => date),
      ),
    ],
    calendar: billedDays.filter((day) => day.isBooked && !isInvoiced(ledger, day.date)).map(toInvoiceDay),
    earlierDates: days.filter((day) => day.charges.length > 0 && isSkipped(day)).map(({ date }) => date),
  };
}

/** Prices range for an invoice that ends with it. source.schedule must hold all of the child's contracts. */
export function buildContractAccount(
  source: PricingSource,
  invoices: readonly IssuedInvoice[],
  range: DateRange,
): ContractAccount {
  const contracts = source.schedule.contracts.filter(({ childId }) => childId === source.childId);
  return {
    days: priceDays(source, range),
    ledger: buildLedger(invoices),
    isLeaver: contracts.every(({ endsOn }) => endsOn !== null && endsOn <= range.end),
  };
}
