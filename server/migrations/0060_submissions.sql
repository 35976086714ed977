-- Up Migration

-- Suggestions and contributions share one review queue and one life cycle.
CREATE TABLE submissions (
  id uuid PRIMARY KEY,
  -- The only link between a member and their approved song, which stays when this row goes.
  user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('suggestion', 'contribution')),
  -- A SuggestionContent or a ContributionContent. It never changes.
  content jsonb NOT NULL,
  status text NOT NULL DEFAULT 'pending'
    CHECK (status IN ('pending', 'accepted', 'added', 'approved', 'rejected', 'withdrawn')),
  reason text,
  song_id uuid REFERENCES songs (id) ON DELETE SET NULL,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);

CREATE INDEX submissions_user_index ON submissions (user_id, created_at DESC);
CREATE INDEX submissions_open_index ON submissions (status, created_at)
  WHERE status IN ('pending', 'accepted');
CREATE INDEX submissions_song_index ON submissions (song_id) WHERE song_id IS NOT NULL;
