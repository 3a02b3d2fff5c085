export const wordTables = `
CREATE TABLE vocab_words (
  id TEXT PRIMARY KEY,
  word TEXT NOT NULL,
  source TEXT NOT NULL CHECK (source IN ('custom', 'learned')),
  frequency INTEGER NOT NULL DEFAULT 0,
  last_used_at INTEGER
);

CREATE TABLE ngrams (
  id TEXT PRIMARY KEY,
  context TEXT NOT NULL,
  next TEXT NOT NULL,
  count INTEGER NOT NULL
);
`
