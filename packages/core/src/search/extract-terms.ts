import { FINAL_SCHWA, PLAIN_LETTER_CODES, PROTHETIC_I, SPACE } from './sound-codes';
import { EMIT_FLAG, FIRST_CONSONANT_SYMBOL, KEY_TRANSITIONS, SYMBOL_MASK } from './sound-key';

export interface TermOptions {
  /** Terms are hashed into 2 ** hashBits buckets; at most 16. */
  hashBits: number;
  gramLength: number;
  /** Word prefixes of up to this many sounds are terms too. */
  maxPrefixLength: number;
}

/** An upper bound, for sizing the output of `extractTerms`. */
export const MAX_TERMS_PER_SOUND = 4;

const SPELLING_SEED = 0x1234567;
const KEY_SEED = 0x2345671;
const PREFIX_SALT = 0x3456712;
const OPENING_SALT = 0x4567123;
const FNV_PRIME = 0x01000193;
const FIBONACCI_MULTIPLIER = 0x9e3779b1;

// The letters of a word's spelling term. Zero marks a sound that romanizations often omit.
const SPELLING_LETTERS = PLAIN_LETTER_CODES.map((letter, code) =>
  code === FINAL_SCHWA || code === PROTHETIC_I ? 0 : letter,
);
const LETTER_H = 'h'.charCodeAt(0);

/**
 * Writes the hashed index terms of a text into `terms`, and returns their count. The terms are
 * n-grams of the sound key, which cross spaces, and each word's own key and plain spelling.
 * This loop runs once per sound of the catalog, so it computes all of them in one pass.
 */
export function extractTerms(sounds: Uint8Array, options: TermOptions, terms: Int32Array): number {
  const [transitions, emitFlag, symbolMask, space] = [
    KEY_TRANSITIONS,
    EMIT_FLAG,
    SYMBOL_MASK,
    SPACE,
  ];
  const gramMask = (1 << (4 * options.gramLength)) - 1;
  // Only n-grams that start with a consonant are terms, which saves a third of the postings.
  const minGram = FIRST_CONSONANT_SYMBOL << (4 * (options.gramLength - 1));
  let count = 0;
  let gram = 0;
  let textState = 0;

  for (let index = 0; index < sounds.length; index++) {
    const wordStart = index;
    let spellingHash = SPELLING_SEED;
    let keyHash = KEY_SEED;
    let wordState = 0;
    let previousLetter = 0;
    for (; index < sounds.length && sounds[index] > space; index++) {
      const sound = sounds[index];
      const isInPrefix = index - wordStart < options.maxPrefixLength;
      textState = transitions[(textState << 8) | sound];
      if (textState >= emitFlag) {
        gram = ((gram << 4) | (textState & symbolMask)) & gramMask;
        if (gram >= minGram) terms[count++] = gram;
      }
      wordState = transitions[(wordState << 8) | sound];
      if (wordState >= emitFlag) {
        keyHash = Math.imul(keyHash ^ wordState, FNV_PRIME);
        if (isInPrefix) terms[count++] = keyHash ^ PREFIX_SALT;
      }
      const letter = SPELLING_LETTERS[sound];
      if (letter === 0 || letter === previousLetter || (letter === LETTER_H && index > wordStart))
        continue;
      previousLetter = letter;
      spellingHash = Math.imul(spellingHash ^ letter, FNV_PRIME);
      if (isInPrefix) terms[count++] = spellingHash ^ PREFIX_SALT;
      if (isInPrefix && wordStart === 0) terms[count++] = spellingHash ^ OPENING_SALT;
    }
    if (spellingHash !== SPELLING_SEED) terms[count++] = spellingHash;
    if (keyHash !== KEY_SEED) terms[count++] = keyHash;
  }

  for (let index = 0; index < count; index++) {
    terms[index] = Math.imul(terms[index], FIBONACCI_MULTIPLIER) >>> (32 - options.hashBits);
  }
  return count;
}
