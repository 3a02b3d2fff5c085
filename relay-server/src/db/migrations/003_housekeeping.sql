ALTER TABLE households ADD COLUMN used_at timestamptz NOT NULL DEFAULT now();
CREATE INDEX ON households (used_at);

-- Access to homes that have yet to be told that their link has ended.
CREATE TABLE revocations (
  id uuid PRIMARY KEY,
  sealed_credentials text,
  next_try_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);

ALTER TABLE support_threads
  ADD COLUMN used_at timestamptz NOT NULL DEFAULT now(),
  ADD COLUMN last_asked_at timestamptz;
UPDATE support_threads SET last_asked_at = last_at WHERE waiting_since IS NOT NULL;
CREATE INDEX ON support_threads (used_at);
