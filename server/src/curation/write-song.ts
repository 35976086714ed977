import { pruneVariantLines } from '@stuti/core/curation/variant-lines';
import type { RevisionOptions, Song } from '@stuti/types';
import { lockCatalog, saveSongs, type SongWrite } from '../catalog/save-songs';
import { findSong, SONG_COLUMNS } from '../catalog/song-queries';
import type { Queryable } from '../database/pool';
import { createHttpError } from '../http/http-error';
import { getFingerprint, saveFingerprints } from './fingerprint-queries';

/** Stores the current version of each song, unless it is already a revision. */
async function recordRevisions(
  client: Queryable,
  songIds: string[],
  { kind, editorId }: RevisionOptions,
): Promise<void> {
  await client.query(
    `INSERT INTO song_revisions (song_id, song_updated_at, kind, editor_id, song)
     SELECT id, date_trunc('milliseconds', updated_at), $2, $3,
       (SELECT to_json(song) FROM (SELECT ${SONG_COLUMNS}) AS song)
     FROM songs WHERE id = ANY ($1)
     ON CONFLICT DO NOTHING`,
    [songIds, kind, editorId],
  );
}

export async function saveSongRevisions(
  client: Queryable,
  songs: SongWrite[],
  options: RevisionOptions,
): Promise<void> {
  if (songs.length === 0) return;
  const songIds = songs.map(({ id }) => id);
  // An import records no revision, so its version is recorded just before it is replaced.
  await recordRevisions(client, songIds, { kind: 'import', editorId: null });
  await saveSongs(client, songs);
  await recordRevisions(client, songIds, options);
}

/** Inserts or replaces a song inside the caller's transaction, and records a revision. */
export async function writeSong(
  client: Queryable,
  song: SongWrite,
  options: RevisionOptions,
): Promise<Song> {
  const findStoredSong = (): Promise<Song | null> =>
    findSong(client, song.id, { includeHidden: true });
  await lockCatalog(client);
  const storedSong = await findStoredSong();
  const isMerged = storedSong !== null && storedSong.id !== song.id;
  if (isMerged) throw createHttpError('stale_song');
  const variantLines = pruneVariantLines(song, storedSong?.body);
  await saveSongRevisions(client, [{ ...song, variantLines }], options);
  await saveFingerprints(client, [getFingerprint(song)]);
  return (await findStoredSong())!;
}
