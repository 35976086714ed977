import {
  getSubstitutionCosts,
  isDigit,
  MINOR_TYPO_COST,
  SOUND_SKIP_COSTS,
  SPELLING_SKIP_COSTS,
  TRIVIAL_COST,
  TYPO_COST,
  type SkipCosts,
} from './edit-costs';
import { encodeSounds } from './encode-sounds';
import { getScriptId } from './indic-letters';
import { readAsRomanized } from './romanized-sounds';
import { FINAL_SCHWA, FIRST_INDIC_CODE, getPlainLetter, SPACE } from './sound-codes';
import { getKeySymbols, SYMBOL_COUNT } from './sound-key';

/** A longer query, such as a pasted verse, is searched by its beginning. */
const MAX_QUERY_SOUND_COUNT = 80;
/** Reading a query as romanized can make two sounds of a letter. */
export const MAX_PATTERN_LENGTH = 2 * MAX_QUERY_SOUND_COUNT;
/** The key is matched in the bits of one integer. */
const MAX_KEY_LENGTH = 31;
const SHORT_QUERY_SOUND_COUNT = 3;
const SHORT_QUERY_MAX_COST = 6;
const PHONETIC_COST_PER_SOUND = 2.4;
const SPELLING_COST_PER_SOUND = 1.3;
const LETTER_A = 'a'.charCodeAt(0);

/** One reading of a phrase, with the tables that matching needs. */
export interface Pattern {
  sounds: Uint8Array;
  substitutionCosts: Uint8Array[];
  querySkipCosts: number[];
  textSkipCosts: SkipCosts;
  maxCost: number;
  keyLength: number;
  /** For each key symbol, the bits of its positions in the key. */
  keyMasks: Int32Array;
}

export interface Phrase {
  forLatinText: Pattern;
  forIndicText: Pattern;
}

export interface SearchQuery {
  phrase: Phrase;
  /** Longest first, so that a text without every word is rejected early. */
  words: Phrase[];
  /** The spellings to look up in the index. */
  lookupTexts: Uint8Array[];
  scriptId: number;
}

function getQuerySkipCosts(sounds: Uint8Array, costs: SkipCosts): number[] {
  const letters = Array.from(sounds, getPlainLetter).join('');
  return Array.from(sounds, (code, index) => {
    if (isDigit(code)) return TYPO_COST;
    if (code === SPACE) return costs.bySound[code];
    const typedLetters = letters.slice(Math.max(0, index - 4), index + 1);
    if (/(.)\1\1$/.test(typedLetters)) return TYPO_COST;
    // Doubling also spans an "h" or a space: "thth", "ummaith thuthi".
    if (/(.)h? ?\1$/.test(typedLetters)) return costs.repeated;
    if (costs === SPELLING_SKIP_COSTS)
      return /[aeiouh]$/.test(typedLetters) ? MINOR_TYPO_COST : TYPO_COST;
    // "ch" and the southern "th" and "dh" are the usual spellings of unaspirated sounds.
    if (code < FIRST_INDIC_CODE && /[ctd]h$/.test(typedLetters)) return 0;
    return /[^aeiou ]h$/.test(typedLetters) ? TRIVIAL_COST : costs.bySound[code];
  });
}

/** Short queries allow no typo, because nearly any few letters are one edit from some word. */
function getMaxCost(sounds: Uint8Array, costs: SkipCosts): number {
  const soundCount = sounds.filter((code) => code !== SPACE && code !== FINAL_SCHWA).length;
  if (soundCount <= SHORT_QUERY_SOUND_COUNT) return SHORT_QUERY_MAX_COST;
  if (costs === SOUND_SKIP_COSTS) return Math.floor(PHONETIC_COST_PER_SOUND * soundCount);
  if (soundCount === SHORT_QUERY_SOUND_COUNT + 1) return MINOR_TYPO_COST;
  return Math.floor(MINOR_TYPO_COST + SPELLING_COST_PER_SOUND * soundCount);
}

function createPattern(sounds: Uint8Array, costs: SkipCosts): Pattern {
  const key = getKeySymbols(sounds).slice(0, MAX_KEY_LENGTH);
  const keyMasks = new Int32Array(SYMBOL_COUNT);
  key.forEach((symbol, position) => (keyMasks[symbol] |= 1 << position));
  return {
    sounds,
    substitutionCosts: Array.from(sounds, getSubstitutionCosts),
    querySkipCosts: getQuerySkipCosts(sounds, costs),
    textSkipCosts: costs,
    maxCost: getMaxCost(sounds, costs),
    keyLength: key.length,
    keyMasks,
  };
}

function createPhrase(sounds: Uint8Array): Phrase {
  const isLatin = sounds.every((code) => code < FIRST_INDIC_CODE);
  return {
    forIndicText: createPattern(readAsRomanized(sounds), SOUND_SKIP_COSTS),
    forLatinText: createPattern(sounds, isLatin ? SPELLING_SKIP_COSTS : SOUND_SKIP_COSTS),
  };
}

function splitWords(sounds: Uint8Array): Uint8Array[] {
  const spaceIndex = sounds.indexOf(SPACE);
  if (spaceIndex < 0) return [sounds];
  return [sounds.subarray(0, spaceIndex), ...splitWords(sounds.subarray(spaceIndex + 1))];
}

/** Returns null for text without a letter or a digit. */
export function parseSearchQuery(text: string): SearchQuery | null {
  const sounds = encodeSounds(text.replace(/\s/g, ' ')).subarray(0, MAX_QUERY_SOUND_COUNT);
  if (sounds.length === 0) return null;
  const words = splitWords(sounds).filter((word) => word.length > 0);
  // A song may write as one word what the query splits.
  const joinedPairs = words.slice(1).map((word, index) => Uint8Array.of(...words[index], ...word));
  // The index leaves out the final inherent vowel that Nepali pronounces: "huncha" for हुन्छ.
  const withoutFinalA = sounds.filter(
    (code, index) => code !== LETTER_A || sounds[index + 1] > SPACE,
  );
  return {
    lookupTexts: [sounds, ...[sounds, withoutFinalA, ...joinedPairs].map(readAsRomanized)],
    phrase: createPhrase(sounds),
    words: words.sort((left, right) => right.length - left.length).map(createPhrase),
    scriptId: getScriptId(text),
  };
}
