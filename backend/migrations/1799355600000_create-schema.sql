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
  last_sequence integer NOT NULL DEFAULT 0,
  -- Only tokens issued with this version are valid. It is on the row that every sync reads anyway.
  token_version integer NOT NULL DEFAULT 0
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
  -- The size of the write as JSON, which bounds a pull page.
  byte_count integer NOT NULL,
  PRIMARY KEY (kitchen_id, sequence)
);

-- These two do not start with kitchen_id. With statistics that predate a kitchen, the planner rates
-- all such indexes alike, and may scan the kitchen's whole history in the wrong one.
CREATE UNIQUE INDEX record_versions_write_index ON record_versions (id, kitchen_id);
CREATE INDEX record_versions_record_index ON record_versions (record_id);

CREATE INDEX record_versions_staff_index ON record_versions (kitchen_id, sequence)
WHERE table_name = 'staff';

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

CREATE TRIGGER record_versions_no_truncate
BEFORE TRUNCATE ON record_versions
FOR EACH STATEMENT EXECUTE FUNCTION reject_record_version_change();
