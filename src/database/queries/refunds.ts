import { getRefundPence } from '@/domain/invoice/invoiceLines';
import type { Id, Invoice, Pence, Refund } from '@/types/api';
import type { RecordReader } from '../RecordReader';
import { HAS_REFUND_LINE, IS_ISSUED } from '../schema/contractIndexes';
import { sumChildBalancePence } from './invoices';

/** The credit on a leaver's invoice, set against what the child's other invoices still owe. */
export interface LeaverCredit {
  invoice: Invoice;
  creditPence: Pence;
  owedPence: Pence;
  /** The part of creditPence above owedPence. */
  refundDuePence: Pence;
}

export function findRefund(reader: RecordReader, childId: Id, invoiceId: Id): Promise<Refund | null> {
  return reader.findFirst('refund', { childId, where: `data ->> 'invoiceId' = ?`, parameters: [invoiceId] });
}

/** Returns the sent invoices that have a refund line and no refund record. */
export async function listUnrefundedInvoices(reader: RecordReader): Promise<Invoice[]> {
  const invoices = await reader.list('invoice', {
    where: `${IS_ISSUED} AND ${HAS_REFUND_LINE}`,
    index: 'refund_invoices',
  });
  const refundedIds = new Set((await reader.list('refund')).map(({ invoiceId }) => invoiceId));
  return invoices.filter(({ id }) => !refundedIds.has(id));
}

export async function listLeaverCredits(reader: RecordReader): Promise<LeaverCredit[]> {
  const credits: LeaverCredit[] = [];
  for (const invoice of await listUnrefundedInvoices(reader)) {
    const creditPence = getRefundPence(invoice.lines);
    const owedPence = await sumChildBalancePence(reader, invoice.childId);
    credits.push({ invoice, creditPence, owedPence, refundDuePence: Math.max(creditPence - owedPence, 0) });
  }
  return credits;
}
