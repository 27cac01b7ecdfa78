import { listRefundsDue } from '@/database/queries/payments';
import type { RecordReader } from '@/database/RecordReader';
import { formatPence } from '@/domain/money/pence';
import type { ActionItem } from '@/screens/today/actionItem';

export async function listRefundDueItems(reader: RecordReader): Promise<ActionItem[]> {
  const refundsDue = await listRefundsDue(reader);
  return refundsDue.map(({ payment, invoice }) => ({
    key: payment.id,
    title: `${formatPence(payment.refundDuePence ?? 0)} refund due`,
    subtitle: `${invoice.childName} · ${invoice.number}`,
    icon: 'arrow-undo',
    tone: 'yellow',
    open: (navigation) => navigation.navigate('InvoiceDetail', { invoiceId: invoice.id }),
  }));
}
