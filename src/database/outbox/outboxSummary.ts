import type { Id } from '@/types/api';
import { countPhotoUploads } from '../photoUploads';
import type { EntityName, RecordReader } from '../RecordReader';
import { OUTBOX_TOPIC } from './outboxEntries';

/** Written as a side effect of another action, so the user does not think of them as changes. */
const UNCOUNTED_ENTITIES: readonly string[] = ['auditEntry', 'readMark'] satisfies EntityName[];

export interface OutboxSummary {
  /** Has an entry for each record with mutations in the outbox. */
  recordStates: ReadonlyMap<Id, 'pending' | 'refused'>;
  /** The number of records and photos that are waiting for a connection. */
  pendingCount: number;
  /** The number of records that the server rejected or blocked. */
  refusedCount: number;
}

export async function getOutboxSummary(reader: RecordReader): Promise<OutboxSummary> {
  const rows = await reader.select<{ entity: string; recordId: Id; isRefused: number }>(
    [OUTBOX_TOPIC],
    `SELECT entity, record_id AS recordId, max(state IN ('rejected', 'blocked')) AS isRefused
     FROM outbox GROUP BY record_id, entity`,
  );
  const photoUploads = await countPhotoUploads(reader);
  const pendingRows = rows.filter((row) => !row.isRefused && !UNCOUNTED_ENTITIES.includes(row.entity));
  return {
    recordStates: new Map(rows.map((row) => [row.recordId, row.isRefused ? 'refused' : 'pending'])),
    pendingCount: pendingRows.length + photoUploads.pendingCount,
    refusedCount: rows.filter((row) => row.isRefused).length,
  };
}
