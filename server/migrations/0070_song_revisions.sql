-- Up Migration

CREATE TABLE song_revisions (
  song_id uuid NOT NULL REFERENCES songs (id) ON DELETE CASCADE,
  song_updated_at timestamptz NOT NULL,
  kind text NOT NULL,
  editor_id uuid REFERENCES users (id) ON DELETE SET NULL,
  -- The Song after the change, in the shape of format_version.
  song json NOT NULL,
  format_version integer NOT NULL DEFAULT 1,
  PRIMARY KEY (song_id, song_updated_at)
)
WITH (toast_tuple_target = 8160);

CREATE INDEX song_revisions_editor_index ON song_revisions (editor_id) WHERE editor_id IS NOT NULL;

CREATE INDEX songs_hidden_index ON songs (updated_at DESC, id)
  WHERE status = 'hidden' AND merged_into_id IS NULL;
