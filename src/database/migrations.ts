import { CREATE_INVOICE_INDEXES } from './invoiceIndexes';
import { CREATE_MESSAGE_TABLES } from './messageTables';
import { CREATE_PAYMENT_INDEXES } from './paymentIndexes';
import { runInTransaction, type SqlConnection } from './sqlConnection';

const CREATE_SYNC_TABLES = `
  CREATE TABLE records (
    entity TEXT NOT NULL,
    id TEXT NOT NULL,
    revision INTEGER NOT NULL DEFAULT 0,
    -- The value of pull_state.generation when the server last sent this record.
    generation INTEGER NOT NULL DEFAULT 0,
    -- The local copy: server_data with the outbox's mutations applied. NULL if deleted.
    data TEXT,
    server_data TEXT,
    child_id TEXT GENERATED ALWAYS AS (data ->> 'childId'),
    date TEXT GENERATED ALWAYS AS (data ->> 'date'),
    PRIMARY KEY (entity, id)
  );
  CREATE INDEX records_by_child ON records (entity, child_id, date);
  CREATE INDEX records_by_date ON records (entity, date);

  CREATE TABLE outbox (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    mutation_id TEXT NOT NULL UNIQUE,
    entity TEXT NOT NULL,
    record_id TEXT NOT NULL,
    operation TEXT NOT NULL,
    fields TEXT NOT NULL,
    state TEXT NOT NULL DEFAULT 'unsent' CHECK (state IN ('unsent', 'sent', 'blocked', 'rejected')),
    error TEXT
  );
  CREATE INDEX outbox_by_record ON outbox (record_id, entity);

  CREATE TABLE pull_state (
    cursor TEXT,
    generation INTEGER NOT NULL DEFAULT 0,
    reset_reason TEXT,
    has_recent_records INTEGER NOT NULL DEFAULT 0,
    has_history INTEGER NOT NULL DEFAULT 0,
    received_count INTEGER NOT NULL DEFAULT 0,
    total_count INTEGER NOT NULL DEFAULT 0
  );
  INSERT INTO pull_state DEFAULT VALUES;
`;

const CREATE_PHOTO_TABLES = `
  CREATE TABLE photo_uploads (
    id TEXT PRIMARY KEY,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    -- NULL until the record that lists the photo is saved.
    owner_entity TEXT,
    owner_id TEXT,
    -- The ErrorCode with which the server refused the photo.
    refusal_code TEXT
  );
  -- Holds one row while the image picker is open.
  CREATE TABLE pending_pick (id INTEGER PRIMARY KEY, details TEXT NOT NULL);
`;

const INDEX_OBSERVATION_FEEDBACK = `
  CREATE INDEX records_by_observation ON records (entity, data ->> 'observationId')
    WHERE data ->> 'observationId' IS NOT NULL;
`;

const INDEX_OPEN_ATTENDANCE = `
  CREATE INDEX open_attendance_by_date ON records (date) WHERE entity = 'attendance' AND data ->> 'checkOut' IS NULL;
`;

/** A database's user_version is the number of entries that it has run. Append only: never edit a released entry. */
export const MIGRATIONS: readonly string[] = [
  CREATE_SYNC_TABLES,
  INDEX_OPEN_ATTENDANCE,
  CREATE_INVOICE_INDEXES,
  CREATE_PHOTO_TABLES,
  INDEX_OBSERVATION_FEEDBACK,
  CREATE_PAYMENT_INDEXES,
  CREATE_MESSAGE_TABLES,
];

export async function migrate(connection: SqlConnection, migrations = MIGRATIONS): Promise<void> {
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
