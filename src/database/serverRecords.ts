import type { RecordFields, SyncRecord } from '@/types/api';
import { listRecordEntries, type OutboxEntry, type RecordKey } from './outbox/outboxEntries';
import { settleRetainedCopies } from './restore/retention';
import type { Transaction } from './Transaction';

export const HAS_OUTBOX_ENTRY =
  'EXISTS (SELECT 1 FROM outbox WHERE record_id = records.id AND entity = records.entity)';
/** The copy to which the outbox is applied. */
const BASE_DATA = `nullif(coalesce(retained_data, server_data), 'null')`;
const IS_IN_KEY_LIST = `(entity, id) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))`;

function listEntities(items: { entity: string }[]): string[] {
  return Array.from(new Set(items.map((item) => item.entity)));
}

function applyEntries(serverCopy: RecordFields | null, entries: OutboxEntry[]): RecordFields | null {
  let localCopy = serverCopy;
  for (const { operation, fields, state } of entries) {
    if (operation === 'create' || (operation === 'update' && localCopy)) {
      localCopy = { ...localCopy, ...fields };
    } else if (operation === 'delete' && state !== 'rejected') {
      localCopy = null;
    }
  }
  return localCopy;
}

/** Recomputes each record's local copy from its server copy and the outbox. */
export async function refreshLocalCopies<Catalog>(transaction: Transaction<Catalog>, keys: RecordKey[]): Promise<void> {
  const keyList = JSON.stringify(keys.map((key) => [key.entity, key.recordId]));
  await transaction.execute(
    listEntities(keys),
    `UPDATE records SET data = ${BASE_DATA}
     WHERE ${IS_IN_KEY_LIST} AND data IS NOT ${BASE_DATA} AND NOT ${HAS_OUTBOX_ENTRY}`,
    [keyList],
  );
  // Edits to a record that was deleted elsewhere stay readable until the user discards them, hence the coalesce.
  const changedRows = await transaction.select<RecordKey & { base: string | null }>(
    [],
    `SELECT entity, id AS recordId, coalesce(${BASE_DATA}, data) AS base FROM records
     WHERE ${IS_IN_KEY_LIST} AND ${HAS_OUTBOX_ENTRY}`,
    [keyList],
  );
  for (const row of changedRows) {
    const base = row.base === null ? null : (JSON.parse(row.base) as RecordFields);
    const localCopy = applyEntries(base, await listRecordEntries(transaction, row));
    await transaction.execute([row.entity], 'UPDATE records SET data = ? WHERE entity = ? AND id = ?', [
      localCopy && JSON.stringify(localCopy),
      row.entity,
      row.recordId,
    ]);
  }
}

/** Stores the server's copies, unless a higher revision is stored, and keeps unconfirmed local changes on top. */
export async function storeServerRecords(transaction: Transaction, records: SyncRecord[]): Promise<void> {
  if (records.length === 0) {
    return;
  }
  await transaction.execute(
    listEntities(records),
    `INSERT INTO records (entity, id, revision, generation, data, server_data)
     SELECT value ->> 'entity', value ->> 'id', value ->> 'revision', (SELECT generation FROM pull_state),
            value ->> 'fields', value ->> 'fields'
     FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE
       SET revision = excluded.revision, generation = excluded.generation, server_data = excluded.server_data
       WHERE excluded.revision >= records.revision`,
    [JSON.stringify(records)],
  );
  const keys = records.map((record) => ({ entity: record.entity, recordId: record.id }));
  await refreshLocalCopies(transaction, [...keys, ...(await settleRetainedCopies(transaction))]);
}
