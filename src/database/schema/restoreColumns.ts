export const ADD_RESTORE_COLUMNS = `
  -- The copy that the server sent before its database was restored, or the JSON null for a deletion. While it is set,
  -- it replaces server_data as the base of the local copy.
  ALTER TABLE records ADD COLUMN retained_data TEXT;
  ALTER TABLE records ADD COLUMN retained_state TEXT CHECK (retained_state IN ('offered', 'kept', 'uploaded'));
  -- The revision of retained_data, which orders the upload.
  ALTER TABLE records ADD COLUMN retained_revision INTEGER;
  -- A server copy above this revision was changed by someone else after the restore.
  ALTER TABLE records ADD COLUMN retained_base_revision INTEGER;
  CREATE INDEX retained_records ON records (retained_revision) WHERE retained_data IS NOT NULL;
  -- The highest invoice number from before a restore, until the server's counter has been raised to it.
  ALTER TABLE pull_state ADD COLUMN lost_invoice_counter INTEGER;
`;
