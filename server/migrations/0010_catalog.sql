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
  time_signature text,
  tempo_bpm integer,
  body text NOT NULL,
  has_chords boolean NOT NULL DEFAULT false,
  section_order text[] NOT NULL DEFAULT '{}',
  topics text[] NOT NULL DEFAULT '{}',
  books jsonb NOT NULL DEFAULT '[]',
  source text,
  rights text NOT NULL DEFAULT 'unknown' CHECK (rights IN ('public-domain', 'permission', 'unknown')),
  permission text,
  copyright text,
  status text NOT NULL CHECK (status IN ('published', 'hidden')),
  -- A merged duplicate keeps its hidden row, so its id and every reference to it still resolve.
  merged_into_id uuid REFERENCES songs (id),
  updated_at timestamptz NOT NULL DEFAULT now()
);
