CREATE TABLE bed_permits (
  household_id uuid NOT NULL,
  id uuid NOT NULL,
  issued_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  spent boolean NOT NULL DEFAULT false,
  cancelled boolean NOT NULL DEFAULT false,
  PRIMARY KEY (household_id, id)
);
