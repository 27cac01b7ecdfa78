import { sumBy } from '@/domain/money/pence';
import { allocatePayments, applyPayments, getRetainedPence, hasRefundDue } from '@/domain/payment/allocatePayments';
import type { DateRange } from '@/domain/time/localDate';
import type { Id, Invoice, Payment, Pence } from '@/types/api';
import { REFUND_DUE_CONDITION } from '../schema/paymentIndexes';
import type { ListOptions, RecordReader } from '../RecordReader';

export interface RefundDue {
  payment: Payment;
  invoice: Invoice;
}

/** Selects the payments of invoices in the order that the server received them, then those that it has yet to receive. */
export function getInvoicePaymentOptions(invoiceIds: readonly Id[]): ListOptions {
  return {
    index: 'payments_by_invoice',
    where: `data ->> 'invoiceId' IN (SELECT value FROM json_each(?))`,
    parameters: [JSON.stringify(invoiceIds)],
    orderBy: `data ->> 'sequence' NULLS LAST, rowid`,
    excludeRejected: true,
  };
}

/** Returns the invoice's payments, reversed ones included, each with its current refundDuePence. */
export async function listInvoicePayments(reader: RecordReader, invoiceId: Id): Promise<Payment[]> {
  const invoice = await reader.find('invoice', invoiceId);
  return invoice ? allocatePayments(invoice, await reader.list('payment', getInvoicePaymentOptions([invoiceId]))) : [];
}

/** Returns invoices with a status and paidPence that include the payments and reversals still in the outbox. */
export async function applyLocalPayments<Fields extends Invoice>(
  reader: RecordReader,
  invoices: readonly Fields[],
): Promise<Fields[]> {
  const payments = await reader.list('payment', getInvoicePaymentOptions(invoices.map((invoice) => invoice.id)));
  const paymentsByInvoiceId = new Map<Id, Payment[]>();
  for (const payment of payments) {
    paymentsByInvoiceId.set(payment.invoiceId, [...(paymentsByInvoiceId.get(payment.invoiceId) ?? []), payment]);
  }
  return invoices.map((invoice) => applyPayments(invoice, paymentsByInvoiceId.get(invoice.id) ?? []));
}

/** Returns the money received from start to end, less what was refunded or reversed. */
export async function sumReceivedPence(reader: RecordReader, { start, end }: DateRange): Promise<Pence> {
  return sumBy(await reader.list('payment', { fromDate: start, toDate: end, excludeRejected: true }), getRetainedPence);
}

/** Returns the refunds that the server has found due and that are not yet made, oldest first. */
export async function listRefundsDue(reader: RecordReader): Promise<RefundDue[]> {
  const payments = await reader.list('payment', {
    index: 'payments_with_refund_due',
    where: REFUND_DUE_CONDITION,
    orderBy: 'date',
  });
  const invoices = await reader.listByIds(
    'invoice',
    payments.map((payment) => payment.invoiceId),
  );
  return payments.filter(hasRefundDue).flatMap((payment) => {
    const invoice = invoices.find(({ id }) => id === payment.invoiceId);
    return invoice ? [{ payment, invoice }] : [];
  });
}
