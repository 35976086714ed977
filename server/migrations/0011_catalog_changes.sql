-- Up Migration

-- The change feed of published songs. Search indexes and downloaded languages follow it.
CREATE SEQUENCE catalog_revisions;

CREATE INDEX songs_revision_index ON songs (revision) WHERE status = 'published';
CREATE INDEX songs_language_revision_index ON songs (language, revision) WHERE status = 'published';

-- A song that left a language's published songs: hidden, merged, deleted or given another language.
CREATE TABLE song_removals (
  revision bigint PRIMARY KEY,
  language text NOT NULL,
  song_id uuid NOT NULL
);

CREATE INDEX song_removals_language_index ON song_removals (language, revision);

-- Writers hold this lock until they commit, so revisions become visible in ascending order and a
-- cursor never passes an uncommitted change.
CREATE FUNCTION lock_catalog() RETURNS void LANGUAGE sql AS $$
  SELECT pg_advisory_xact_lock(hashtext('stuti.catalog'));
$$;

CREATE FUNCTION begin_catalog_write() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM lock_catalog();
  -- Revisions follow the clock, so they stay ahead of devices' cursors after a backup is restored.
  PERFORM setval('catalog_revisions', greatest(
    nextval('catalog_revisions'),
    (extract(epoch FROM clock_timestamp()) * 1000000)::bigint
  ));
  RETURN NULL;
END $$;

CREATE FUNCTION record_song_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF OLD.status = 'published'
    AND (TG_OP = 'DELETE' OR NEW.status <> 'published' OR NEW.language <> OLD.language) THEN
    INSERT INTO song_removals VALUES (nextval('catalog_revisions'), OLD.language, OLD.id);
  END IF;
  IF TG_OP = 'DELETE' THEN
    RETURN OLD;
  END IF;
  NEW.revision := nextval('catalog_revisions');
  RETURN NEW;
END $$;

CREATE TRIGGER songs_begin_write BEFORE INSERT OR UPDATE OR DELETE ON songs
  FOR EACH STATEMENT EXECUTE FUNCTION begin_catalog_write();

CREATE TRIGGER songs_record_change BEFORE INSERT OR UPDATE OR DELETE ON songs
  FOR EACH ROW EXECUTE FUNCTION record_song_change();
