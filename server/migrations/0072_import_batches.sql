-- Up Migration

CREATE TABLE import_batches (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  editor_id uuid REFERENCES users (id) ON DELETE SET NULL,
  status text NOT NULL DEFAULT 'preview'
    CHECK (status IN ('preview', 'importing', 'imported', 'undoing', 'undone')),
  permission text,
  file_count integer NOT NULL DEFAULT 0,
  song_count integer NOT NULL DEFAULT 0,
  problem_count integer NOT NULL DEFAULT 0,
  unknown_rights_count integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  -- Only a preview expires.
  expires_at timestamptz DEFAULT now() + interval '7 days'
);

CREATE TABLE import_entries (
  batch_id uuid NOT NULL REFERENCES import_batches (id) ON DELETE CASCADE,
  index integer NOT NULL,
  path text NOT NULL,
  format text,
  -- The id of a song that comes from an export of a catalog.
  exported_id uuid,
  title text,
  language text,
  candidates text[],
  has_unknown_rights boolean NOT NULL,
  problem json,
  record json,
  outcome text,
  conflict text,
  song_id uuid,
  -- The digest that the import gave the song, or NULL when it wrote nothing. A song with another
  -- digest has changed since.
  import_hash text,
  -- The version that the import replaced.
  previous_song json,
  -- The shape of the json columns.
  format_version integer NOT NULL DEFAULT 1,
  PRIMARY KEY (batch_id, index)
)
WITH (toast_tuple_target = 8160);

CREATE INDEX import_entries_song_index ON import_entries (song_id) WHERE song_id IS NOT NULL;
