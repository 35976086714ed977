import {
  ASPIRATION,
  getSoundCode,
  NASAL_N,
  PROTHETIC_I,
  TAMIL_STOPS,
  VOCALIC_R_VOWEL,
} from './sound-codes';

export interface IndicLetter {
  kind: 'consonant' | 'vowel' | 'vowel-sign' | 'nasal';
  sounds: number[];
  /** Tamil, Telugu, Kannada and Malayalam pronounce every inherent vowel. */
  isSouthern: boolean;
}

const DEVANAGARI_START = 0x0900;
const TAMIL_START = 0x0b80;
const MALAYALAM_END = 0x0d80;
// An unassigned code point of the Tamil block.
const PROTHETIC_I_PLACEHOLDER = '\u0b80';

/** Clusters that are not pronounced as their letters, each with a spelling that is. */
export const RESPELLINGS: [RegExp, string][] = [
  // Hindi writes यीशु, and its speakers type "yeshu".
  [/(^|[^\u0900-\u0963])यी/g, '$1ये'],
  [/ज्ञ/g, 'ग्य'],
  [/జ్ఞ/g, 'గ్న'],
  [/ಜ್ಞ/g, 'ಗ್ನ'],
  [/ற்ற/g, 'ட்ற'],
  [/ன்ற/g, 'ன்ட்ற'],
  [/(^|[^\u0b80-\u0bff])இ(?=ய|ர(?![\u0bbf-\u0bcd]))/g, `$1${PROTHETIC_I_PLACEHOLDER}`],
  [/(^|[^\u0b80-\u0bff])ஞ/g, '$1க்ஞ'],
  [/റ്റ/g, 'ട്ട'],
  [/(ന്|ൻ)റ/g, 'ന്ട'],
  [/ങ്ങ/g, 'ങ്ഗ'],
  [/ഞ്ഞ/g, 'ഞ്ജ'],
];

// Written in Devanagari, and applied to the letter at the same offset of every block.
// prettier-ignore
const EQUIVALENT_LETTERS: Record<string, string> = {
  'ा': 'आ', 'ि': 'इ', 'ी': 'ई', 'ु': 'उ', 'ू': 'ऊ', 'ॆ': 'ऎ', 'े': 'ए', 'ॊ': 'ऒ', 'ो': 'ओ',
  'ै': 'अइ', 'ऐ': 'अइ', 'ौ': 'अउ', 'औ': 'अउ', 'ॗ': 'अउ',
  'ॅ': 'ऎ', 'ऍ': 'ऎ', 'ॉ': 'ऒ', 'ऑ': 'ऒ', 'ऩ': 'न', '्': '',
};
// In every block, an aspirate directly follows its plain consonant.
const ASPIRATES = 'खघछझठढथधफभ';
const VOCALIC_R_LETTERS = 'ऋॠ\u0943\u0944';

// Letters that follow no Devanagari counterpart and carry no vowel.
// prettier-ignore
const SCRIPT_SPECIFIC_LETTERS: Record<string, string> = {
  'ൺ': 'ण', 'ൻ': 'न', 'ർ': 'र', 'ൽ': 'ल', 'ൾ': 'ळ', 'ൿ': 'क', 'ৎ': 'त', 'ੰ': 'न', 'ੱ': '', 'ஃ': '', 'ऽ': '',
};

function getLetterKind(offset: number): IndicLetter['kind'] | null {
  if (offset <= 0x02) return 'nasal';
  if (offset <= 0x14 || offset === 0x60) return 'vowel';
  if (offset <= 0x39) return 'consonant';
  return offset <= 0x57 ? 'vowel-sign' : null;
}

function getLetterSounds(letter: string, offset: number): number[] {
  const devanagari = String.fromCharCode(DEVANAGARI_START + offset);
  if (letter in TAMIL_STOPS) return [TAMIL_STOPS[letter as keyof typeof TAMIL_STOPS]];
  if (devanagari === 'ः') return [ASPIRATION];
  if (ASPIRATES.includes(devanagari)) return [getSoundCode(devanagari) - 1, ASPIRATION];
  if (VOCALIC_R_LETTERS.includes(devanagari)) return [getSoundCode('र'), VOCALIC_R_VOWEL];
  return [...(EQUIVALENT_LETTERS[devanagari] ?? devanagari)].map(getSoundCode);
}

function describeLetter(codePoint: number): IndicLetter | null {
  const letter = String.fromCharCode(codePoint);
  const isSouthern = codePoint >= TAMIL_START;
  if (letter === PROTHETIC_I_PLACEHOLDER)
    return { kind: 'vowel', sounds: [PROTHETIC_I], isSouthern };
  if (letter in SCRIPT_SPECIFIC_LETTERS) {
    const sounds = [...SCRIPT_SPECIFIC_LETTERS[letter]].map(getSoundCode);
    return { kind: 'vowel', sounds, isSouthern };
  }
  const offset = codePoint & 0x7f;
  const kind = getLetterKind(offset);
  if (kind === null) return null;
  return {
    kind,
    sounds: kind === 'nasal' ? [NASAL_N] : getLetterSounds(letter, offset),
    isSouthern,
  };
}

const LETTERS = Array.from({ length: MALAYALAM_END - DEVANAGARI_START }, (_, index) =>
  describeLetter(DEVANAGARI_START + index),
);

export function isIndicCodePoint(codePoint: number): boolean {
  return codePoint >= DEVANAGARI_START && codePoint < MALAYALAM_END;
}

/** Returns null for Indic punctuation and for characters of other scripts. */
export function findIndicLetter(codePoint: number): IndicLetter | null {
  return isIndicCodePoint(codePoint) ? LETTERS[codePoint - DEVANAGARI_START] : null;
}

/** Identifies the block of the first Indic letter. Text without one gives 0. */
export function getScriptId(text: string): number {
  return (text.match(/[\u0900-\u0d7f]/)?.[0].charCodeAt(0) ?? 0) >> 7;
}
