import { listReplacements } from '@stuti/core/curation/adjust-setlist-item';
import type { MergePlan } from '@stuti/core/curation/plan-merges';
import type { Song } from '@stuti/types';
import type { ImportedSong } from '../../catalog/import-songs';
import type { Queryable } from '../../database/pool';
import { findStoredSongs } from '../editor-song-queries';
import { saveSongRevisions } from '../write-song';
import { adjustSetlists } from './adjust-setlists';
import { findDuplicates } from './find-duplicates';
import { saveDoubtfulPairs } from './pair-queries';
import { saveMerges, unlinkDuplicates } from './save-merges';
import { updateImportedDuplicates } from './update-duplicates';

/** An update replaces all that a song's duplicates added, so they are merged again. */
async function releaseDuplicates(client: Queryable, keptSongs: Song[]): Promise<Song[]> {
  const { rows } = await client.query<{ id: string }>(
    'SELECT duplicate_id AS id FROM song_merges WHERE kept_id = ANY ($1) ORDER BY sequence',
    [keptSongs.map(({ id }) => id)],
  );
  if (rows.length === 0) return [];
  const duplicateIds = rows.map(({ id }) => id);
  await unlinkDuplicates(client, duplicateIds);
  const storedSongs = await findStoredSongs(client, duplicateIds);
  return duplicateIds.map((id) => storedSongs.get(id)!.song);
}

async function applyMergePlan(
  client: Queryable,
  { merges, doubtfulPairs, hiddenCopies }: MergePlan,
  releasedSongs: Song[] = [],
): Promise<void> {
  // A setlist item of a song that is merged again was adjusted the first time.
  const firstMerges = merges.filter(
    ({ duplicates }) => !duplicates.some((song) => releasedSongs.includes(song)),
  );
  await adjustSetlists(client, firstMerges.flatMap(listReplacements));
  await saveDoubtfulPairs(client, doubtfulPairs);
  await saveMerges(client, merges, null);
  await saveSongRevisions(client, hiddenCopies, { kind: 'hide', editorId: null });
}

/**
 * Merges the songs of one import transaction into their duplicates, queues doubtful pairs, and
 * hides the copies of songs that an editor hid. `songs` holds the final outcomes.
 */
export async function mergeImportedSongs(
  client: Queryable,
  importedSongs: ImportedSong[],
  exportedIds: ReadonlySet<string>,
): Promise<Pick<MergePlan, 'keptIds' | 'hiddenCopies'> & { songs: ImportedSong[] }> {
  const songs = await updateImportedDuplicates(client, importedSongs);
  const writtenSongs = importedSongs.flatMap(({ song }) => song ?? []);
  if (writtenSongs.length === 0) return { songs, keptIds: new Map(), hiddenCopies: [] };
  const releasedSongs = await releaseDuplicates(client, writtenSongs);
  const newSongs = importedSongs.filter(({ song, wasPublished }) => song && !wasPublished);
  const options = { exportedIds, hideableIds: new Set(newSongs.map(({ id }) => id)) };
  const plan = await findDuplicates(client, [...writtenSongs, ...releasedSongs], options);
  await applyMergePlan(client, plan, releasedSongs);
  return { ...plan, songs };
}

/** A hidden song is never merged, so it is compared with the catalog when an editor restores it. */
export async function mergeRestoredSong(client: Queryable, song: Song): Promise<void> {
  await applyMergePlan(client, await findDuplicates(client, [song]));
}
