export const editTimes = `
ALTER TABLE symbol_pages ADD COLUMN updated_at INTEGER NOT NULL DEFAULT 0;
ALTER TABLE symbol_tiles ADD COLUMN updated_at INTEGER NOT NULL DEFAULT 0;
`
