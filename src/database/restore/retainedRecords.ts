import type { Id, RecordFields } from '@/types/api';
import type { RecordKey } from '../outbox/outboxEntries';
import type { RecordReader } from '../RecordReader';

/** Changes whenever a record is retained, released or changes its state. */
export const RETAINED_TOPIC = 'retainedRecords';

/** A record that this device holds in a later version than a restored database does. */
export interface RetainedRecord extends RecordKey {
  /** Null if the record was deleted after the backup. */
  retainedCopy: RecordFields | null;
  serverCopy: RecordFields | null;
  /**
   * `offered` awaits the user's decision, and `kept` stays on this device alone. `uploaded` differs from the server
   * copy only in readOnly references to other retained records, such as a visit's invoiceId.
   */
  state: 'offered' | 'kept' | 'uploaded';
  /** True if someone else changed the server copy after the restore, so that an upload could undo their change. */
  isConflicting: boolean;
}

export interface RestoreSummary {
  /** The number of records that differ from the server's. */
  retainedCount: number;
  /** The number of those that await the user's decision. */
  offeredCount: number;
}

type RetainedRow = RecordKey &
  Pick<RetainedRecord, 'state'> & { retainedData: string; serverData: string | null; isConflicting: number };

/** What the server lacks is unknown until the last page of the reset. */
const FROM_RETAINED_RECORDS = `FROM records INDEXED BY retained_records
  WHERE retained_data IS NOT NULL AND (SELECT reset_reason FROM pull_state) IS NULL`;

/** Returns the records in the order in which they were last changed. */
export async function listRetainedRecords(reader: RecordReader): Promise<RetainedRecord[]> {
  const rows = await reader.select<RetainedRow>(
    [RETAINED_TOPIC],
    `SELECT entity, id AS recordId, retained_state AS state, retained_data AS retainedData, server_data AS serverData,
       revision > retained_base_revision AS isConflicting
     ${FROM_RETAINED_RECORDS} ORDER BY retained_revision`,
  );
  return rows.map(({ retainedData, serverData, isConflicting, ...row }) => ({
    ...row,
    retainedCopy: JSON.parse(retainedData) as RecordFields | null,
    serverCopy: JSON.parse(serverData ?? 'null') as RecordFields | null,
    isConflicting: isConflicting === 1,
  }));
}

export async function getRestoreSummary(reader: RecordReader): Promise<RestoreSummary> {
  const [summary] = await reader.select<RestoreSummary>(
    [RETAINED_TOPIC],
    `SELECT count(*) AS retainedCount, count(nullif(retained_state, 'kept')) AS offeredCount
     ${FROM_RETAINED_RECORDS} AND retained_state <> 'uploaded'`,
  );
  return summary ?? { retainedCount: 0, offeredCount: 0 };
}

/** Returns whether one tap may upload record with the others. */
export function isSafeToUpload({ state, isConflicting }: RetainedRecord): boolean {
  return state === 'offered' && !isConflicting;
}

export interface LostInvoiceCounter {
  settingId: Id;
  invoiceCounter: number;
}

export function findLostInvoiceCounter(reader: RecordReader): Promise<LostInvoiceCounter | undefined> {
  return reader
    .select<LostInvoiceCounter>(
      [],
      `SELECT id AS settingId, lost_invoice_counter AS invoiceCounter FROM pull_state, records
       WHERE lost_invoice_counter > 0 AND entity = 'setting'`,
    )
    .then(([counter]) => counter);
}
