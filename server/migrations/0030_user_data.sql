-- Up Migration

-- Every write to a user's data locks and raises this row, so revisions commit in order.
CREATE TABLE user_revisions (
  user_id uuid PRIMARY KEY REFERENCES users (id) ON DELETE CASCADE,
  revision bigint NOT NULL
);

-- Each step of a user's revision. A cursor inside a step was issued before a backup was restored.
CREATE TABLE revision_log (
  user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  revision bigint NOT NULL,
  previous_revision bigint NOT NULL,
  expires_at timestamptz NOT NULL DEFAULT now() + interval '30 days',
  PRIMARY KEY (user_id, revision)
);
CREATE INDEX revision_log_expiry_index ON revision_log (expires_at);

CREATE FUNCTION log_user_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO revision_log (user_id, revision, previous_revision)
  VALUES (NEW.user_id, NEW.revision, coalesce(OLD.revision, 0));
  RETURN NULL;
END $$;

CREATE TRIGGER user_revisions_log AFTER INSERT OR UPDATE ON user_revisions
  FOR EACH ROW EXECUTE FUNCTION log_user_revision();

CREATE TABLE setlists (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  name text NOT NULL,
  service_date date,
  notes text NOT NULL DEFAULT '',
  shares_notes boolean NOT NULL DEFAULT false,
  visibility text NOT NULL DEFAULT 'private' CHECK (visibility IN ('private', 'public')),
  -- The most frequent language of its songs.
  language text,
  -- No foreign key: deleting the source must not write to other users' rows.
  copied_from_id uuid,
  copy_count integer NOT NULL DEFAULT 0,
  report_count integer NOT NULL DEFAULT 0,
  -- The edit time of each changed field, and the tombstones of removed items.
  field_times jsonb NOT NULL DEFAULT '{}',
  removed_item_ids uuid[] NOT NULL DEFAULT '{}',
  revision bigint NOT NULL DEFAULT 1,
  -- The first publication. Publishing again does not move a setlist to the top of "newest".
  published_at timestamptz,
  updated_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX setlists_owner_revision_index ON setlists (owner_id, revision);

CREATE TABLE setlist_items (
  setlist_id uuid NOT NULL REFERENCES setlists (id) ON DELETE CASCADE,
  id uuid NOT NULL,
  song_id uuid NOT NULL REFERENCES songs (id),
  -- A fractional index. `position` is the zero-based rank of (sort_key, id).
  sort_key text NOT NULL,
  position integer NOT NULL,
  key_override text,
  note text NOT NULL DEFAULT '',
  section_order text[] NOT NULL DEFAULT '{}',
  PRIMARY KEY (setlist_id, id)
);
CREATE INDEX setlist_items_song_index ON setlist_items (song_id);

CREATE TABLE setlist_tombstones (
  user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  setlist_id uuid NOT NULL,
  revision bigint NOT NULL,
  PRIMARY KEY (user_id, setlist_id)
);

-- A row with is_favorite = false is a tombstone.
CREATE TABLE favorites (
  user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  song_id uuid NOT NULL REFERENCES songs (id),
  is_favorite boolean NOT NULL,
  updated_at_ms bigint NOT NULL,
  revision bigint NOT NULL,
  PRIMARY KEY (user_id, song_id)
);
CREATE INDEX favorites_song_index ON favorites (song_id);

-- A list is bounded and always read whole, so it is one row.
CREATE TABLE history_lists (
  user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('song', 'search', 'setlist')),
  entries jsonb NOT NULL,
  tombstones jsonb NOT NULL,
  cleared_at_ms bigint NOT NULL,
  revision bigint NOT NULL,
  PRIMARY KEY (user_id, kind)
);

-- The outcome of each synced edit, so that a repeated request gets the same answer.
CREATE TABLE edit_receipts (
  user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  edit_id uuid NOT NULL,
  updated_at_ms bigint NOT NULL,
  refusal_code text,
  expires_at timestamptz NOT NULL DEFAULT now() + interval '30 days',
  PRIMARY KEY (user_id, edit_id)
);
CREATE INDEX edit_receipts_expiry_index ON edit_receipts (expires_at);
