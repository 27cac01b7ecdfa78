import { buildDraftFromRecords } from '@/domain/billing/billingRecords';
import { getDraftEdits, type DraftFields } from '@/domain/billing/buildDraft';
import { getDraftError } from '@/domain/invoice/draftValidation';
import { UserFacingError } from '@/domain/UserFacingError';
import type { Id, Invoice, LocalDate } from '@/types/api';
import { getBillingRecords } from '../queries/billing';
import type { RecordWriter } from '../RecordWriter';

/** Returns null if there is no such invoice, and throws if it is no longer a draft. */
async function findDraft(writer: RecordWriter, invoiceId: Id | null): Promise<Invoice | null> {
  const invoice = invoiceId === null ? null : await writer.find('invoice', invoiceId);
  if (invoice && invoice.status !== 'draft') {
    throw new UserFacingError('This invoice is no longer a draft, so it can’t be changed.');
  }
  return invoice;
}

/** Updates the draft invoiceId, or creates a draft if invoiceId is null or was deleted on another device. */
export async function saveDraft(writer: RecordWriter, invoiceId: Id | null, fields: DraftFields): Promise<Invoice> {
  const errorMessage = getDraftError(fields);
  if (errorMessage !== null) {
    throw new UserFacingError(errorMessage);
  }
  const draft = await findDraft(writer, invoiceId);
  return draft ? writer.update('invoice', draft.id, fields) : writer.create('invoice', { ...fields, status: 'draft' });
}

export async function deleteDraft(writer: RecordWriter, invoiceId: Id): Promise<void> {
  if (await findDraft(writer, invoiceId)) {
    await writer.delete('invoice', invoiceId);
  }
}

/** Deletes the draft invoiceId if it has no lines when rebuilt from the current records. Returns true if it did. */
export async function deleteDraftIfEmpty(writer: RecordWriter, invoiceId: Id, today: LocalDate): Promise<boolean> {
  const draft = await findDraft(writer, invoiceId);
  if (!draft) {
    return false;
  }
  const period = { start: draft.periodStart, end: draft.periodEnd };
  const records = await getBillingRecords(writer, draft.childId, today, period);
  const { fields } = buildDraftFromRecords(draft.childId, records, getDraftEdits(draft.lines));
  if (fields.lines.length > 0) {
    return false;
  }
  await writer.delete('invoice', invoiceId);
  return true;
}
