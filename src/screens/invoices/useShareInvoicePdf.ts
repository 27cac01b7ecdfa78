import { useAsyncAction, type AsyncAction } from '@/hooks/useAsyncAction';
import { useWorkspace } from '@/hooks/useWorkspace';
import { getInvoicePdfPath } from '@/services/api/invoiceApi';
import { shareDownload } from '@/services/session/shareFile';
import type { Invoice } from '@/types/api';

export function useShareInvoicePdf({ id, number }: Pick<Invoice, 'id' | 'number'>): AsyncAction<[]> {
  const workspace = useWorkspace();
  return useAsyncAction(() =>
    shareDownload(workspace, {
      apiPath: getInvoicePdfPath(id),
      fileName: `${number ?? 'Draft invoice'}.pdf`,
      mimeType: 'application/pdf',
    }),
  );
}
