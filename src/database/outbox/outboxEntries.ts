import type { ErrorBody, Id, Mutation, RecordFields } from '@/types/api';
import type { RecordReader } from '../RecordReader';
import type { SqlValue } from '../sqlConnection';

/** Changes whenever the outbox does. */
export const OUTBOX_TOPIC = 'outbox';
/** Changes when the outbox gains something to upload. */
export const UPLOAD_TOPIC = 'outboxUpload';
/** Changes when the outbox gains or loses a rejected entry. */
export const REJECTION_TOPIC = 'outboxRejection';

export interface RecordKey {
  entity: string;
  recordId: Id;
}

export interface OutboxEntry extends Mutation {
  /** The server may already have applied a `sent` entry, so it must be repeated unchanged. */
  state: 'unsent' | 'sent' | 'blocked' | 'rejected';
  error: ErrorBody | null;
}

type OutboxRow = Omit<OutboxEntry, 'fields' | 'error'> & { fields: string; error: string | null };

/** Returns the entries that match the SQL condition, oldest first. */
export async function listOutboxEntries<Catalog>(
  reader: RecordReader<Catalog>,
  condition: string,
  parameters: SqlValue[] = [],
  limit = -1,
): Promise<OutboxEntry[]> {
  const rows = await reader.select<OutboxRow>(
    [OUTBOX_TOPIC],
    `SELECT mutation_id AS mutationId, entity, record_id AS recordId, operation, fields, state, error
     FROM outbox WHERE ${condition} ORDER BY sequence LIMIT ${limit}`,
    parameters,
  );
  return rows.map((row) => ({
    ...row,
    fields: JSON.parse(row.fields) as RecordFields,
    error: row.error === null ? null : (JSON.parse(row.error) as ErrorBody),
  }));
}

export function listRecordEntries<Catalog>(reader: RecordReader<Catalog>, key: RecordKey): Promise<OutboxEntry[]> {
  return listOutboxEntries(reader, 'record_id = ? AND entity = ?', [key.recordId, key.entity]);
}

export function isRefused(entry: OutboxEntry): boolean {
  return entry.state === 'rejected' || entry.state === 'blocked';
}
