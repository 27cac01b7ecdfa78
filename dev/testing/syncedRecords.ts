import type { Database } from '@/database/Database';
import { storeServerRecords } from '@/database/serverRecords';
import type { RecordCatalog, RecordFields } from '@/types/api';
import { buildSetting } from '../factories/records';
import { openTestDatabase } from './openTestDatabase';

type RecordsByEntity = { [Entity in keyof RecordCatalog]?: RecordCatalog[Entity][] };

/** Stores records as a pull does, so that the outbox stays empty. */
export function storeSyncedRecords(database: Database, recordsByEntity: RecordsByEntity): Promise<void> {
  const records = Object.entries(recordsByEntity).flatMap(([entity, entityRecords]) =>
    entityRecords.map((fields) => ({ entity, id: fields.id, revision: 1, fields: fields as RecordFields })),
  );
  return database.write((writer) => storeServerRecords(writer, records));
}

/** Returns a database that holds recordsByEntity, and the setting of buildSetting unless one is given. */
export async function openSyncedDatabase(recordsByEntity: RecordsByEntity): Promise<Database> {
  const database = await openTestDatabase();
  await storeSyncedRecords(database, { setting: [buildSetting()], ...recordsByEntity });
  return database;
}
