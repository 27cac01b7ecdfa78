import { sumBy } from '@/domain/money/pence';
import type { Invoice, Payment, Pence } from '@/types/api';

type PayableFields = Pick<Invoice, 'status' | 'totalPence'>;

/** Returns the part of payment that pays its invoice. */
export function getAppliedPence({ amountPence, refundDuePence = 0, reversedAt }: Payment): Pence {
  return reversedAt === null ? amountPence - refundDuePence : 0;
}

export function hasRefundDue({ refundDuePence = 0, refundedOn, reversedAt }: Payment): boolean {
  return refundDuePence > 0 && refundedOn === null && reversedAt === null;
}

export function isReversible({ method, refundedOn, reversedAt }: Payment): boolean {
  return method !== 'card' && refundedOn === null && reversedAt === null;
}

function isRefundFixed({ refundedOn, refundDuePence }: Payment): boolean {
  return refundedOn !== null && refundDuePence !== undefined;
}

/**
 * Sets refundDuePence of each payment as the server will, so that a change shows before it is uploaded. payments must
 * be in the order received. A refunded payment keeps its split; the others pay the balance in order.
 */
export function allocatePayments(invoice: PayableFields, payments: readonly Payment[]): Payment[] {
  const payablePence = invoice.status === 'void' ? 0 : invoice.totalPence;
  let balancePence = payablePence - sumBy(payments.filter(isRefundFixed), getAppliedPence);

  return payments.map((payment) => {
    if (isRefundFixed(payment)) {
      return payment;
    }
    const amountPence = payment.reversedAt === null ? payment.amountPence : 0;
    const appliedPence = Math.min(amountPence, balancePence);
    balancePence -= appliedPence;
    return { ...payment, refundDuePence: amountPence - appliedPence };
  });
}

/** Returns invoice with the status and paidPence that payments give it. */
export function applyPayments<Fields extends Invoice>(invoice: Fields, payments: readonly Payment[]): Fields {
  if (payments.length === 0 || invoice.status === 'draft' || invoice.status === 'void') {
    return invoice;
  }
  const paidPence = sumBy(allocatePayments(invoice, payments), getAppliedPence);
  return { ...invoice, paidPence, status: paidPence > 0 && paidPence === invoice.totalPence ? 'paid' : 'sent' };
}
