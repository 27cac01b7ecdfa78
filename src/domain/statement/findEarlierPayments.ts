import { groupBy } from '@/domain/groupBy';
import { sumBy } from '@/domain/money/pence';
import { addDays, countDaysBetween } from '@/domain/time/localDate';
import type { Id, LocalDate, Payment } from '@/types/api';
import type { Ledger } from './ledger';
import type { Payer } from './PayerIndex';
import type { Credit } from './readStatement';

/** A transfer or a Tax-Free Childcare payment can take this long to reach the bank. */
const SAME_PAYMENT_DAY_COUNT = 3;
/** "Mark paid" uses the day of the tap, which can be weeks after the money arrived. */
const POSSIBLE_PAYMENT_DAY_COUNT = 21;

export interface IdentifiedCredit {
  credit: Credit;
  payer: Payer;
}

/** One payment, or a family's payments on one date, for the amount of a credit. */
export interface EarlierPayments {
  payments: Payment[];
  date: LocalDate;
  /** False if they may be a different transfer of the same amount. */
  isSameTransfer: boolean;
}

function isBankPayment({ method, reversedAt }: Payment): boolean {
  return reversedAt === null && method !== 'card' && method !== 'cash';
}

function isForNamedInvoice(payments: Payment[], { invoiceIds }: Payer): boolean {
  return invoiceIds.length === 0 || payments.some(({ invoiceId }) => invoiceIds.includes(invoiceId));
}

function listCandidates({ credit, payer }: IdentifiedCredit, paymentsByChildId: Map<Id, Payment[]>) {
  const payments = payer.childIds
    .flatMap((childId) => paymentsByChildId.get(childId) ?? [])
    .filter((payment) => payment.amountPence <= credit.amountPence)
    // A payment from another statement has the bank's date, so on any other date it is a different transfer.
    .filter((payment) => !payment.statementRowId || payment.date === credit.date);

  return [...groupBy(payments, ({ date }) => date)].flatMap(([date, dayPayments]) =>
    [...dayPayments.map((payment) => [payment]), ...(dayPayments.length > 1 ? [dayPayments] : [])]
      .filter((group) => sumBy(group, ({ amountPence }) => amountPence) === credit.amountPence)
      .map((group) => ({
        credit,
        isNamed: payer.evidence !== 'similarName' && isForNamedInvoice(group, payer),
        payments: group,
        date,
        dayCount: Math.abs(countDaysBetween(credit.date, date)),
      }))
      .filter(({ dayCount }) => dayCount <= POSSIBLE_PAYMENT_DAY_COUNT),
  );
}

/**
 * Pairs credits with the payments that may already record them, closest dates first, and returns them by credit id.
 * A payment accounts for at most one credit, so a second identical transfer still counts.
 */
export function findEarlierPayments(credits: IdentifiedCredit[], payments: Payment[]): Map<Id, EarlierPayments> {
  const paymentsByChildId = groupBy(payments.filter(isBankPayment), ({ childId }) => childId);
  const candidates = credits
    .flatMap((credit) => listCandidates(credit, paymentsByChildId))
    .sort((first, second) => Number(second.isNamed) - Number(first.isNamed) || first.dayCount - second.dayCount);

  const pairedPayments = new Set<Payment>();
  const paymentsByCreditId = new Map<Id, EarlierPayments>();
  for (const { credit, isNamed, payments: group, date, dayCount } of candidates) {
    if (!paymentsByCreditId.has(credit.id) && !group.some((payment) => pairedPayments.has(payment))) {
      group.forEach((payment) => pairedPayments.add(payment));
      const isSameTransfer =
        dayCount <= SAME_PAYMENT_DAY_COUNT && isNamed && group.every((payment) => !payment.statementRowId);
      paymentsByCreditId.set(credit.id, { payments: group, date, isSameTransfer });
    }
  }
  return paymentsByCreditId;
}

/**
 * Returns the ids of the credits that manual payments may include, although earlierPayments does not pair them. "Mark
 * paid" records one amount for several transfers, on any later date.
 */
export function findPossiblyIncludedIds(
  credits: IdentifiedCredit[],
  { invoices, payments }: Ledger,
  earlierPayments: Map<Id, EarlierPayments>,
): Set<Id> {
  const sentDatesById = new Map(invoices.map(({ id, sentOn }) => [id, sentOn]));
  const pairedPayments = new Set([...earlierPayments.values()].flatMap((earlier) => earlier.payments));
  const unpairedByChildId = groupBy(
    payments.filter((payment) => isBankPayment(payment) && !payment.statementRowId && !pairedPayments.has(payment)),
    ({ childId }) => childId,
  );

  function isPossiblyIncluded({ credit, payer }: IdentifiedCredit): boolean {
    const earliestDate = addDays(credit.date, -SAME_PAYMENT_DAY_COUNT);
    const laterPayments = payer.childIds
      .flatMap((childId) => unpairedByChildId.get(childId) ?? [])
      .filter(({ date, invoiceId }) => date >= earliestDate && (sentDatesById.get(invoiceId) ?? date) <= credit.date)
      .filter((payment) => isForNamedInvoice([payment], payer));
    return sumBy(laterPayments, ({ amountPence }) => amountPence) >= credit.amountPence;
  }

  return new Set(credits.filter(isPossiblyIncluded).map(({ credit }) => credit.id));
}
