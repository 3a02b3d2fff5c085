export const supportTables = `
CREATE TABLE chat_messages (
  position INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  body TEXT NOT NULL,
  from_user INTEGER NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('queued', 'sent', 'failed')),
  unread INTEGER NOT NULL,
  created_at INTEGER NOT NULL
);
CREATE INDEX chat_messages_queued ON chat_messages (position) WHERE status = 'queued';
CREATE INDEX chat_messages_unread ON chat_messages (position) WHERE unread = 1;
`
