/**
 * Search compares texts as one byte per sound. Latin letters and digits keep their ASCII codes.
 * The Indic blocks share one layout, so an Indic sound is 0x80 plus its Devanagari letter's offset.
 */
export const FIRST_INDIC_CODE = 0x80;
export const SPACE = 0x20;
export const LINE_BREAK = 0x0a;

export function getSoundCode(letter: string): number {
  const code = letter.charCodeAt(0);
  return code < FIRST_INDIC_CODE ? code : FIRST_INDIC_CODE + (code & 0x7f);
}

// Sounds without a letter take the offsets of nukta letters and digits, which folding removes.
/** The inherent vowel of northern scripts, which is often not pronounced. */
export const SCHWA = 0xe6;
export const FINAL_SCHWA = 0xe7;
export const ASPIRATION = 0xe8;
/** The vowel of ऋ: "kripa" in the north and "krupa" in the south. */
export const VOCALIC_R_VOWEL = 0xe9;
/** The vowel that Tamil writes before an initial y or r: இயேசு is "yesu" or "iyesu". */
export const PROTHETIC_I = 0xea;
export const NASAL_N = 0xeb;
export const NASAL_M = 0xec;
/** Tamil has one letter for the voiced and the voiceless form of each stop. */
export const TAMIL_STOPS = { க: 0xd8, ச: 0xd9, ட: 0xda, த: 0xdb, ப: 0xdc };

interface LatinSpelling {
  /** Letters that people write for the sound. The first is its plain letter. */
  usual: string;
  occasional: string;
}

// prettier-ignore
const SPELLING_ROWS: [sounds: string | number[], usual: string, occasional: string][] = [
  ['अआ', 'a', ''], ['इई', 'i', 'ey'], ['उऊ', 'u', 'owv'], ['एऎ', 'e', 'iy'], ['ओऒ', 'o', 'u'],
  [[SCHWA, FINAL_SCHWA], 'a', 'eou'], [[VOCALIC_R_VOWEL], 'iu', 'a'], [[PROTHETIC_I], 'i', 'e'],
  [[NASAL_N], 'n', 'm'], [[NASAL_M], 'm', 'n'], [[ASPIRATION], 'h', ''],
  ['क', 'kq', 'cg'], ['ग', 'g', 'k'], ['च', 'c', 'sj'], ['ज', 'jz', 'cgs'],
  ['टत', 't', 'd'], ['ड', 'd', 'tr'], ['द', 'd', 't'], ['प', 'p', 'fb'], ['ब', 'b', 'pvw'],
  ['ङञ', 'n', 'gy'], ['णन', 'n', 'm'], ['म', 'm', 'n'],
  ['य', 'y', 'ie'], ['र', 'r', ''], ['ऱ', 'r', 't'], ['लळ', 'l', ''], ['ऴ', 'lz', 'j'],
  ['व', 'vw', 'buo'], ['शषस', 's', 'cz'], ['ह', 'h', ''],
  [[TAMIL_STOPS.க], 'kg', 'hc'], [[TAMIL_STOPS.ச], 'scj', 'z'],
  [[TAMIL_STOPS.ட], 'dt', ''], [[TAMIL_STOPS.த], 'td', ''], [[TAMIL_STOPS.ப], 'pb', 'f'],
];

export const LATIN_SPELLINGS = new Map<number, LatinSpelling>(
  SPELLING_ROWS.flatMap(([sounds, usual, occasional]) => {
    const codes = typeof sounds === 'string' ? [...sounds].map(getSoundCode) : sounds;
    return codes.map((code) => [code, { usual, occasional }] as const);
  }),
);

/** The Latin letter that stands for a sound. An ASCII code stands for itself. */
export function getPlainLetter(code: number): string {
  return LATIN_SPELLINGS.get(code)?.usual[0] ?? String.fromCharCode(code);
}

export function isSeparator(code: number): boolean {
  return code <= SPACE;
}

/** Tabulates a function of a sound code, for loops that run once per sound. */
export function createSoundTable(getValue: (code: number) => number): Uint8Array {
  return Uint8Array.from({ length: 256 }, (_, code) => getValue(code));
}

export const PLAIN_LETTER_CODES = createSoundTable((code) => getPlainLetter(code).charCodeAt(0));
