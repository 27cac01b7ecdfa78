import { getBalancePence } from '@/domain/invoice/invoiceStatus';
import type { Id, ParentInvoice, ParentPayment, ParentSetting } from '@/types/api';
import { INVOICE_SEQUENCE } from '../schema/invoiceIndexes';
import type { ParentRecordReader } from '../RecordReader';
import { getInvoicePaymentOptions } from './payments';
import { getParentSetting } from './setting';

export interface ParentInvoiceDetails {
  invoice: ParentInvoice;
  payments: ParentPayment[];
  setting: ParentSetting;
  /** The caller's own reference for the invoice's child, or an empty string. */
  taxFreeChildcareReference: string;
}

/** Returns the invoices with a balance, earliest due date first. */
export async function listUnpaidInvoices(reader: ParentRecordReader): Promise<ParentInvoice[]> {
  const sentInvoices = await reader.list('invoice', {
    index: 'invoices_by_status',
    where: `data ->> 'status' = 'sent'`,
    orderBy: `data ->> 'dueDate', ${INVOICE_SEQUENCE}`,
  });
  return sentInvoices.filter((invoice) => getBalancePence(invoice) > 0);
}

/** Returns the unpaid invoices, then at most limit of the others, newest first. */
export async function listParentInvoices(
  reader: ParentRecordReader,
  _filter: null,
  limit: number,
): Promise<ParentInvoice[]> {
  const closedInvoices = await reader.list('invoice', {
    index: 'invoices_by_number',
    where: `data ->> 'status' <> 'sent' OR data ->> 'totalPence' = 0`,
    orderBy: `${INVOICE_SEQUENCE} DESC`,
    limit,
  });
  return [...(await listUnpaidInvoices(reader)), ...closedInvoices];
}

export async function findParentInvoiceDetails(
  reader: ParentRecordReader,
  invoiceId: Id,
): Promise<ParentInvoiceDetails | null> {
  const invoice = await reader.find('invoice', invoiceId);
  if (!invoice) {
    return null;
  }
  const guardian = await reader.findFirst('guardian');
  const paymentReference = guardian?.paymentReferences.find(({ childId }) => childId === invoice.childId);
  return {
    invoice,
    payments: await reader.list('payment', { ...getInvoicePaymentOptions([invoiceId]), orderBy: 'date' }),
    setting: await getParentSetting(reader),
    taxFreeChildcareReference: paymentReference?.reference ?? '',
  };
}
