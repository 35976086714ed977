import { ANUSVARA, formatSounds, type Akshara } from './parse-word';

/** Patterns over ISO 15919 text. */
export interface SchwaRules {
  /** Matches a word whose final schwa is pronounced. */
  keptFinal: RegExp;
  /** Matches the rest of a word, from a consonant whose medial schwa is pronounced. */
  keptMedial: RegExp;
}

/** Clusters that begin a suffix or the second word of a compound: आम|च्या, परम|प्रभु. */
const MORPHEME_ONSET = /^(pr|[cṇl]yā)/;
/** ख्रीष्ट ends without a vowel before a suffix too, unlike other stems that end in a cluster. */
const CLOSED_STEM = /^khr[iī]ṣṭa$/;
const SHORT_VOWELS = new Set(['a', 'i', 'u']);

function hasSchwa({ consonant, vowel, coda }: Akshara): boolean {
  return consonant !== '' && vowel === 'a' && coda === '';
}

function isOpenSyllable({ vowel, coda }: Akshara): boolean {
  // After a short vowel an anusvara is a consonant (वंदना); after a long one it only nasalizes.
  return vowel !== '' && !(coda === ANUSVARA && SHORT_VOWELS.has(vowel));
}

function isMedialSchwaSilent(aksharas: Akshara[], index: number, rules: SchwaRules): boolean {
  if (!hasSchwa(aksharas[index])) return false;
  if (CLOSED_STEM.test(formatSounds(aksharas.slice(0, index + 1)))) return true;
  if (!isOpenSyllable(aksharas[index - 1])) return false;
  if (rules.keptMedial.test(formatSounds(aksharas.slice(index)))) return false;
  const next = aksharas[index + 1];
  if (next.consonant && next.vowel) return true;
  return MORPHEME_ONSET.test(formatSounds(aksharas.slice(index + 1)));
}

/** Drops the final schwa, then from right to left each schwa in the context VC_CV. */
export function deleteSchwas(written: Akshara[], rules: SchwaRules): Akshara[] {
  const aksharas = written.map((akshara) => ({ ...akshara }));
  const last = aksharas[aksharas.length - 1];
  const hasEarlierVowel = aksharas.slice(0, -1).some(({ vowel }) => vowel);
  if (hasSchwa(last) && hasEarlierVowel && !rules.keptFinal.test(formatSounds(written))) {
    last.vowel = '';
  }
  for (let index = aksharas.length - 2; index > 0; index--) {
    if (isMedialSchwaSilent(aksharas, index, rules)) aksharas[index].vowel = '';
  }
  return aksharas;
}
