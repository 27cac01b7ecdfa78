import { sumBy } from '@/domain/money/pence';
import { allocatePayments, applyPayments, hasRefundDue } from '@/domain/payment/allocatePayments';
import type { DateRange } from '@/domain/time/localDate';
import type { Id, Invoice, LocalDate, Payment, Pence } from '@/types/api';
import { OUTBOX_TOPIC } from '../outbox/outboxEntries';
import { REFUNDED_CONDITION } from '../schema/bookkeepingIndexes';
import { REFUND_DUE_CONDITION } from '../schema/paymentIndexes';
import type { ListOptions, RecordFilter, RecordReader } from '../RecordReader';

interface DailyAmount {
  date: LocalDate;
  amountPence: Pence;
}

interface RefundDue {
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

export async function listInvoiceIdsWithUnsentReversal(reader: RecordReader): Promise<Id[]> {
  const rows = await reader.select<{ invoiceId: Id }>(
    ['payment', OUTBOX_TOPIC],
    `SELECT data ->> 'invoiceId' AS invoiceId FROM records
     WHERE entity = 'payment' AND id IN (SELECT record_id FROM outbox WHERE entity = 'payment')
       AND data ->> 'reversedAt' IS NOT NULL`,
  );
  return rows.map((row) => row.invoiceId);
}

/** Selects the records dated from start to end that count towards a total. */
export function getRangeFilter({ start, end }: DateRange): RecordFilter {
  return { index: 'records_by_date', fromDate: start, toDate: end, excludeRejected: true };
}

/** A reversed payment was entered in error, so it counts on no date. */
export function getReceiptFilter(range: DateRange): RecordFilter {
  return { ...getRangeFilter(range), where: `data ->> 'reversedAt' IS NULL` };
}

/** Selects the payments whose excess was paid back from start to end. */
export function getRefundedExcessFilter({ start, end }: DateRange): RecordFilter {
  const where = `${REFUNDED_CONDITION} AND data ->> 'refundedOn' BETWEEN ? AND ? AND data ->> 'refundDuePence' > 0`;
  return { index: 'payments_by_refund_date', where, parameters: [start, end], excludeRejected: true };
}

/** A refund is a negative amount on the date that it was made, so that it never changes an earlier period. */
export async function listDailyReceipts(reader: RecordReader, range: DateRange): Promise<DailyAmount[]> {
  const receiptColumns = `date, sum(data ->> 'amountPence') AS amountPence`;
  const excessColumns = `data ->> 'refundedOn' AS date, -sum(data ->> 'refundDuePence') AS amountPence`;
  const refundColumns = `date, -sum(data ->> 'amountPence') AS amountPence`;
  return [
    ...(await reader.selectColumns<DailyAmount>('payment', receiptColumns, getReceiptFilter(range), 'GROUP BY 1')),
    ...(await reader.selectColumns<DailyAmount>(
      'payment',
      excessColumns,
      getRefundedExcessFilter(range),
      'GROUP BY 1',
    )),
    ...(await reader.selectColumns<DailyAmount>('refund', refundColumns, getRangeFilter(range), 'GROUP BY 1')),
  ];
}

/** Returns the money received from families in range, less the refunds made in it. */
export async function sumReceivedPence(reader: RecordReader, range: DateRange): Promise<Pence> {
  return sumBy(await listDailyReceipts(reader, range), (day) => day.amountPence);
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
