-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  display_name text NOT NULL DEFAULT '',
  role text NOT NULL DEFAULT 'member' CHECK (role IN ('member', 'editor')),
  ui_language text NOT NULL DEFAULT 'en',
  preferred_languages text[] NOT NULL DEFAULT '{}',
  accidental_pref text CHECK (accidental_pref IN ('sharp', 'flat')),
  created_at timestamptz NOT NULL DEFAULT now()
);

-- The hashes are keyed with the token secret, so a database dump reveals none of the values.
CREATE TABLE sign_in_codes (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  email_hash text NOT NULL,
  code_hash text NOT NULL,
  -- The network address that requested the code, its attempts, and those of all other addresses.
  address_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  foreign_attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);
CREATE INDEX sign_in_codes_email_hash_index ON sign_in_codes (email_hash);

-- One row per signed-in device. Deleting it revokes the device's access and refresh tokens.
CREATE TABLE auth_sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  -- The generation and id of the refresh token that was exchanged last.
  used_generation integer NOT NULL DEFAULT 0,
  used_token_id uuid,
  created_at timestamptz NOT NULL DEFAULT now(),
  expires_at timestamptz NOT NULL
);
CREATE INDEX auth_sessions_user_id_index ON auth_sessions (user_id);

-- Tells the other devices of a deleted account to erase their copy. A user's id is random, so its
-- hash reveals nothing about the person.
CREATE TABLE account_tombstones (
  user_id_hash bytea PRIMARY KEY,
  expires_at timestamptz NOT NULL
);
