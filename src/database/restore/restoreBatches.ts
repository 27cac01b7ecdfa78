import type { Mutation, MutationResult } from '@/types/api';
import type { RecordKey } from '../outbox/outboxEntries';
import { unblockMutations } from '../outbox/uploadBatches';
import { storeServerRecords } from '../serverRecords';
import type { Transaction } from '../Transaction';
import { getRestoringChange } from './restoringChange';
import { listRetainedRecords, type LostInvoiceCounter } from './retainedRecords';
import { setRetainedState } from './retention';

/** Returns the mutations that give the server the retained copies of keys. They bypass the outbox. */
export async function createRestoringMutations(transaction: Transaction, keys: RecordKey[]): Promise<Mutation[]> {
  const selectedIds = new Set(keys.map((key) => key.recordId));
  return (await listRetainedRecords(transaction))
    .filter(({ recordId, state }) => selectedIds.has(recordId) && state !== 'uploaded')
    .flatMap((record) => getRestoringChange(record) ?? [])
    .map((change) => ({ ...change, mutationId: transaction.createId() }));
}

/** Returns the number of applied mutations. */
export async function storeRestoringResults(transaction: Transaction, results: MutationResult[]): Promise<number> {
  const records = results.flatMap((result) => result.record ?? []);
  const keys = records.map(({ entity, id }) => ({ entity, recordId: id }));
  await setRetainedState(transaction, keys, 'uploaded');
  await storeServerRecords(transaction, records);
  if (records.length > 0) {
    await unblockMutations(transaction);
  }
  return records.length;
}

export function createCounterMutation(transaction: Transaction, lostCounter: LostInvoiceCounter): Mutation {
  const { settingId: recordId, invoiceCounter } = lostCounter;
  const mutationId = transaction.createId();
  return { mutationId, entity: 'setting', recordId, operation: 'update', fields: { invoiceCounter } };
}

export async function storeCounterResult(transaction: Transaction, result: MutationResult | undefined): Promise<void> {
  if (!result?.record) {
    throw new Error(`The server did not raise invoiceCounter: ${result?.error?.message}`);
  }
  // The raise is this device's own change, so it must not make a retained setting look conflicting.
  await transaction.execute(
    [],
    `UPDATE records SET retained_base_revision = ? WHERE entity = 'setting' AND revision <= retained_base_revision`,
    [result.record.revision],
  );
  await storeServerRecords(transaction, [result.record]);
  await transaction.execute([], 'UPDATE pull_state SET lost_invoice_counter = NULL');
}
