import { useState } from 'react';
import { requestConfirmation } from '@/components/overlay/confirmation';
import { showToast } from '@/components/overlay/toast';
import { saveDraft } from '@/database/commands/invoices';
import type { DraftFields } from '@/domain/billing/buildDraft';
import { formatRecipientNames } from '@/domain/invoice/invoiceEvents';
import { UserFacingError } from '@/domain/UserFacingError';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { useWorkspace } from '@/hooks/useWorkspace';
import { sendSavedDraft } from '@/services/session/sendSavedDraft';
import type { Guardian, Id } from '@/types/api';
import type { InvoiceDraftState } from './useInvoiceDraft';

function confirmSendWithoutRecipients(): Promise<boolean> {
  return requestConfirmation({
    title: 'Send without an email?',
    message: 'Nobody receives this child’s invoices. It will be marked as sent, and you can share the PDF yourself.',
    confirmLabel: 'Mark as sent',
  });
}

/** Saves or sends the draft and leaves the builder. A failed send keeps the draft, and a retry reuses it. */
export function useDraftSubmission(initialInvoiceId: Id | null, { isDirty, markSaved }: InvoiceDraftState) {
  const workspace = useWorkspace();
  const navigation = useAppNavigation();
  const { allowRemoval } = useUnsavedChangesGuard(isDirty);
  const [invoiceId, setInvoiceId] = useState(initialInvoiceId);

  async function storeDraft(fields: DraftFields): Promise<Id> {
    const { id } = await workspace.database.write((writer) => saveDraft(writer, invoiceId, fields));
    setInvoiceId(id);
    markSaved();
    return id;
  }

  const saveAction = useAsyncAction(async (fields: DraftFields) => {
    await storeDraft(fields);
    showToast({ message: 'Draft saved' });
    allowRemoval();
    navigation.goBack();
  });

  const sendAction = useAsyncAction(
    async (fields: DraftFields, recipients: Guardian[]) => {
      if (fields.lines.length === 0) {
        throw new UserFacingError('Add at least one line before sending.');
      }
      if (recipients.length === 0 && !(await confirmSendWithoutRecipients())) {
        return;
      }
      const id = await storeDraft(fields);
      await sendSavedDraft(workspace, id);
      allowRemoval();
      // The user may have left the builder while the request ran.
      const isBuilderShown = navigation.isFocused();
      if (recipients.length === 0 && isBuilderShown) {
        navigation.replace('InvoiceDetail', { invoiceId: id });
        return;
      }
      const names = formatRecipientNames(recipients.map(({ name }) => name));
      showToast({ message: recipients.length > 0 ? `Invoice sent to ${names}` : 'Invoice marked as sent' });
      if (isBuilderShown) {
        navigation.goBack();
      }
    },
    { errorDisplay: 'inline' },
  );

  return { invoiceId, saveAction, sendAction };
}
