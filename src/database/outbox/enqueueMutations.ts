import type { Id, Mutation, RecordFields } from '@/types/api';
import type { Transaction } from '../Transaction';
import {
  isRefused,
  listOutboxEntries,
  listRecordEntries,
  OUTBOX_TOPIC,
  REJECTION_TOPIC,
  UPLOAD_TOPIC,
  type OutboxEntry,
} from './outboxEntries';

type Change = Omit<Mutation, 'mutationId'>;

function appendChanges<Catalog>(transaction: Transaction<Catalog>, changes: Change[]): Promise<void> {
  const mutations = changes.map((change) => ({ ...change, mutationId: transaction.createId() }));
  return transaction.execute(
    [OUTBOX_TOPIC, UPLOAD_TOPIC],
    `INSERT INTO outbox (mutation_id, entity, record_id, operation, fields)
     SELECT value ->> 'mutationId', value ->> 'entity', value ->> 'recordId', value ->> 'operation', value ->> 'fields'
     FROM json_each(?)`,
    [JSON.stringify(mutations)],
  );
}

export function removeMutations<Catalog>(
  transaction: Transaction<Catalog>,
  entries: Pick<OutboxEntry, 'mutationId' | 'state'>[],
): Promise<void> {
  const hasRejection = entries.some(({ state }) => state === 'rejected');
  return transaction.execute(
    hasRejection ? [OUTBOX_TOPIC, REJECTION_TOPIC] : [OUTBOX_TOPIC],
    'DELETE FROM outbox WHERE mutation_id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(entries.map(({ mutationId }) => mutationId))],
  );
}

/** Returns the single change, if any, that has the effect of one record's changes in order. */
function collapseChanges(changes: Change[]): Change[] {
  const lastChange = changes[changes.length - 1];
  if (!lastChange) {
    return [];
  }
  const isNewRecord = changes[0]?.operation === 'create';
  if (lastChange.operation === 'delete') {
    return isNewRecord ? [] : [lastChange];
  }
  const fields = changes.reduce<RecordFields>((merged, change) => ({ ...merged, ...change.fields }), {});
  return [{ ...lastChange, operation: isNewRecord ? 'create' : 'update', fields }];
}

/** Replaces one record's mutations, none of which the server has applied, with one that also includes newChanges. */
export async function replaceMutations<Catalog>(
  transaction: Transaction<Catalog>,
  entries: OutboxEntry[],
  newChanges: Change[] = [],
): Promise<void> {
  await removeMutations(transaction, entries);
  await appendChanges(transaction, collapseChanges([...entries, ...newChanges]));
}

export function enqueueCreations<Catalog>(
  transaction: Transaction<Catalog>,
  entity: string,
  records: { id: Id }[],
): Promise<void> {
  return appendChanges(
    transaction,
    records.map((record) => ({ entity, recordId: record.id, operation: 'create', fields: record })),
  );
}

/** Enqueues an update or a deletion. Changing a record that the server refused corrects it and uploads it again. */
export async function enqueueChange<Catalog>(transaction: Transaction<Catalog>, change: Change): Promise<void> {
  const recordEntries = await listRecordEntries(transaction, change);
  if (recordEntries.some(isRefused)) {
    return replaceMutations(transaction, recordEntries, [change]);
  }
  // Only the outbox's last entry is merged, because moving a change past another record's could break a server rule.
  const mergeableEntries = await listOutboxEntries(
    transaction,
    `sequence = (SELECT max(sequence) FROM outbox)
     AND record_id = ? AND entity = ? AND operation = 'update' AND state = 'unsent'`,
    [change.recordId, change.entity],
  );
  return mergeableEntries.length > 0
    ? replaceMutations(transaction, mergeableEntries, [change])
    : appendChanges(transaction, [change]);
}
