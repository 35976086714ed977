import type { DoubtReason, Song } from '@stuti/types';
import { isWithinSongLimits } from '../catalog/song-record-schema';
import { findDoubt, haveSameWords } from './find-doubt';
import { mergeSongs } from './merge-songs';
import { getSimilarity, MIN_DOUBTFUL_SIMILARITY } from './similarity';
import { SongProfile } from './song-profile';

const MAX_MATCH_COUNT = 3;

export interface MergeContext {
  /** The new songs and their candidates, without merged ones. Only published songs are merged. */
  profiles: SongProfile[];
  /** The keys are the new songs, in order. */
  candidateIds: Map<string, string[]>;
  /** The new songs that an import publishes for the first time. Only these may be hidden. */
  hideableIds: ReadonlySet<string>;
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
  /** The new songs that have the words of a song that an editor hid, with the status "hidden". */
  hiddenCopies: Song[];
}

interface Match {
  candidate: SongProfile;
  similarity: number;
}

function isHiddenByEditor({ status, rights }: Song): boolean {
  return status === 'hidden' && rights !== 'unknown';
}

class MergePlanner {
  private readonly profiles: Map<string, SongProfile>;
  private readonly pendingIds: Set<string>;
  private readonly mergesByKeptId = new Map<string, SongMerge>();
  private readonly keptIds = new Map<string, string>();
  private readonly doubtfulPairs: DoubtfulPair[] = [];
  private readonly hiddenCopies: Song[] = [];

  constructor(private readonly context: MergeContext) {
    this.profiles = new Map(context.profiles.map((profile) => [profile.song.id, profile]));
    this.pendingIds = new Set(context.candidateIds.keys());
  }

  createPlan(): MergePlan {
    for (const [songId, candidateIds] of this.context.candidateIds) {
      this.pendingIds.delete(songId);
      const profile = this.profiles.get(songId);
      if (profile?.song.status !== 'published') continue;
      this.planSong(profile, this.findMatches(profile, candidateIds));
    }
    const { keptIds, doubtfulPairs, hiddenCopies } = this;
    return { merges: [...this.mergesByKeptId.values()], keptIds, doubtfulPairs, hiddenCopies };
  }

  /** The earlier songs that resemble `profile`, most similar first. */
  private findMatches(profile: SongProfile, candidateIds: string[]): Match[] {
    const songId = profile.song.id;
    return [...new Set(candidateIds.map((id) => this.keptIds.get(id) ?? id))]
      .filter((id) => id !== songId && !this.pendingIds.has(id))
      .filter((id) => !this.context.areDistinct(id, songId))
      .flatMap((id) => this.profiles.get(id) ?? [])
      .map((candidate) => ({ candidate, similarity: getSimilarity(candidate, profile) }))
      .filter(({ similarity }) => similarity >= MIN_DOUBTFUL_SIMILARITY)
      .sort((left, right) => right.similarity - left.similarity);
  }

  private planSong(profile: SongProfile, matches: Match[]): void {
    const { song } = profile;
    const publishedMatches = matches.filter(
      ({ candidate }) => candidate.song.status === 'published',
    );
    for (const match of publishedMatches.slice(0, MAX_MATCH_COUNT)) this.planPair(profile, match);
    if (this.keptIds.has(song.id) || !this.context.hideableIds.has(song.id)) return;
    const isHiddenCopy = matches.some(
      ({ candidate }) => isHiddenByEditor(candidate.song) && haveSameWords(candidate, profile),
    );
    if (!isHiddenCopy) return;
    const hiddenCopy: Song = { ...song, status: 'hidden' };
    this.hiddenCopies.push(hiddenCopy);
    this.profiles.set(song.id, new SongProfile(hiddenCopy));
  }

  private planPair(profile: SongProfile, { candidate, similarity }: Match): void {
    const reason = findDoubt(candidate, profile) ?? this.tryMerge(candidate.song, profile.song);
    if (!reason) return;
    const [firstSongId, secondSongId] = [candidate.song.id, profile.song.id];
    this.doubtfulPairs.push({ firstSongId, secondSongId, reason, similarity });
  }

  /** Adds the merge to the plan, or returns the reason why it needs an editor. */
  private tryMerge(kept: Song, duplicate: Song): DoubtReason | null {
    // A song that resembles two earlier ones does not prove that those two are one song.
    if (this.keptIds.has(duplicate.id)) return 'partial_match';
    const merged = mergeSongs(kept, duplicate);
    if (this.context.isEdited(kept.id) && merged.body !== kept.body) return 'edited';
    if (!isWithinSongLimits(merged)) return 'size';

    const earlierMerge = this.mergesByKeptId.get(kept.id) ?? { kept, duplicates: [] };
    const duplicates = [...earlierMerge.duplicates, duplicate];
    this.mergesByKeptId.set(kept.id, { kept: earlierMerge.kept, duplicates, merged });
    this.keptIds.set(duplicate.id, kept.id);
    this.profiles.set(kept.id, new SongProfile(merged));
    return null;
  }
}

/** Decides for each new song whether it merges into an earlier one, awaits an editor or is hidden. */
export function planMerges(context: MergeContext): MergePlan {
  return new MergePlanner(context).createPlan();
}
