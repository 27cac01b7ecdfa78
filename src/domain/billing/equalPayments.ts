import { divideRounded, formatPence } from '@/domain/money/pence';
import { addDays, addMonths, countMonthsBetween, type DateRange } from '@/domain/time/localDate';
import type { Contract, LocalDate, Pence } from '@/types/api';
import { buildAmountLine, buildReversalLines } from './balanceLines';
import { isVisitCharge } from './careLines';
import { getChargesPence, type ChargedLine } from './charges';
import { isInvoiced, type Ledger } from './ledger';
import type { PricedDay } from './priceDays';

const PAYMENT_COUNT = 12;

/** Returns a twelfth of annualPence. The last payment, at paymentIndex 11, takes the remainder. */
export function getEqualPaymentPence(annualPence: Pence, paymentIndex: number): Pence {
  const regularPence = divideRounded(annualPence, PAYMENT_COUNT);
  return paymentIndex === PAYMENT_COUNT - 1 ? annualPence - regularPence * (PAYMENT_COUNT - 1) : regularPence;
}

/** Returns the year from an anniversary of startsOn that contains date. */
export function getContractYear({ startsOn }: Pick<Contract, 'startsOn'>, date: LocalDate): DateRange {
  const monthIndex = Math.floor(countMonthsBetween(startsOn, date) / PAYMENT_COUNT) * PAYMENT_COUNT;
  return { start: addMonths(startsOn, monthIndex), end: addDays(addMonths(startsOn, monthIndex + PAYMENT_COUNT), -1) };
}

/** Returns true if day is paid for by equal payments that an invoice ending on periodEnd does not yet settle. */
function isUnsettled({ contract, date }: PricedDay, periodEnd: LocalDate): boolean {
  return (
    contract !== undefined &&
    contract.equalPaymentsAnnualPence !== null &&
    (contract.endsOn === null || contract.endsOn > periodEnd) &&
    getContractYear(contract, date).end > periodEnd
  );
}

/** A payment falls due on each monthly anniversary of startsOn. */
function buildPaymentLines({ contract, date }: PricedDay): ChargedLine[] {
  if (!contract?.equalPaymentsAnnualPence) {
    return [];
  }
  const monthIndex = countMonthsBetween(contract.startsOn, date);
  if (addMonths(contract.startsOn, monthIndex) !== date) {
    return [];
  }
  const paymentIndex = monthIndex % PAYMENT_COUNT;
  const annualPence = contract.equalPaymentsAnnualPence;
  const text = {
    label: `Monthly payment ${paymentIndex + 1} of ${PAYMENT_COUNT}`,
    detail: `${formatPence(annualPence)} a year, spread evenly`,
  };
  return [buildAmountLine('equalPayments', text, date, getEqualPaymentPence(annualPence, paymentIndex))];
}

function buildCoveredLines(days: readonly PricedDay[]): ChargedLine[] {
  const charges = days.flatMap((day) => day.charges).filter((charge) => !isVisitCharge(charge));
  const [firstCharge] = charges;
  const coveredPence = getChargesPence(charges);
  const text = { label: 'Covered by monthly payments', detail: 'The booked care above' };
  return firstCharge && coveredPence > 0
    ? [buildAmountLine('equalPayments', text, firstCharge.date, -coveredPence)]
    : [];
}

/**
 * Replaces the cost of newly billed days with the payments that fall due. The invoice that reaches the end of the
 * contract or of its year reverses all such lines, so that in the end the family has paid for exactly the care booked.
 */
export function buildEqualPaymentLines(
  days: readonly PricedDay[],
  ledger: Ledger,
  periodEnd: LocalDate,
): ChargedLine[] {
  const newDays = days.filter((day) => !isInvoiced(ledger, day.date) && isUnsettled(day, periodEnd));
  const settledDates = days
    .filter(({ date }) => ledger.chargesByDate.get(date)?.some(({ category }) => category === 'equalPayments'))
    .filter((day) => !isUnsettled(day, periodEnd))
    .map(({ date }) => date);
  const settlementText = {
    label: 'Monthly payments settled',
    detail: 'Care on earlier invoices, less the payments billed for it',
  };
  return [
    ...buildCoveredLines(newDays),
    ...newDays.flatMap(buildPaymentLines),
    ...buildReversalLines('equalPayments', settlementText, ledger, settledDates),
  ];
}
