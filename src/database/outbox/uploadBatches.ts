import type { Mutation, MutationResult } from '@/types/api';
import { SCHEMA_LIMITS } from '@/types/schemaLimits';
import { updateRetainedCopies } from '../restore/retention';
import { refreshLocalCopies, storeServerRecords } from '../serverRecords';
import type { Transaction } from '../Transaction';
import { removeMutations } from './enqueueMutations';
import { listOutboxEntries, OUTBOX_TOPIC, REJECTION_TOPIC } from './outboxEntries';

/** A UTF-16 code unit takes at most three bytes of UTF-8, which keeps a request under the server's 1 MB. */
const MAX_BATCH_LENGTH = 300_000;

const MAX_MUTATION_COUNT = SCHEMA_LIMITS.PushRequest.mutations.maxItems;

const IS_UPLOADABLE = `state IN ('unsent', 'sent') AND NOT EXISTS (
  SELECT 1 FROM outbox AS refused
  WHERE refused.record_id = outbox.record_id AND refused.entity = outbox.entity
    AND refused.state IN ('rejected', 'blocked')
)`;

/** Returns as many of the first mutations as fit in one request. */
export function limitBatch(mutations: Mutation[]): Mutation[] {
  const batch: Mutation[] = [];
  let batchLength = 0;
  for (const { mutationId, entity, recordId, operation, fields } of mutations.slice(0, MAX_MUTATION_COUNT)) {
    const mutation = { mutationId, entity, recordId, operation, fields };
    batchLength += JSON.stringify(mutation).length;
    if (batch.length > 0 && batchLength > MAX_BATCH_LENGTH) {
      break;
    }
    batch.push(mutation);
  }
  return batch;
}

/** Returns the next mutations to upload, and marks them as sent. */
export async function takeBatch(transaction: Transaction): Promise<Mutation[]> {
  const batch = limitBatch(await listOutboxEntries(transaction, IS_UPLOADABLE, [], MAX_MUTATION_COUNT));
  if (batch.length > 0) {
    await transaction.execute(
      [],
      `UPDATE outbox SET state = 'sent' WHERE mutation_id IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(batch.map((mutation) => mutation.mutationId))],
    );
  }
  return batch;
}

/** Call it after the server has applied a mutation, which may be what a blocked one was waiting for. */
export function unblockMutations(transaction: Transaction): Promise<void> {
  return transaction.execute(
    [OUTBOX_TOPIC],
    `UPDATE outbox SET state = 'unsent', error = NULL WHERE state = 'blocked'`,
  );
}

export async function storeBatchResults(
  transaction: Transaction,
  batch: Mutation[],
  results: MutationResult[],
): Promise<void> {
  const appliedResults = results.filter((result) => result.status === 'applied');
  await removeMutations(
    transaction,
    appliedResults.map(({ mutationId }) => ({ mutationId, state: 'sent' })),
  );
  for (const { mutationId, status, error } of results.filter((result) => result.status !== 'applied')) {
    await transaction.execute(
      [OUTBOX_TOPIC, REJECTION_TOPIC],
      'UPDATE outbox SET state = ?, error = ? WHERE mutation_id = ?',
      [status, error ? JSON.stringify(error) : null, mutationId],
    );
  }
  if (appliedResults.length > 0) {
    await unblockMutations(transaction);
  }
  await updateRetainedCopies(transaction, batch, results);
  await storeServerRecords(
    transaction,
    appliedResults.flatMap((result) => result.record ?? []),
  );
  await refreshLocalCopies(transaction, batch);
}
