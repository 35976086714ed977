import { encodeSounds } from '../search/encode-sounds';
import { getKeySymbols } from '../search/sound-key';

const BITS_PER_SYMBOL = 4;
/** About two words. */
const SHINGLE_LENGTH = 7;

/**
 * The distinct runs of consecutive symbols in a text, in ascending order. An import
 * holds these for thousands of songs at once, and a Set would take several times the memory.
 */
export type Shingles = Int32Array;

/** Indexed by UTF-16 code unit, and filled on first use. */
const symbolsByCharacterCode = new Array<number[] | undefined>(0x10000);

function getCharacterSymbols(code: number): number[] {
  return (symbolsByCharacterCode[code] ??= getKeySymbols(encodeSounds(String.fromCharCode(code))));
}

/**
 * Reduces a text to symbols that ignore script, spelling, spacing and line breaks. Each character
 * is encoded alone, which is coarser than the sound key of search and several times faster.
 */
export function getTextSymbols(text: string): Uint8Array {
  const symbols: number[] = [];
  let previousSymbol = 0;
  for (let index = 0; index < text.length; index++) {
    const characterSymbols = getCharacterSymbols(text.charCodeAt(index));
    for (let offset = 0; offset < characterSymbols.length; offset++) {
      const symbol = characterSymbols[offset];
      if (symbol !== previousSymbol) symbols.push(symbol);
      previousSymbol = symbol;
    }
  }
  return new Uint8Array(symbols);
}

function sortDistinctValues(values: Int32Array): Shingles {
  values.sort();
  let count = 0;
  for (let index = 0; index < values.length; index++) {
    if (count === 0 || values[index] !== values[count - 1]) values[count++] = values[index];
  }
  return values.subarray(0, count);
}

/** `length` is at most 7, so that a shingle fits in 32 bits. */
export function createShingles(symbols: ArrayLike<number>, length = SHINGLE_LENGTH): Shingles {
  const mask = (1 << (BITS_PER_SYMBOL * length)) - 1;
  const shingles = new Int32Array(Math.max(0, symbols.length - length + 1));
  let shingle = 0;
  for (let index = 0; index < symbols.length; index++) {
    shingle = ((shingle << BITS_PER_SYMBOL) | symbols[index]) & mask;
    if (index >= length - 1) shingles[index - length + 1] = shingle;
  }
  return sortDistinctValues(shingles);
}

export function joinShingles(parts: Shingles[]): Shingles {
  const values = new Int32Array(parts.reduce((count, part) => count + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    values.set(part, offset);
    offset += part.length;
  }
  return sortDistinctValues(values);
}

export function countSharedShingles(left: Shingles, right: Shingles): number {
  let sharedCount = 0;
  let leftIndex = 0;
  let rightIndex = 0;
  while (leftIndex < left.length && rightIndex < right.length) {
    const difference = left[leftIndex] - right[rightIndex];
    if (difference === 0) sharedCount++;
    if (difference <= 0) leftIndex++;
    if (difference >= 0) rightIndex++;
  }
  return sharedCount;
}

/** The fraction of `part` that occurs in `whole`, from 0 to 1. */
export function getCoverage(part: Shingles, whole: Shingles): number {
  return part.length === 0 ? 0 : countSharedShingles(part, whole) / part.length;
}
