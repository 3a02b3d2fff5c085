export const deviceAliases = `
ALTER TABLE devices ADD COLUMN other_names TEXT NOT NULL DEFAULT '{}';
`
