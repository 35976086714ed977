import { countSharedShingles } from './shingles';
import type { SongProfile, SongText } from './song-profile';

export const MIN_DOUBTFUL_SIMILARITY = 0.4;

/** The fraction of the shorter song's words that the longer song has too, from 0 to 1. */
export function getSimilarity(left: SongProfile<SongText>, right: SongProfile<SongText>): number {
  const shorterSize = Math.min(left.shingles.length, right.shingles.length);
  if (shorterSize === 0) return left.lyrics === right.lyrics ? 1 : 0;
  return countSharedShingles(left.shingles, right.shingles) / shorterSize;
}
