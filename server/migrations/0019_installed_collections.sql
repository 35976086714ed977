-- Up Migration

-- A row is written after a collection's last song, so an interrupted install is repeated.
CREATE TABLE installed_collections (
  name text PRIMARY KEY,
  commit text NOT NULL
);
