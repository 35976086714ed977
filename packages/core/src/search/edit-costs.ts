import {
  ASPIRATION,
  createSoundTable,
  FINAL_SCHWA,
  getPlainLetter,
  isSeparator,
  LATIN_SPELLINGS,
  NASAL_M,
  NASAL_N,
  PROTHETIC_I,
  SCHWA,
  VOCALIC_R_VOWEL,
} from './sound-codes';

/** A difference that Latin spelling does not show: vowel length, aspiration, doubling, spacing. */
export const TRIVIAL_COST = 1;
const WEAK_SOUND_COST = 5;
/** An occasional spelling, such as "b" for व. */
export const VARIANT_COST = 8;
const VOWEL_COST = 10;
export const MINOR_TYPO_COST = 14;
export const TYPO_COST = 20;
const FORBIDDEN_COST = 200;

/** The costs of leaving a sound unmatched. */
export interface SkipCosts {
  bySound: Uint8Array;
  /** The cost of a sound that repeats the previous one. */
  repeated: number;
}

function isVowel(code: number): boolean {
  return 'aeiou'.includes(getPlainLetter(code));
}

export function isDigit(code: number): boolean {
  return code >= 0x30 && code <= 0x39;
}

/** Latin letters against Latin letters: any difference is a typing or spelling error. */
export const SPELLING_SKIP_COSTS: SkipCosts = {
  bySound: createSoundTable((code) => (isSeparator(code) ? WEAK_SOUND_COST : MINOR_TYPO_COST)),
  repeated: VARIANT_COST,
};

/** Indic sounds against any letters: many differences are only another way to write the sound. */
export const SOUND_SKIP_COSTS: SkipCosts = {
  bySound: createSoundTable((code) => {
    if (code === FINAL_SCHWA || code === PROTHETIC_I) return 0;
    // Digits in Indic lyrics are repeat marks, such as "(2)".
    if (isSeparator(code) || isDigit(code)) return TRIVIAL_COST;
    if ([SCHWA, ASPIRATION, VOCALIC_R_VOWEL].includes(code)) return TRIVIAL_COST;
    if (code === NASAL_N || code === NASAL_M) return WEAK_SOUND_COST;
    if ('hy'.includes(getPlainLetter(code))) return WEAK_SOUND_COST;
    return isVowel(code) || 'vw'.includes(getPlainLetter(code)) ? VOWEL_COST : TYPO_COST;
  }),
  repeated: TRIVIAL_COST,
};

function getRomanizationCost(letter: string, code: number): number {
  const spelling = LATIN_SPELLINGS.get(code);
  if (spelling?.usual.includes(letter)) return 0;
  return spelling?.occasional.includes(letter) ? VARIANT_COST : TYPO_COST;
}

function getSubstitutionCost(queryCode: number, textCode: number): number {
  if (isSeparator(queryCode) || isSeparator(textCode)) {
    return isSeparator(queryCode) && isSeparator(textCode) ? 0 : FORBIDDEN_COST;
  }
  if (queryCode === textCode) return 0;
  const areVowels = isVowel(queryCode) && isVowel(textCode);
  const indicCount = [queryCode, textCode].filter((code) => LATIN_SPELLINGS.has(code)).length;
  if (indicCount === 0) return areVowels ? MINOR_TYPO_COST : TYPO_COST;
  const cost = Math.min(
    getRomanizationCost(getPlainLetter(queryCode), textCode),
    getRomanizationCost(getPlainLetter(textCode), queryCode),
    areVowels ? VOWEL_COST : TYPO_COST,
  );
  return indicCount === 2 ? Math.max(cost, TRIVIAL_COST) : cost;
}

const substitutionRows = new Map<number, Uint8Array>();

/** The cost of matching `queryCode` with each sound code of a text. */
export function getSubstitutionCosts(queryCode: number): Uint8Array {
  let row = substitutionRows.get(queryCode);
  if (!row) {
    row = createSoundTable((textCode) => getSubstitutionCost(queryCode, textCode));
    substitutionRows.set(queryCode, row);
  }
  return row;
}
