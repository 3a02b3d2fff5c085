export const symbolTables = `
CREATE TABLE symbol_pages (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  row_count INTEGER NOT NULL,
  column_count INTEGER NOT NULL,
  opens_first INTEGER NOT NULL,
  follows_language INTEGER NOT NULL,
  deleted_at INTEGER,
  deleted_with TEXT
);

CREATE TABLE symbol_tiles (
  id TEXT PRIMARY KEY,
  page_id TEXT NOT NULL,
  position INTEGER NOT NULL,
  label TEXT NOT NULL,
  spoken_text TEXT NOT NULL,
  picture TEXT,
  word_class TEXT NOT NULL,
  opens_page_id TEXT,
  action TEXT,
  hidden INTEGER NOT NULL,
  follows_language INTEGER NOT NULL,
  deleted_at INTEGER
);
`
