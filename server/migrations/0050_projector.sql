-- Up Migration

CREATE TABLE projector_sessions (
  code text PRIMARY KEY,
  host_user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  -- No foreign key: a setlist that was created offline can be presented before it is uploaded.
  setlist_id uuid,
  state jsonb NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE INDEX projector_sessions_host ON projector_sessions (host_user_id, expires_at);

-- The table that @socket.io/postgres-adapter expects, for messages too large for NOTIFY.
CREATE TABLE socket_io_attachments (
  id bigserial UNIQUE,
  created_at timestamptz DEFAULT now(),
  payload bytea
);
