import { encodeSounds } from '../search/encode-sounds';
import { getKeySymbols } from '../search/sound-key';

const BITS_PER_SYMBOL = 4;
/** About two words. */
const SHINGLE_LENGTH = 7;

/** The distinct runs of consecutive sound key symbols in a text. */
export type Shingles = ReadonlySet<number>;

/** The sound key of a text, which ignores script, spelling, spacing and line breaks. */
export function getTextSymbols(text: string): number[] {
  return getKeySymbols(encodeSounds(text));
}

/** `length` is at most 7, so that a shingle is a small integer. */
export function createShingles(symbols: number[], length = SHINGLE_LENGTH): Shingles {
  const mask = (1 << (BITS_PER_SYMBOL * length)) - 1;
  const shingles = new Set<number>();
  let shingle = 0;
  for (let index = 0; index < symbols.length; index++) {
    shingle = ((shingle << BITS_PER_SYMBOL) | symbols[index]) & mask;
    if (index >= length - 1) shingles.add(shingle);
  }
  return shingles;
}

export function countSharedShingles(left: Shingles, right: Shingles): number {
  if (left.size > right.size) return countSharedShingles(right, left);
  let sharedCount = 0;
  for (const shingle of left) if (right.has(shingle)) sharedCount++;
  return sharedCount;
}

/** The fraction of `part` that occurs in `whole`, from 0 to 1. */
export function getCoverage(part: Shingles, whole: Shingles): number {
  return part.size === 0 ? 0 : countSharedShingles(part, whole) / part.size;
}
