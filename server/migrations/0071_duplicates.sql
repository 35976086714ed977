-- Up Migration

-- Songs that share a hash are compared. There is no foreign key, which would double the cost of
-- an insert: a stale row only causes one needless comparison.
CREATE TABLE song_fingerprints (
  hash integer NOT NULL,
  song_id uuid NOT NULL,
  PRIMARY KEY (hash, song_id)
);

CREATE TABLE song_merges (
  duplicate_id uuid PRIMARY KEY REFERENCES songs (id) ON DELETE CASCADE,
  kept_id uuid NOT NULL REFERENCES songs (id) ON DELETE CASCADE,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  -- The revision of the kept song that this merge changed.
  base_updated_at timestamptz NOT NULL,
  -- The revision of the kept song that holds none of its current duplicates.
  original_updated_at timestamptz NOT NULL,
  -- The digest of the merged song, by which an import recognizes this catalog's own export.
  result_hash text NOT NULL
);

CREATE INDEX song_merges_kept_index ON song_merges (kept_id);

CREATE TABLE duplicate_pairs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  first_song_id uuid NOT NULL REFERENCES songs (id) ON DELETE CASCADE,
  second_song_id uuid NOT NULL REFERENCES songs (id) ON DELETE CASCADE,
  -- Why the pair awaits an editor. NULL once an editor has kept the songs apart.
  reason text,
  similarity real NOT NULL DEFAULT 0
);

CREATE UNIQUE INDEX duplicate_pairs_songs_index ON duplicate_pairs (
  least(first_song_id, second_song_id), greatest(first_song_id, second_song_id)
);
CREATE INDEX duplicate_pairs_first_index ON duplicate_pairs (first_song_id);
CREATE INDEX duplicate_pairs_second_index ON duplicate_pairs (second_song_id);
