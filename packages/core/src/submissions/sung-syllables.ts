import { splitSyllables } from '../chart/syllables';

const LATIN_WORD_PATTERN = /^[!-\u024f\u2010-\u2027]+$/;
const VOWELS = 'aeiouyà-æè-ïò-öø-ýāēīōū';
const ONSET = '[bcdgjkpstw]h|[bcdfgkpt][lr]|[b-df-hj-np-tv-xz]';
const LATIN_SYLLABLE_PATTERN = new RegExp(
  `[^${VOWELS}]*[${VOWELS}]+[^${VOWELS}]*?(?=(?:${ONSET})[${VOWELS}])|.+`,
  'gi',
);
const SILENT_ENDING_PATTERN = /^(?:[a-z]h?e|[kmnprv]e[sd])\W*$/i;
/** Punctuation, or an Indic consonant whose vowel is removed by a virama. */
const UNVOICED_CLUSTER_PATTERN =
  /^[!-@।॥\u2010-\u2027]$|[\u094d\u0bcd\u0c4d\u0ccd\u0d4d](?:\u200c|\u200d)?$/;

function joinToPrevious(
  parts: string[],
  isJoined: (part: string, index: number) => boolean,
): string[] {
  const syllables: string[] = [];
  parts.forEach((part, index) => {
    if (index > 0 && isJoined(part, index)) syllables[syllables.length - 1] += part;
    else syllables.push(part);
  });
  return syllables;
}

/**
 * Splits a word into the parts that can carry a note. Latin spelling gives only an estimate.
 * @example splitSungSyllables('Amazing', 'en') // ['A', 'ma', 'zing']
 */
export function splitSungSyllables(word: string, language: string): string[] {
  if (!LATIN_WORD_PATTERN.test(word)) {
    return joinToPrevious(splitSyllables(word), (part) => UNVOICED_CLUSTER_PATTERN.test(part));
  }
  const parts = word.match(LATIN_SYLLABLE_PATTERN) ?? [];
  return joinToPrevious(
    parts,
    (part, index) =>
      language === 'en' && index === parts.length - 1 && SILENT_ENDING_PATTERN.test(part),
  );
}
