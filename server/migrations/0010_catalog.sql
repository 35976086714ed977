-- Up Migration

CREATE TABLE songs (
  id uuid PRIMARY KEY,
  title text NOT NULL,
  alt_titles text[] NOT NULL DEFAULT '{}',
  language text NOT NULL,
  artists text[] NOT NULL DEFAULT '{}',
  songwriters text[] NOT NULL DEFAULT '{}',
  year integer,
  original_key text,
  capo integer,
  time_signature text,
  tempo_bpm integer,
  body text NOT NULL,
  variant_lines text[] NOT NULL DEFAULT '{}',
  has_chords boolean NOT NULL DEFAULT false,
  section_order text[] NOT NULL DEFAULT '{}',
  topics text[] NOT NULL DEFAULT '{}',
  facets jsonb NOT NULL DEFAULT '[]',
  books jsonb NOT NULL DEFAULT '[]',
  source text,
  rights text NOT NULL DEFAULT 'unknown' CHECK (rights IN ('public-domain', 'permission', 'unknown')),
  permission text,
  copyright text,
  status text NOT NULL CHECK (status IN ('published', 'hidden')),
  -- A merged duplicate keeps its hidden row, so its id and every reference to it still resolve.
  merged_into_id uuid REFERENCES songs (id),
  -- The digest of the imported record. NULL once an editor saves the song; imports then skip it.
  import_hash text,
  -- The position in the change feed, assigned by a trigger.
  revision bigint NOT NULL DEFAULT 0,
  updated_at timestamptz NOT NULL DEFAULT now()
)
-- Indic lyrics pass the default 2 KB, beyond which each write compresses and each read decompresses.
WITH (toast_tuple_target = 8160);

CREATE INDEX songs_merged_into_id_index ON songs (merged_into_id) WHERE merged_into_id IS NOT NULL;
