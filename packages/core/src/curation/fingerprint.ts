import { getTextSymbols } from './shingles';
import type { SongProfile, SongText } from './song-profile';

/** About five words, which unrelated songs seldom share. */
const WINDOW_LENGTH = 16;
/** About one verse. */
const OPENING_LENGTH = 80;
const OPENING_HASH_COUNT = 3;
const BODY_HASH_COUNT = 6;
const FNV_OFFSET = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

function hashSymbols(symbols: Uint8Array, start: number, end: number): number {
  let hash = FNV_OFFSET;
  for (let index = start; index < end; index++) hash = Math.imul(hash ^ symbols[index], FNV_PRIME);
  return hash | 0;
}

/** The `count` smallest distinct hashes, in ascending order. */
function selectSmallest(hashes: Int32Array, count: number): number[] {
  const smallest: number[] = [];
  let previousHash = -Infinity;
  while (smallest.length < count) {
    let nextHash = Infinity;
    for (let index = 0; index < hashes.length; index++) {
      if (hashes[index] < nextHash && hashes[index] > previousHash) nextHash = hashes[index];
    }
    if (nextHash === Infinity) break;
    smallest.push(nextHash);
    previousHash = nextHash;
  }
  return smallest;
}

/**
 * A MinHash sketch: two versions of a song very likely share a hash. The opening has its own
 * hashes, so that a chart of one verse finds the whole hymn. Servers store these values, so a
 * change here or to the sound key needs a migration that computes them again.
 */
export function createFingerprint({ song, symbols }: SongProfile<SongText>): number[] {
  const hashes = new Int32Array(Math.max(0, symbols.length - WINDOW_LENGTH + 1));
  for (let start = 0; start < hashes.length; start++) {
    hashes[start] = hashSymbols(symbols, start, start + WINDOW_LENGTH);
  }
  const titleSymbols = getTextSymbols(song.title);
  return [
    ...new Set([
      hashSymbols(titleSymbols, 0, titleSymbols.length),
      ...selectSmallest(hashes.subarray(0, OPENING_LENGTH), OPENING_HASH_COUNT),
      ...selectSmallest(hashes, BODY_HASH_COUNT),
    ]),
  ];
}
