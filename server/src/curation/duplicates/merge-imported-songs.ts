import { listReplacements } from '@stuti/core/curation/adjust-setlist-item';
import { findCandidateIds } from '@stuti/core/curation/find-candidates';
import { createFingerprint } from '@stuti/core/curation/fingerprint';
import { planMerges, type MergeContext, type MergePlan } from '@stuti/core/curation/plan-merges';
import { SongProfile } from '@stuti/core/curation/song-profile';
import type { Song } from '@stuti/types';
import type { ImportedSong } from '../../catalog/import-songs';
import type { Queryable } from '../../database/pool';
import { findStoredSongs } from '../editor-song-queries';
import { findSongIdsByHash, saveFingerprints, type Fingerprint } from '../fingerprint-queries';
import { adjustSetlists } from './adjust-setlists';
import { listDistinctPairs, saveDoubtfulPairs } from './pair-queries';
import { saveMerges, unlinkDuplicates } from './save-merges';

interface SongAnalysis {
  profile: SongProfile;
  hashes: number[];
}

const analysesBySong = new WeakMap<Song, SongAnalysis>();

/** Analyzes the published songs. Results are cached, so an import can call this ahead of time. */
export function analyzeSongs(songs: Song[]): SongAnalysis[] {
  return songs
    .filter(({ status }) => status === 'published')
    .map((song) => {
      if (!analysesBySong.has(song)) {
        const profile = new SongProfile(song);
        analysesBySong.set(song, { profile, hashes: createFingerprint(profile) });
      }
      return analysesBySong.get(song)!;
    });
}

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

/** Compares new songs with the catalog, and stores their fingerprints. */
async function findDuplicates(
  client: Queryable,
  songs: Song[],
  exportedIds: Set<string>,
): Promise<MergePlan> {
  const analyses = analyzeSongs(songs);
  const profiles = analyses.map(({ profile }) => profile);
  const hashesById = new Map(analyses.map(({ profile, hashes }) => [profile.song.id, hashes]));
  const songIds = [...hashesById.keys()];
  const songIdsByHash = await findSongIdsByHash(client, [...hashesById.values()].flat());
  const candidateIds = findCandidateIds(hashesById, songIdsByHash);
  const olderIds = [...candidateIds.values()].flat().filter((id) => !hashesById.has(id));
  const olderSongs = await findStoredSongs(client, olderIds);
  const areDistinct = await createDistinctTest(client, songIds, exportedIds);

  async function createPlan(): Promise<MergePlan> {
    const olderProfiles = Array.from(olderSongs.values(), ({ song }) => new SongProfile(song));
    const isEdited = (id: string): boolean => olderSongs.get(id)?.importHash === null;
    return planMerges({
      profiles: [...profiles, ...olderProfiles],
      candidateIds,
      isEdited,
      areDistinct,
    });
  }

  // Most songs have no candidate. The database stores their fingerprints while the rest are compared.
  const fingerprints = Array.from(hashesById, ([songId, hashes]) => ({ songId, hashes }));
  const hasCandidate = ({ songId }: Fingerprint): boolean => candidateIds.get(songId)!.length > 0;
  const [, plan] = await Promise.all([
    saveFingerprints(
      client,
      fingerprints.filter((fingerprint) => !hasCandidate(fingerprint)),
    ),
    createPlan(),
  ]);
  await saveFingerprints(
    client,
    fingerprints
      .filter(hasCandidate)
      .map(({ songId, hashes }) => ({ songId: plan.keptIds.get(songId) ?? songId, hashes })),
  );
  return plan;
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
  const writtenSongs = importedSongs.flatMap(({ song }) => song ?? []);
  if (writtenSongs.length === 0) return new Map();
  const releasedSongs = await releaseDuplicates(client, writtenSongs);
  const songs = [...writtenSongs, ...releasedSongs];
  const { merges, keptIds, doubtfulPairs } = await findDuplicates(client, songs, exportedIds);
  // A setlist item of a song that is merged again was adjusted the first time.
  const firstMerges = merges.filter(
    ({ duplicates }) => !duplicates.some((song) => releasedSongs.includes(song)),
  );
  await adjustSetlists(client, firstMerges.flatMap(listReplacements));
  await saveDoubtfulPairs(client, doubtfulPairs);
  await saveMerges(client, merges, null);
  return keptIds;
}
