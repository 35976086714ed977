import { findCandidateIds } from '@stuti/core/curation/find-candidates';
import { createFingerprint } from '@stuti/core/curation/fingerprint';
import { planMerges, type MergeContext, type MergePlan } from '@stuti/core/curation/plan-merges';
import { SongProfile } from '@stuti/core/curation/song-profile';
import type { Song } from '@stuti/types';
import type { Queryable } from '../../database/pool';
import { findStoredSongs } from '../editor-song-queries';
import { findSongIdsByHash, saveFingerprints } from '../fingerprint-queries';
import { listDistinctPairs } from './pair-queries';

interface MatchOptions extends Partial<Pick<MergeContext, 'hideableIds'>> {
  /** These songs were apart in the catalog that exported them, and stay apart. */
  exportedIds?: ReadonlySet<string>;
}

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

async function loadMergeContext(
  client: Queryable,
  analyses: SongAnalysis[],
  { exportedIds = new Set(), hideableIds = new Set() }: MatchOptions,
): Promise<MergeContext> {
  const hashesById = new Map(analyses.map(({ profile, hashes }) => [profile.song.id, hashes]));
  const songIdsByHash = await findSongIdsByHash(client, [...hashesById.values()].flat());
  const candidateIds = findCandidateIds(hashesById, songIdsByHash);
  const olderIds = [...candidateIds.values()].flat().filter((id) => !hashesById.has(id));
  const olderSongs = await findStoredSongs(client, olderIds);
  const olderProfiles = [...olderSongs.values()]
    .filter(({ mergedIntoId }) => mergedIntoId === null)
    .map(({ song }) => new SongProfile(song));
  const distinctPairs = await listDistinctPairs(client, [...hashesById.keys()]);
  return {
    profiles: [...analyses.map(({ profile }) => profile), ...olderProfiles],
    candidateIds,
    hideableIds,
    isEdited: (id) => olderSongs.get(id)?.importHash === null,
    areDistinct: (...ids) =>
      ids.every((id) => exportedIds.has(id)) ||
      distinctPairs.some((pair) => ids.every((id) => pair.songIds.includes(id))),
  };
}

/** Compares newly written songs with the catalog, and stores their fingerprints. */
export async function findDuplicates(
  client: Queryable,
  songs: Song[],
  options: MatchOptions = {},
): Promise<MergePlan> {
  const analyses = analyzeSongs(songs);
  const context = await loadMergeContext(client, analyses, options);
  const fingerprints = analyses.map(({ profile, hashes }) => ({ songId: profile.song.id, hashes }));
  const hasCandidate = (songId: string): boolean => context.candidateIds.get(songId)!.length > 0;
  const createPlan = async (): Promise<MergePlan> => planMerges(context);

  // Most songs have no candidate. The database stores their fingerprints while the rest are compared.
  const unmatchedFingerprints = fingerprints.filter(({ songId }) => !hasCandidate(songId));
  const [, plan] = await Promise.all([
    saveFingerprints(client, unmatchedFingerprints),
    createPlan(),
  ]);
  const matchedFingerprints = fingerprints
    .filter(({ songId }) => hasCandidate(songId))
    .map(({ songId, hashes }) => ({ songId: plan.keptIds.get(songId) ?? songId, hashes }));
  await saveFingerprints(client, matchedFingerprints);
  return plan;
}
