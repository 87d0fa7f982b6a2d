-- Up Migration

CREATE TABLE refresh_tokens (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token_version integer NOT NULL,
  signed_in_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE INDEX refresh_tokens_user_index ON refresh_tokens (user_id);

-- A link names an email, not a user, because a sign-in link can create the account.
CREATE TABLE magic_links (
  token_hash bytea PRIMARY KEY,
  purpose text NOT NULL CHECK (purpose IN ('sign-in', 'confirm-email')),
  email text NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE files (
  kitchen_id uuid NOT NULL REFERENCES kitchens ON DELETE CASCADE,
  file_key text NOT NULL,
  mime text NOT NULL,
  bytes bytea NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (kitchen_id, file_key)
);

-- Photos and PDFs are compressed already.
ALTER TABLE files ALTER COLUMN bytes SET STORAGE EXTERNAL;
