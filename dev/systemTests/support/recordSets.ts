import type { Database } from '@/database/Database';
import type { RecordFields, SyncRecord } from '@/types/api';

/** Maps "<entity> <id>" to a record, so that an assertion's diff names the records that differ. */
type RecordSet = Record<string, RecordFields>;

export function toRecordSet(records: Pick<SyncRecord, 'entity' | 'id' | 'fields'>[]): RecordSet {
  return Object.fromEntries(records.flatMap(({ entity, id, fields }) => (fields ? [[`${entity} ${id}`, fields]] : [])));
}

/** Returns every record that the device's screens can read. */
export async function readLocalRecords(database: Database): Promise<RecordSet> {
  const rows = await database.read((reader) =>
    reader.select<{ entity: string; id: string; data: string }>([], 'SELECT * FROM records WHERE data IS NOT NULL'),
  );
  return toRecordSet(rows.map(({ entity, id, data }) => ({ entity, id, fields: JSON.parse(data) })));
}
