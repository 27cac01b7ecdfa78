import { listOverdueInvoices } from '@/database/queries/invoices';
import type { RecordReader } from '@/database/RecordReader';
import { getBalancePence } from '@/domain/invoice/invoiceStatus';
import { formatPence } from '@/domain/money/pence';
import type { ActionItem, ActionItemContext } from '@/screens/today/actionItem';

export async function listOverdueInvoiceItems(
  reader: RecordReader,
  { today }: ActionItemContext,
): Promise<ActionItem[]> {
  const invoices = await listOverdueInvoices(reader, today);
  return invoices.map((invoice) => ({
    key: invoice.id,
    title: `${invoice.number} is overdue`,
    subtitle: `${invoice.childName} · ${formatPence(getBalancePence(invoice))}`,
    icon: 'receipt',
    tone: 'yellow',
    urgency: 'overdue',
    open: (navigation) => navigation.navigate('InvoiceDetail', { invoiceId: invoice.id }),
  }));
}
