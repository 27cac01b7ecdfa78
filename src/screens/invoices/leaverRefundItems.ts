import { listLeaverCredits } from '@/database/queries/refunds';
import type { RecordReader } from '@/database/RecordReader';
import { formatPence } from '@/domain/money/pence';
import type { ActionItem } from '@/screens/today/actionItem';

export async function listLeaverRefundItems(reader: RecordReader): Promise<ActionItem[]> {
  const credits = (await listLeaverCredits(reader)).filter(({ refundDuePence }) => refundDuePence > 0);
  return credits.map(({ invoice, refundDuePence }) => ({
    key: `refund-${invoice.id}`,
    title: `${formatPence(refundDuePence)} refund due`,
    subtitle: `${invoice.childName} · ${invoice.number}`,
    icon: 'arrow-undo',
    tone: 'yellow',
    open: (navigation) => navigation.navigate('InvoiceDetail', { invoiceId: invoice.id }),
  }));
}
