export const assistantTables = `
CREATE TABLE assistant_exchanges (
  id TEXT PRIMARY KEY,
  request_text TEXT NOT NULL,
  reply_text TEXT,
  reply_audio_uri TEXT,
  status TEXT NOT NULL CHECK (status IN ('queued', 'sent', 'answered', 'failed')),
  setback TEXT,
  created_at INTEGER NOT NULL
);

CREATE TABLE devices (
  endpoint_id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  room TEXT NOT NULL,
  kind TEXT NOT NULL,
  capabilities TEXT NOT NULL,
  state TEXT NOT NULL,
  last_sync_at INTEGER NOT NULL
);

CREATE TABLE queued_commands (
  id TEXT PRIMARY KEY,
  command TEXT NOT NULL,
  created_at INTEGER NOT NULL
);
`
