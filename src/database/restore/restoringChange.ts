import type { Mutation, RecordFields } from '@/types/api';
import { READ_ONLY_FIELDS } from '@/types/readOnlyFields';
import type { RetainedRecord } from './retainedRecords';

type Change = Omit<Mutation, 'mutationId'>;

export function isReadOnlyField(entity: string, name: string): boolean {
  return READ_ONLY_FIELDS[entity]?.includes(name) ?? false;
}

/** Returns the fields of the retained copy whose value differs from the server copy's. */
export function listDifferingFields({ retainedCopy, serverCopy }: RetainedRecord): [string, unknown][] {
  return Object.entries(retainedCopy ?? {}).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(serverCopy?.[name]),
  );
}

/** The engine raises the counter by itself, and the server never lowers it. */
function isInvoiceCounter(entity: string, name: string): boolean {
  return entity === 'setting' && name === 'invoiceCounter';
}

/** Returns the change that gives the server the retained copy, or null if no writable field differs. */
export function getRestoringChange(record: RetainedRecord): Change | null {
  const { entity, recordId, retainedCopy, serverCopy } = record;
  if (!retainedCopy) {
    return serverCopy && { entity, recordId, operation: 'delete', fields: {} };
  }
  const writableFields = listDifferingFields(record).filter(
    ([name]) => !isReadOnlyField(entity, name) && !isInvoiceCounter(entity, name),
  );
  const fields: RecordFields = Object.fromEntries(writableFields);
  return writableFields.length > 0 ? { entity, recordId, operation: serverCopy ? 'update' : 'create', fields } : null;
}
