export const supportTables = `
CREATE TABLE chat_messages (
  id TEXT PRIMARY KEY,
  body TEXT NOT NULL,
  from_user INTEGER NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('queued', 'sent', 'failed')),
  created_at INTEGER NOT NULL
);
`
