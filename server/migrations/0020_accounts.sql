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
