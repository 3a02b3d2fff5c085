export const recordings = `
CREATE TABLE recordings (
  id TEXT PRIMARY KEY,
  text TEXT NOT NULL,
  file TEXT NOT NULL,
  updated_at INTEGER NOT NULL,
  deleted_at INTEGER
);
`
