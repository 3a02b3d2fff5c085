CREATE TABLE intercoms (
  id uuid PRIMARY KEY,
  token_hash text NOT NULL UNIQUE,
  seen_at timestamptz NOT NULL DEFAULT now(),
  call_id text,
  called_at timestamptz,
  calling boolean NOT NULL DEFAULT false,
  answered_by uuid
);

CREATE TABLE intercom_invites (
  intercom_id uuid PRIMARY KEY REFERENCES intercoms ON DELETE CASCADE,
  listener_id uuid NOT NULL,
  code_hash text NOT NULL UNIQUE,
  sealed_names text NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE intercom_listeners (
  id uuid PRIMARY KEY,
  intercom_id uuid NOT NULL REFERENCES intercoms ON DELETE CASCADE,
  token_hash text NOT NULL UNIQUE,
  sealed_names text NOT NULL,
  paired_at timestamptz NOT NULL DEFAULT now(),
  heard_at timestamptz NOT NULL DEFAULT '-infinity',
  ringing_for text
);
CREATE INDEX ON intercom_listeners (intercom_id);

-- Delivery erases `sealed_body`. What is left is the receipt, and keeps a repeat out.
CREATE TABLE intercom_messages (
  listener_id uuid NOT NULL REFERENCES intercom_listeners ON DELETE CASCADE,
  to_app boolean NOT NULL,
  id text NOT NULL,
  place bigint GENERATED ALWAYS AS IDENTITY,
  sealed_body text,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (listener_id, to_app, id)
);
CREATE INDEX ON intercom_messages (expires_at);
