import Sanscript from '@indic-transliteration/sanscript';

const SCRIPT_NAMES = ['devanagari', 'tamil', 'telugu', 'kannada', 'malayalam'];
const LETTER_GROUPS = {
  vowels: 'vowel',
  vowel_marks: 'vowel-sign',
  virama: 'vowel-sign',
  yogavaahas: 'coda',
  consonants: 'consonant',
  extra_consonants: 'consonant',
} as const;

interface Letter {
  /** A chillu is a Malayalam consonant that has no inherent vowel. */
  kind: 'vowel' | 'vowel-sign' | 'coda' | 'consonant' | 'chillu';
  /** ISO 15919 value. A virama's is empty. */
  sound: string;
}

/** Letters that sanscript's schemes lack. */
const ADDITIONAL_LETTERS: [string, Letter][] = [
  ['ॲ', { kind: 'vowel', sound: 'ê' }],
  ['ൗ', { kind: 'vowel-sign', sound: 'au' }],
  ['ൺ', { kind: 'chillu', sound: 'ṇ' }],
  ['ൻ', { kind: 'chillu', sound: 'n' }],
  ['ർ', { kind: 'chillu', sound: 'r' }],
  ['ൽ', { kind: 'chillu', sound: 'l' }],
  ['ൾ', { kind: 'chillu', sound: 'ḷ' }],
  ['ൿ', { kind: 'chillu', sound: 'k' }],
];

function createLetterTable(): Map<string, Letter> {
  const letters = new Map(ADDITIONAL_LETTERS);
  for (const scriptName of SCRIPT_NAMES) {
    for (const [group, kind] of Object.entries(LETTER_GROUPS)) {
      for (const [key, text] of Object.entries(Sanscript.schemes[scriptName][group])) {
        const letter = text.normalize('NFC');
        // Tamil lists one letter for k, kh, g and gh. The first entry is its base sound.
        if (!letter || letters.has(letter)) continue;
        letters.set(letter, { kind, sound: Sanscript.schemes.iso[group][key] });
      }
    }
  }
  return letters;
}

export const LETTERS = createLetterTable();
