export const CREATE_SYNC_TABLES = `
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
