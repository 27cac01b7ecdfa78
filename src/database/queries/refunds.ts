import type { Id, Invoice, Refund } from '@/types/api';
import type { RecordReader } from '../RecordReader';
import { HAS_REFUND_LINE, IS_ISSUED } from '../schema/contractIndexes';

export function findRefund(reader: RecordReader, childId: Id, invoiceId: Id): Promise<Refund | null> {
  return reader.findFirst('refund', { childId, where: `data ->> 'invoiceId' = ?`, parameters: [invoiceId] });
}

/** Returns the sent invoices whose refund has not been paid. */
export async function listUnrefundedInvoices(reader: RecordReader): Promise<Invoice[]> {
  const invoices = await reader.list('invoice', {
    where: `${IS_ISSUED} AND ${HAS_REFUND_LINE}`,
    index: 'refund_invoices',
  });
  const refunds = await reader.list('refund');
  return invoices.filter(({ id }) => !refunds.some(({ invoiceId }) => invoiceId === id));
}
