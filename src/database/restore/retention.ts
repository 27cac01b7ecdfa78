import type { Id, Mutation, MutationResult, RecordFields } from '@/types/api';
import type { RecordKey } from '../outbox/outboxEntries';
import type { Transaction } from '../Transaction';
import { getRestoringChange, isReadOnlyField, listDifferingFields } from './restoringChange';
import { listRetainedRecords, RETAINED_TOPIC, type RetainedRecord } from './retainedRecords';

/**
 * Retains each server copy above backupRevision, the last revision that the restored database has. Call it before the
 * reset changes any revision. A revision of 0 belongs to an earlier reset that had not finished.
 */
export async function retainLostRecords(transaction: Transaction, backupRevision: number): Promise<void> {
  await transaction.execute(
    [],
    `UPDATE pull_state SET lost_invoice_counter = max(
       coalesce(lost_invoice_counter, 0),
       (SELECT coalesce(max(data ->> 'invoiceCounter'), 0) FROM records WHERE entity = 'setting'),
       (SELECT coalesce(max(CAST(substr(data ->> 'number', 5) AS INTEGER)), 0) FROM records WHERE entity = 'invoice'))`,
  );
  // A read mark counts messages in the server's order, which the restored database assigns anew.
  await transaction.execute(
    [RETAINED_TOPIC],
    `UPDATE records
     SET retained_data = coalesce(retained_data, server_data, 'null'), retained_state = 'offered',
       retained_revision = coalesce(retained_revision, revision), retained_base_revision = ?, server_data = NULL
     WHERE entity <> 'readMark'
       AND (revision > ? OR (revision = 0 AND server_data IS NOT NULL) OR retained_data IS NOT NULL)`,
    [backupRevision, backupRevision],
  );
}

/** The caller refreshes the local copy. */
export function releaseRetainedCopy(transaction: Transaction, { entity, recordId }: RecordKey): Promise<void> {
  return transaction.execute(
    [RETAINED_TOPIC],
    `UPDATE records SET retained_data = NULL, retained_state = NULL, retained_revision = NULL,
       retained_base_revision = NULL
     WHERE entity = ? AND id = ?`,
    [entity, recordId],
  );
}

export function setRetainedState(
  transaction: Transaction,
  keys: RecordKey[],
  state: RetainedRecord['state'],
): Promise<void> {
  return transaction.execute(
    [RETAINED_TOPIC],
    `UPDATE records SET retained_state = ?
     WHERE retained_data IS NOT NULL AND (entity, id) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))`,
    [state, JSON.stringify(keys.map(({ entity, recordId }) => [entity, recordId]))],
  );
}

function setRetainedCopy(transaction: Transaction, key: RecordKey, copy: RecordFields | null): Promise<void> {
  return transaction.execute([RETAINED_TOPIC], 'UPDATE records SET retained_data = ? WHERE entity = ? AND id = ?', [
    JSON.stringify(copy),
    key.entity,
    key.recordId,
  ]);
}

async function updateRetainedCopy(transaction: Transaction, mutation: Mutation, revision: number): Promise<void> {
  const { entity, recordId, operation, fields } = mutation;
  const [row] = await transaction.select<{ retainedData: string }>(
    [],
    'SELECT retained_data AS retainedData FROM records WHERE entity = ? AND id = ? AND retained_data IS NOT NULL',
    [entity, recordId],
  );
  const retainedCopy = JSON.parse(row?.retainedData ?? 'null') as RecordFields | null;
  if (operation === 'update' && retainedCopy) {
    await setRetainedCopy(transaction, mutation, { ...retainedCopy, ...fields });
    await transaction.execute([], 'UPDATE records SET retained_base_revision = ? WHERE entity = ? AND id = ?', [
      revision,
      entity,
      recordId,
    ]);
  } else {
    await releaseRetainedCopy(transaction, mutation);
  }
}

/** Applies the outbox's applied mutations to the retained copies too, so that uploading those cannot undo them. */
export async function updateRetainedCopies(
  transaction: Transaction,
  batch: Mutation[],
  results: MutationResult[],
): Promise<void> {
  const rows = await transaction.select<{ id: Id }>(
    [],
    'SELECT id FROM records INDEXED BY retained_records WHERE retained_data IS NOT NULL',
  );
  const retainedIds = new Set(rows.map((row) => row.id));
  for (const [index, mutation] of batch.entries()) {
    const record = results[index]?.record;
    if (record && retainedIds.has(mutation.recordId)) {
      await updateRetainedCopy(transaction, mutation, record.revision);
    }
  }
}

/**
 * Releases each retained copy that the server now has, and returns the records whose local copy must be refreshed.
 * A readOnly reference to a record that the server lacks stays, so that the visits of a lost invoice remain billed.
 */
export async function settleRetainedCopies(transaction: Transaction): Promise<RecordKey[]> {
  const records = await listRetainedRecords(transaction);
  const settledRecords = records.filter((record) => record.state === 'uploaded' || !getRestoringChange(record));
  const unsettledIds = new Set<unknown>(records.map((record) => record.recordId));
  settledRecords.forEach((record) => unsettledIds.delete(record.recordId));

  for (const record of settledRecords) {
    const references = listDifferingFields(record).filter(
      ([name, value]) => isReadOnlyField(record.entity, name) && unsettledIds.has(value),
    );
    if (record.serverCopy && references.length > 0) {
      await setRetainedCopy(transaction, record, { ...record.serverCopy, ...Object.fromEntries(references) });
      await setRetainedState(transaction, [record], 'uploaded');
    } else {
      await releaseRetainedCopy(transaction, record);
    }
  }
  return settledRecords;
}
