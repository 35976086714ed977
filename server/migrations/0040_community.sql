-- Up Migration

-- 5 is HIDING_REPORT_COUNT. A query uses these indexes only when it has the same condition.
CREATE INDEX setlists_newest_index ON setlists (published_at DESC, id)
  WHERE visibility = 'public' AND report_count < 5;
CREATE INDEX setlists_most_copied_index ON setlists (copy_count DESC, published_at DESC, id)
  WHERE visibility = 'public' AND report_count < 5;
CREATE INDEX setlists_language_index ON setlists (language)
  WHERE visibility = 'public' AND report_count < 5;
CREATE INDEX setlists_reported_index ON setlists (published_at)
  WHERE visibility = 'public' AND report_count >= 5;

CREATE TABLE setlist_reports (
  setlist_id uuid NOT NULL REFERENCES setlists (id) ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  reason text NOT NULL,
  -- A dismissed report keeps its row, so the same member cannot report the setlist again.
  is_dismissed boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (setlist_id, user_id)
);
CREATE INDEX setlist_reports_user_index ON setlist_reports (user_id);

-- The token is not hashed, because the owner can show the link again on any device.
CREATE TABLE setlist_links (
  setlist_id uuid PRIMARY KEY REFERENCES setlists (id) ON DELETE CASCADE,
  token text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL DEFAULT now()
);
