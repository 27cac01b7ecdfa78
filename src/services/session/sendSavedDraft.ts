import { getOutboxSummary } from '@/database/outbox/outboxSummary';
import { UserFacingError } from '@/domain/UserFacingError';
import type { Id } from '@/types/api';
import { sendInvoice } from '../api/invoiceApi';
import type { Workspace } from './Workspace';

/** Uploads the draft invoiceId and sends it. */
export function sendSavedDraft(workspace: Workspace, invoiceId: Id): Promise<void> {
  return workspace.runOnline(async (api) => {
    // If the server refused the latest edit, it would send its own older copy of the draft.
    const { recordStates } = await workspace.database.read(getOutboxSummary);
    if (recordStates.get(invoiceId) === 'refused') {
      throw new UserFacingError(
        'This draft couldn’t be saved online, so it wasn’t sent. Review the change, then try again.',
      );
    }
    return sendInvoice(api, invoiceId);
  });
}
