import { listUnrefundedInvoices } from '@/database/queries/refunds';
import type { RecordReader } from '@/database/RecordReader';
import { getRefundPence } from '@/domain/invoice/invoiceLines';
import { formatPence } from '@/domain/money/pence';
import type { ActionItem } from '@/screens/today/actionItem';

export async function listLeaverRefundItems(reader: RecordReader): Promise<ActionItem[]> {
  const invoices = await listUnrefundedInvoices(reader);
  return invoices.map((invoice) => ({
    key: `refund-${invoice.id}`,
    title: `${formatPence(getRefundPence(invoice.lines))} refund due`,
    subtitle: `${invoice.childName} · ${invoice.number}`,
    icon: 'arrow-undo',
    tone: 'yellow',
    open: (navigation) => navigation.navigate('InvoiceDetail', { invoiceId: invoice.id }),
  }));
}
