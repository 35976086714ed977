import type { DoubtReason, Song } from '@stuti/types';
import { findDoubt } from './find-doubt';
import { isWithinSongLimits } from '../catalog/song-record-schema';
import { mergeSongs } from './merge-songs';
import { getSimilarity, MIN_DOUBTFUL_SIMILARITY } from './similarity';
import { SongProfile } from './song-profile';

const MAX_MATCH_COUNT = 3;

export interface MergeContext {
  /** The imported songs and their candidates. A hidden song is never merged, in either role. */
  profiles: SongProfile[];
  /** The keys are the imported songs, in order. */
  candidateIds: Map<string, string[]>;
  isEdited(songId: string): boolean;
  areDistinct(leftId: string, rightId: string): boolean;
}

export interface SongMerge {
  /** The kept song before the merge. */
  kept: Song;
  duplicates: Song[];
  merged: Song;
}

export interface DoubtfulPair {
  firstSongId: string;
  secondSongId: string;
  reason: DoubtReason;
  similarity: number;
}

export interface MergePlan {
  merges: SongMerge[];
  /** The id of the kept song for each merged song. */
  keptIds: Map<string, string>;
  doubtfulPairs: DoubtfulPair[];
}

interface Match {
  candidate: SongProfile;
  similarity: number;
}

type Verdict = { merged: Song; reason?: undefined } | { merged?: undefined; reason: DoubtReason };

function judgePair(kept: SongProfile, duplicate: SongProfile, context: MergeContext): Verdict {
  const reason = findDoubt(kept, duplicate);
  if (reason) return { reason };
  const merged = mergeSongs(kept.song, duplicate.song);
  if (context.isEdited(kept.song.id) && merged.body !== kept.song.body) return { reason: 'edited' };
  return isWithinSongLimits(merged) ? { merged } : { reason: 'size' };
}

/** Decides for each imported song whether it merges into an earlier one, or awaits an editor. */
export function planMerges(context: MergeContext): MergePlan {
  const publishedProfiles = context.profiles.filter(({ song }) => song.status === 'published');
  const profiles = new Map(publishedProfiles.map((profile) => [profile.song.id, profile]));
  const pendingIds = new Set(context.candidateIds.keys());
  const keptIds = new Map<string, string>();
  const merges = new Map<string, SongMerge>();
  const doubtfulPairs: DoubtfulPair[] = [];

  function findMatches(profile: SongProfile, candidateIds: string[]): Match[] {
    const songId = profile.song.id;
    return [...new Set(candidateIds.map((id) => keptIds.get(id) ?? id))]
      .filter((id) => id !== songId && !pendingIds.has(id) && !context.areDistinct(id, songId))
      .flatMap((id) => profiles.get(id) ?? [])
      .map((candidate) => ({ candidate, similarity: getSimilarity(candidate, profile) }))
      .filter(({ similarity }) => similarity >= MIN_DOUBTFUL_SIMILARITY)
      .sort((left, right) => right.similarity - left.similarity)
      .slice(0, MAX_MATCH_COUNT);
  }

  function addMerge(kept: SongProfile, duplicate: Song, merged: Song): void {
    const earlierMerge = merges.get(merged.id) ?? { kept: kept.song, duplicates: [] };
    const duplicates = [...earlierMerge.duplicates, duplicate];
    merges.set(merged.id, { kept: earlierMerge.kept, duplicates, merged });
    keptIds.set(duplicate.id, merged.id);
    profiles.set(merged.id, new SongProfile(merged));
  }

  for (const [songId, candidateIds] of context.candidateIds) {
    const profile = profiles.get(songId);
    pendingIds.delete(songId);
    if (!profile) continue;
    for (const { candidate, similarity } of findMatches(profile, candidateIds)) {
      // A song that resembles two earlier ones does not prove that those two are one song.
      const { merged, reason }: Verdict = keptIds.has(songId)
        ? { reason: findDoubt(candidate, profile) ?? 'partial_match' }
        : judgePair(candidate, profile, context);
      if (merged) addMerge(candidate, profile.song, merged);
      else
        doubtfulPairs.push({
          firstSongId: candidate.song.id,
          secondSongId: songId,
          reason,
          similarity,
        });
    }
  }
  return { merges: [...merges.values()], keptIds, doubtfulPairs };
}
