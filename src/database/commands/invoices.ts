import type { DraftFields } from '@/domain/billing/buildDraft';
import { getDraftError } from '@/domain/invoice/draftValidation';
import { UserFacingError } from '@/domain/UserFacingError';
import type { Id, Invoice } from '@/types/api';
import type { RecordWriter } from '../RecordWriter';

async function requireDraftStatus(writer: RecordWriter, invoiceId: Id): Promise<void> {
  const invoice = await writer.find('invoice', invoiceId);
  if (invoice && invoice.status !== 'draft') {
    throw new UserFacingError('This invoice is no longer a draft, so it can’t be changed.');
  }
}

/** Updates the draft invoiceId, or creates a draft if invoiceId is null. */
export async function saveDraft(writer: RecordWriter, invoiceId: Id | null, fields: DraftFields): Promise<Invoice> {
  const errorMessage = getDraftError(fields);
  if (errorMessage !== null) {
    throw new UserFacingError(errorMessage);
  }
  if (invoiceId === null) {
    return writer.create('invoice', { ...fields, status: 'draft' });
  }
  await requireDraftStatus(writer, invoiceId);
  return writer.update('invoice', invoiceId, fields);
}

export async function deleteDraft(writer: RecordWriter, invoiceId: Id): Promise<void> {
  await requireDraftStatus(writer, invoiceId);
  await writer.delete('invoice', invoiceId);
}
