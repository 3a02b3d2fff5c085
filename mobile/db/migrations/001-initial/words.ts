const NEW_UUID = `(lower(printf('%s-%s-4%.3s-a%.3s-%s', hex(randomblob(4)), hex(randomblob(2)),
    hex(randomblob(2)), hex(randomblob(2)), hex(randomblob(6)))))`

export const wordTables = `
CREATE TABLE vocab_words (
  id TEXT PRIMARY KEY DEFAULT ${NEW_UUID},
  source TEXT NOT NULL CHECK (source IN ('custom', 'learned')),
  -- Empty for a custom word, which belongs to every language.
  language TEXT NOT NULL CHECK ((language = '') = (source = 'custom')),
  word TEXT NOT NULL,
  lower_case TEXT NOT NULL,
  say_as TEXT,
  frequency INTEGER NOT NULL DEFAULT 0,
  last_used_at INTEGER,
  deleted_at INTEGER
);
CREATE UNIQUE INDEX vocab_words_once ON vocab_words (language, lower_case)
  WHERE deleted_at IS NULL;

CREATE TABLE ngrams (
  id TEXT NOT NULL DEFAULT ${NEW_UUID},
  language TEXT NOT NULL,
  context TEXT NOT NULL,
  next TEXT NOT NULL,
  count INTEGER NOT NULL,
  PRIMARY KEY (language, context, next)
) WITHOUT ROWID;

CREATE TABLE learned_messages (
  language TEXT NOT NULL,
  words TEXT NOT NULL,
  text TEXT NOT NULL,
  count INTEGER NOT NULL,
  last_used_at INTEGER NOT NULL,
  PRIMARY KEY (language, words)
);
CREATE INDEX learned_messages_by_time ON learned_messages (language, last_used_at);
`
