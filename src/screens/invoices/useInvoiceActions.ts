import { useState } from 'react';
import { requestConfirmation } from '@/components/overlay/confirmation';
import { showToast } from '@/components/overlay/toast';
import { deleteDraft } from '@/database/commands/invoices';
import { listInvoiceRecipients } from '@/database/queries/billing';
import type { NamedInvoice } from '@/database/queries/invoices';
import { formatRecipientNames } from '@/domain/invoice/invoiceEvents';
import { formatPence } from '@/domain/money/pence';
import { UserFacingError } from '@/domain/UserFacingError';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useWorkspace } from '@/hooks/useWorkspace';
import { getErrorCodeMessage } from '@/services/api/errorMessages';
import { resendInvoice, voidInvoice } from '@/services/api/invoiceApi';
import { useShareInvoicePdf } from './useShareInvoicePdf';

export function useInvoiceActions(invoice: NamedInvoice, onDeleted?: () => void) {
  const workspace = useWorkspace();
  const { database, adapters } = workspace;
  // Kept until a resend succeeds, so that a retry after a lost response sends no second mail.
  const [requestId, setRequestId] = useState(() => adapters.createId());
  const name = invoice.number ?? 'this draft';
  const description = `${invoice.childName}’s invoice for ${formatPence(invoice.totalPence)}`;

  const shareAction = useShareInvoicePdf(invoice);

  const resendAction = useAsyncAction(async () => {
    const recipients = await database.read((reader) => listInvoiceRecipients(reader, invoice.childId));
    if (recipients.length === 0) {
      throw new UserFacingError(getErrorCodeMessage('invoice_no_recipients'));
    }
    const names = formatRecipientNames(recipients.map((guardian) => guardian.name));
    const message = `${names} will get the email and PDF again. The amount and due date stay the same.`;
    if (await requestConfirmation({ title: `Resend ${name}?`, message, confirmLabel: 'Resend' })) {
      await workspace.runOnline((api) => resendInvoice(api, invoice.id, { requestId }));
      setRequestId(adapters.createId());
      showToast({ message: `${name} sent again to ${names}` });
    }
  });

  const voidAction = useAsyncAction(async () => {
    if (invoice.paidPence) {
      throw new UserFacingError(getErrorCodeMessage('invoice_has_payments'));
    }
    const isConfirmed = await requestConfirmation({
      title: `Void ${name}?`,
      message: `${description} will be cancelled, and its days can be invoiced again. This can’t be undone.`,
      confirmLabel: 'Void invoice',
      isDestructive: true,
    });
    if (isConfirmed) {
      await workspace.runOnline((api) => voidInvoice(api, invoice.id));
      showToast({ message: 'Invoice voided' });
    }
  });

  const deleteAction = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${name}?`,
      message: `${description} will be removed. The register stays as it is.`,
      confirmLabel: 'Delete draft',
      isDestructive: true,
    });
    if (isConfirmed) {
      await database.write((writer) => deleteDraft(writer, invoice.id));
      showToast({ message: 'Draft deleted' });
      onDeleted?.();
    }
  });

  return { shareAction, resendAction, voidAction, deleteAction };
}
