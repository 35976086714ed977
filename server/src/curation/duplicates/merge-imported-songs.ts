import { listReplacements } from '@stuti/core/curation/adjust-setlist-item';
import { findCandidateIds } from '@stuti/core/curation/find-candidates';
import { createFingerprint } from '@stuti/core/curation/fingerprint';
import { planMerges, type MergeContext } from '@stuti/core/curation/plan-merges';
import { SongProfile } from '@stuti/core/curation/song-profile';
import type { ImportedSong } from '../../catalog/import-songs';
import type { Queryable } from '../../database/pool';
import { findStoredSongs } from '../editor-song-queries';
import { findSongIdsByHash, saveFingerprints } from '../fingerprint-queries';
import { adjustSetlists } from './adjust-setlists';
import { listDistinctPairs, saveDoubtfulPairs } from './pair-queries';
import { saveMerges, unlinkDuplicates } from './save-merges';

/** An update replaces all that a song's duplicates added, so they are merged again. */
async function releaseDuplicates(client: Queryable, keptIds: string[]): Promise<string[]> {
  const { rows } = await client.query<{ id: string }>(
    'SELECT duplicate_id AS id FROM song_merges WHERE kept_id = ANY ($1) ORDER BY sequence',
    [keptIds],
  );
  const duplicateIds = rows.map(({ id }) => id);
  if (duplicateIds.length > 0) await unlinkDuplicates(client, duplicateIds);
  return duplicateIds;
}

async function createDistinctTest(
  client: Queryable,
  songIds: string[],
  exportedIds: Set<string>,
): Promise<MergeContext['areDistinct']> {
  const pairs = await listDistinctPairs(client, songIds);
  return (...ids) =>
    ids.every((id) => exportedIds.has(id)) ||
    pairs.some((pair) => ids.every((id) => pair.songIds.includes(id)));
}

/**
 * Merges the songs of one import transaction into their duplicates, and queues doubtful pairs.
 * The songs of `exportedIds` were apart in the catalog that exported them, and stay apart.
 * Returns the id of the kept song for each merged song.
 */
export async function mergeImportedSongs(
  client: Queryable,
  importedSongs: ImportedSong[],
  exportedIds: Set<string>,
): Promise<Map<string, string>> {
  const writtenIds = importedSongs
    .filter(({ outcome }) => outcome !== 'unchanged')
    .map(({ id }) => id);
  if (writtenIds.length === 0) return new Map();
  const releasedIds = await releaseDuplicates(client, writtenIds);
  const songIds = [...writtenIds, ...releasedIds];
  const newSongs = await findStoredSongs(client, songIds);
  const newProfiles = songIds
    .map((id) => newSongs.get(id)!.song)
    .filter(({ status }) => status === 'published')
    .map((song) => new SongProfile(song));

  const hashesById = new Map(
    newProfiles.map((profile) => [profile.song.id, createFingerprint(profile)]),
  );
  const songIdsByHash = await findSongIdsByHash(client, [...hashesById.values()].flat());
  const candidateIds = findCandidateIds(hashesById, songIdsByHash);
  const olderIds = [...candidateIds.values()].flat().filter((id) => !newSongs.has(id));
  const olderSongs = await findStoredSongs(client, olderIds);
  const storedSongs = new Map([...newSongs, ...olderSongs]);

  const { merges, keptIds, doubtfulPairs } = planMerges({
    profiles: [
      ...newProfiles,
      ...Array.from(olderSongs.values(), ({ song }) => new SongProfile(song)),
    ],
    candidateIds,
    isEdited: (id) => storedSongs.get(id)!.importHash === null,
    areDistinct: await createDistinctTest(client, songIds, exportedIds),
  });

  // A setlist item of a song that is merged again was adjusted the first time.
  const firstMerges = merges.filter(
    ({ duplicates }) => !duplicates.some(({ id }) => releasedIds.includes(id)),
  );
  await adjustSetlists(client, firstMerges.flatMap(listReplacements));
  await saveDoubtfulPairs(client, doubtfulPairs);
  await saveMerges(client, merges, storedSongs, null);
  await saveFingerprints(
    client,
    Array.from(hashesById, ([id, hashes]) => ({ songId: keptIds.get(id) ?? id, hashes })),
  );
  return keptIds;
}
