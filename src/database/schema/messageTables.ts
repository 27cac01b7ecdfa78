/** Orders a thread. A message that the server has not received has no sequence, and sorts last. */
export const MESSAGE_POSITION = `coalesce(data ->> 'sequence', ${Number.MAX_SAFE_INTEGER})`;

export const CREATE_MESSAGE_TABLES = `
  CREATE INDEX messages_by_position ON records (child_id, ${MESSAGE_POSITION}) WHERE entity = 'message';
  CREATE TABLE message_drafts (child_id TEXT PRIMARY KEY, text TEXT NOT NULL DEFAULT '', photo_id TEXT);
  CREATE TABLE handled_notification_taps (id TEXT PRIMARY KEY);
`;
