import { CREATE_ATTENDANCE_INDEXES } from './schema/attendanceIndexes';
import { CREATE_BOOKKEEPING_INDEXES } from './schema/bookkeepingIndexes';
import { CREATE_CARE_INDEXES } from './schema/careIndexes';
import { CREATE_CONTRACT_INDEXES } from './schema/contractIndexes';
import { CREATE_INVOICE_INDEXES } from './schema/invoiceIndexes';
import { CREATE_MESSAGE_TABLES } from './schema/messageTables';
import { CREATE_OBSERVATION_INDEXES } from './schema/observationIndexes';
import { CREATE_PAYMENT_INDEXES } from './schema/paymentIndexes';
import { CREATE_PHOTO_TABLES } from './schema/photoTables';
import { CREATE_SCHEDULE_INDEXES } from './schema/scheduleIndexes';
import { ADD_RESTORE_COLUMNS } from './schema/restoreColumns';
import { CREATE_SYNC_TABLES } from './schema/syncTables';
import { CREATE_VISIT_TIMES_INDEX } from './schema/visitTimesIndex';
import { runInTransaction, type SqlConnection } from './sqlConnection';

/** A database's user_version is the number of entries that it has run. Append only: never edit a released entry. */
export const MIGRATIONS: readonly string[] = [
  CREATE_SYNC_TABLES,
  CREATE_ATTENDANCE_INDEXES,
  CREATE_INVOICE_INDEXES,
  CREATE_PHOTO_TABLES,
  CREATE_OBSERVATION_INDEXES,
  CREATE_PAYMENT_INDEXES,
  CREATE_MESSAGE_TABLES,
  CREATE_SCHEDULE_INDEXES,
  CREATE_BOOKKEEPING_INDEXES,
  ADD_RESTORE_COLUMNS,
  CREATE_CONTRACT_INDEXES,
  CREATE_CARE_INDEXES,
  CREATE_VISIT_TIMES_INDEX,
];

export async function migrateDatabase(connection: SqlConnection, migrations = MIGRATIONS): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > migrations.length) {
    throw new Error(`Database version ${version} is newer than the supported version ${migrations.length}`);
  }
  if (version < migrations.length) {
    await runInTransaction(connection, () =>
      connection.execAsync(`${migrations.slice(version).join(';\n')}; PRAGMA user_version = ${migrations.length}`),
    );
  }
}
