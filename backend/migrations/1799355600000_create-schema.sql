-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  password_hash text,
  email_confirmed_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE kitchens (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_user_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
  plan text NOT NULL DEFAULT 'trial' CHECK (plan IN ('trial', 'lite', 'pro', 'expired')),
  trial_ends_at timestamptz NOT NULL,
  last_sequence integer NOT NULL DEFAULT 0
);

CREATE TABLE record_versions (
  kitchen_id uuid NOT NULL REFERENCES kitchens ON DELETE CASCADE,
  sequence integer NOT NULL,
  id uuid NOT NULL,
  table_name text NOT NULL,
  record_id uuid NOT NULL,
  parent_ids uuid[] NOT NULL,
  staff_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  received_at timestamptz(3) NOT NULL,
  payload jsonb NOT NULL,
  PRIMARY KEY (kitchen_id, sequence),
  UNIQUE (kitchen_id, id)
);

CREATE INDEX record_versions_record_index ON record_versions (kitchen_id, record_id);
CREATE INDEX record_versions_staff_index ON record_versions (kitchen_id) WHERE table_name = 'staff';

CREATE FUNCTION reject_record_version_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- In the cascade from account deletion, the kitchen row is already gone.
  IF TG_OP = 'DELETE' AND NOT EXISTS (SELECT FROM kitchens WHERE id = OLD.kitchen_id) THEN
    RETURN OLD;
  END IF;
  RAISE EXCEPTION 'record_versions is append-only: % is not allowed', TG_OP;
END;
$$;

CREATE TRIGGER record_versions_append_only
BEFORE UPDATE OR DELETE ON record_versions
FOR EACH ROW EXECUTE FUNCTION reject_record_version_change();
