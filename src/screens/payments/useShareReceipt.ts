import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useWorkspace } from '@/hooks/useWorkspace';
import { getReceiptPath } from '@/services/api/paymentApi';
import { shareDownload } from '@/services/session/shareFile';
import type { Invoice, Payment } from '@/types/api';

export function useShareReceipt(invoice: Pick<Invoice, 'number'>, payment: Pick<Payment, 'id' | 'date'>) {
  const workspace = useWorkspace();
  return useAsyncAction(() =>
    shareDownload(workspace, {
      apiPath: getReceiptPath(payment.id),
      fileName: `Receipt ${invoice.number} ${payment.date}.pdf`,
      mimeType: 'application/pdf',
    }),
  );
}
