export const coreTables = `
CREATE TABLE profile (
  only_row INTEGER PRIMARY KEY CHECK (only_row = 1),
  id TEXT NOT NULL,
  settings TEXT NOT NULL,
  created_at INTEGER NOT NULL
);

CREATE TABLE device_values (
  name TEXT PRIMARY KEY,
  value TEXT NOT NULL
);

CREATE TABLE utterances (
  id TEXT PRIMARY KEY,
  text TEXT NOT NULL,
  spoken_at INTEGER NOT NULL,
  was_offline INTEGER NOT NULL
);
CREATE INDEX utterances_by_time ON utterances (spoken_at);
`
