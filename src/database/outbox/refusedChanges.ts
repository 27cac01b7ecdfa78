import type { ErrorBody, Id, MutationOperation, RecordFields } from '@/types/api';
import type { RecordReader } from '../RecordReader';
import { refreshLocalCopies } from '../serverRecords';
import type { Transaction } from '../Transaction';
import { removeMutations, replaceMutations } from './enqueueMutations';
import { isRefused, listOutboxEntries, listRecordEntries, type OutboxEntry, type RecordKey } from './outboxEntries';

/** A record with mutations that the server has not applied. */
export interface RecordChange extends RecordKey {
  operation: MutationOperation;
  /** The local copy or, if the record is deleted locally, the server copy. */
  fields: RecordFields;
  error: ErrorBody | null;
}

export interface RefusedChange extends RecordChange {
  /** The changes that cannot be applied without this one, and are discarded with it. */
  dependants: RecordChange[];
}

async function toRecordChange(reader: RecordReader, entry: OutboxEntry): Promise<RecordChange> {
  const { entity, recordId, operation, error } = entry;
  const [row] = await reader.select<{ data: string | null }>(
    [entity],
    'SELECT coalesce(data, server_data) AS data FROM records WHERE entity = ? AND id = ?',
    [entity, recordId],
  );
  const fields = row?.data ? (JSON.parse(row.data) as RecordFields) : entry.fields;
  return { entity, recordId, operation, error, fields };
}

/** Returns the oldest entry of each record that refers, directly or not, to the record that entry creates. */
async function listDependantEntries(reader: RecordReader, entry: OutboxEntry): Promise<OutboxEntry[]> {
  const entriesByRecordId = new Map<Id, OutboxEntry>([[entry.recordId, entry]]);
  // A Map's iterator also visits the entries that are added during the loop.
  for (const { operation, recordId } of entriesByRecordId.values()) {
    const referrers = operation === 'create' ? await listOutboxEntries(reader, 'instr(fields, ?) > 0', [recordId]) : [];
    for (const referrer of referrers) {
      if (!entriesByRecordId.has(referrer.recordId)) {
        entriesByRecordId.set(referrer.recordId, referrer);
      }
    }
  }
  return Array.from(entriesByRecordId.values()).slice(1);
}

/** Returns each record that needs a decision from the user. A blocked record is listed under the one it waits for. */
export async function listRefusedChanges(reader: RecordReader): Promise<RefusedChange[]> {
  const refusedEntries = await listOutboxEntries(
    reader,
    `sequence IN (SELECT min(sequence) FROM outbox WHERE state IN ('rejected', 'blocked') GROUP BY entity, record_id)`,
  );
  const changes: RefusedChange[] = [];
  const dependantIds = new Set<Id>();
  for (const entry of refusedEntries) {
    const dependantEntries = await listDependantEntries(reader, entry);
    dependantEntries.forEach((dependant) => dependantIds.add(dependant.recordId));
    const dependants = await Promise.all(dependantEntries.map((dependant) => toRecordChange(reader, dependant)));
    changes.push({ ...(await toRecordChange(reader, entry)), dependants });
  }
  return changes.filter((change) => !dependantIds.has(change.recordId));
}

/** Uploads a refused record's changes again, as they now stand. */
export async function retryChange(transaction: Transaction, key: RecordKey): Promise<void> {
  const entries = await listRecordEntries(transaction, key);
  if (entries.some(isRefused)) {
    await replaceMutations(transaction, entries);
    await refreshLocalCopies(transaction, [key]);
  }
}

/** Drops a refused record's mutations and those of its dependants, returning each record to its server copy. */
export async function discardChange(transaction: Transaction, key: RecordKey): Promise<void> {
  const refusedEntry = (await listRecordEntries(transaction, key)).find(isRefused);
  if (!refusedEntry) {
    return;
  }
  const keys = [key, ...(await listDependantEntries(transaction, refusedEntry))];
  for (const recordKey of keys) {
    await removeMutations(transaction, await listRecordEntries(transaction, recordKey));
  }
  await refreshLocalCopies(transaction, keys);
}
