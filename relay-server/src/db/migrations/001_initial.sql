CREATE TABLE secret_check (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  fingerprint text NOT NULL
);

CREATE TABLE pending_links (
  code_hash text PRIMARY KEY,
  refresh_hash text NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL
);

CREATE TABLE households (
  id uuid PRIMARY KEY,
  refresh_hash text NOT NULL UNIQUE,
  sealed_credentials text,
  linked_at timestamptz NOT NULL,
  collected boolean NOT NULL DEFAULT false,
  turns jsonb NOT NULL DEFAULT '{}'
);
CREATE INDEX ON households (linked_at) WHERE NOT collected;

CREATE TABLE requests (
  household_id uuid NOT NULL,
  request_id uuid NOT NULL,
  fingerprint text NOT NULL,
  sealed_outcome text,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (household_id, request_id)
);
CREATE INDEX ON requests (expires_at);

CREATE TABLE support_threads (
  id uuid PRIMARY KEY,
  token_hash text NOT NULL UNIQUE,
  last_at timestamptz,
  waiting_since timestamptz
);
CREATE INDEX ON support_threads (waiting_since, last_at DESC) WHERE last_at IS NOT NULL;

CREATE TABLE support_messages (
  thread_id uuid NOT NULL REFERENCES support_threads ON DELETE CASCADE,
  id text NOT NULL,
  body text NOT NULL,
  from_user boolean NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (thread_id, created_at),
  CONSTRAINT support_message_id UNIQUE (thread_id, id)
);

CREATE TABLE staff_sessions (
  token_hash text PRIMARY KEY,
  expires_at timestamptz NOT NULL
);

-- rate-limiter-flexible needs these columns, in this order. `expire` is in epoch milliseconds.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
