import type { RecordKey } from '../outbox/outboxEntries';
import { listRetainedRecords } from '../restore/retainedRecords';
import { releaseRetainedCopy, setRetainedState, settleRetainedCopies } from '../restore/retention';
import { refreshLocalCopies } from '../serverRecords';
import type { Transaction } from '../Transaction';

/** Ends the offer to upload. The records stay readable on this device. */
export async function keepOfferedRecords(transaction: Transaction): Promise<void> {
  const offeredRecords = (await listRetainedRecords(transaction)).filter((record) => record.state === 'offered');
  await setRetainedState(transaction, offeredRecords, 'kept');
}

/** Returns a record to its server copy, which removes it if the server has none. */
export async function discardRetainedCopy(transaction: Transaction, key: RecordKey): Promise<void> {
  await releaseRetainedCopy(transaction, key);
  await refreshLocalCopies(transaction, [key, ...(await settleRetainedCopies(transaction))]);
}
