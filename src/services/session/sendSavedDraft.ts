import { deleteDraftIfEmpty } from '@/database/commands/invoices';
import { getOutboxSummary } from '@/database/outbox/outboxSummary';
import type { RecordWriter } from '@/database/RecordWriter';
import { toLocalDate } from '@/domain/time/londonTime';
import { UserFacingError } from '@/domain/UserFacingError';
import type { Id } from '@/types/api';
import { hasErrorCode } from '../api/errors';
import { sendInvoice } from '../api/invoiceApi';
import type { Workspace } from './Workspace';

function uploadAndSendDraft(workspace: Workspace, invoiceId: Id): Promise<void> {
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

/** Pulls the changes that outdated the draft invoiceId, and deletes it if they leave it no lines. */
async function deleteIfSuperseded({ syncEngine, database, adapters }: Workspace, invoiceId: Id): Promise<boolean> {
  await syncEngine.synchronize();
  const today = toLocalDate(adapters.clock.getNow());
  return database.write((writer: RecordWriter) => deleteDraftIfEmpty(writer, invoiceId, today));
}

/** Uploads the draft invoiceId and sends it. After a failure the draft remains, unless nothing is left to bill. */
export async function sendSavedDraft(workspace: Workspace, invoiceId: Id): Promise<void> {
  try {
    await uploadAndSendDraft(workspace, invoiceId);
  } catch (error) {
    if (hasErrorCode(error, 'invoice_outdated') && (await deleteIfSuperseded(workspace, invoiceId))) {
      throw new UserFacingError(
        'There’s nothing left to bill for these dates. They may have been invoiced on another device.',
      );
    }
    throw error;
  }
}
