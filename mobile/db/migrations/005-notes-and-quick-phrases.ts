export const notesAndQuickPhrases = `
CREATE TABLE notes (
  id TEXT PRIMARY KEY,
  label TEXT NOT NULL,
  text TEXT NOT NULL,
  bookmark INTEGER NOT NULL,
  updated_at INTEGER NOT NULL,
  deleted_at INTEGER
);

CREATE TABLE quick_phrases (
  id TEXT PRIMARY KEY,
  text TEXT NOT NULL,
  shown_as TEXT NOT NULL,
  updated_at INTEGER NOT NULL,
  deleted_at INTEGER
);
`
