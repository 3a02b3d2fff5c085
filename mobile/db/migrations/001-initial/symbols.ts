export const symbolTables = `
CREATE TABLE symbol_tiles (
  id TEXT PRIMARY KEY,
  label TEXT NOT NULL,
  spoken_text TEXT NOT NULL,
  image_uri TEXT,
  page INTEGER NOT NULL,
  position INTEGER NOT NULL
);
`
