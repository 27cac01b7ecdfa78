import { formatPence } from '@/domain/money/pence';
import { formatRelativeDate } from '@/domain/time/formatDate';
import type { LocalDate, Payment } from '@/types/api';
import { PAYMENT_METHOD_LABELS } from './paymentMethods';

/** The fields that Payment and ParentPayment share. Only Payment has a reference. */
type PaymentFields = Pick<Payment, 'amountPence' | 'method' | 'date' | 'refundDuePence' | 'refundedOn'> & {
  reference?: string;
};

/** Returns "£400.00 · Tax-Free Childcare". */
export function getPaymentTitle({ amountPence, method }: PaymentFields): string {
  return `${formatPence(amountPence)} · ${PAYMENT_METHOD_LABELS[method]}`;
}

/** Returns "Tue 12 Jan · AOKA12345TFC · £5.00 refunded". */
export function describePayment(payment: PaymentFields, today: LocalDate): string {
  const { date, reference, refundDuePence = 0, refundedOn } = payment;
  const refund = refundedOn !== null && `${formatPence(refundDuePence)} refunded`;
  return [formatRelativeDate(date, today), reference, refund].filter(Boolean).join(' · ');
}
