export const CREATE_PHOTO_TABLES = `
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
