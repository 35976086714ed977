import { ANUSVARA, getClusterNeighbors, VISARGA, type Akshara } from './parse-word';

/** Spells one part of `aksharas[index]`, or returns undefined to take the common spelling. */
type SpellingRule = (aksharas: Akshara[], index: number) => string | undefined;

/** How one language differs from the common spelling. */
export interface LanguageRules {
  /** Returns the aksharas as pronounced, with the same length. */
  applyPronunciation?: (aksharas: Akshara[]) => Akshara[];
  /** The spellings of both consonants, for clusters that are not spelled letter by letter. */
  clusters?: Record<string, [string, string]>;
  spellConsonant?: SpellingRule;
  spellVowel?: SpellingRule;
  spellCoda?: SpellingRule;
}

// prettier-ignore
const PLAIN_SPELLINGS: Record<string, string> = {
  ā: 'aa', ī: 'ee', ū: 'oo', ē: 'e', ō: 'o', ê: 'e', ô: 'o',
  r̥: 'ru', r̥̄: 'roo', l̥: 'lu', l̥̄: 'loo',
  c: 'ch', ch: 'chh', ṭ: 't', ṭh: 'th', ḍ: 'd', ḍh: 'dh', ṛ: 'd', ṛh: 'dh',
  ṅ: 'ng', ñ: 'ny', ṇ: 'n', ṉ: 'n', ś: 'sh', ṣ: 'sh',
  ḷ: 'l', ḻ: 'zh', ṟ: 'r', r̆: 'r', ẏ: 'y', k͟h: 'kh', ġ: 'g',
};

const CONSONANTS_BEFORE_W = new Set(['s', 'ś', 'd', 'dh', 't', 'j', 'kh', 'k͟h']);
const NON_LABIAL_STOP = /^[kgcjṭḍtd]/;

function spellSound(sound: string): string {
  return PLAIN_SPELLINGS[sound] ?? sound;
}

function spellConsonant(aksharas: Akshara[], index: number, rules: LanguageRules): string {
  const { consonant } = aksharas[index];
  const { before, after } = getClusterNeighbors(aksharas, index);
  const languageSpelling =
    rules.clusters?.[`${consonant}+${after}`]?.[0] ??
    rules.clusters?.[`${before}+${consonant}`]?.[1] ??
    rules.spellConsonant?.(aksharas, index);
  if (languageSpelling !== undefined) return languageSpelling;
  if (consonant === 'v' && CONSONANTS_BEFORE_W.has(before)) return 'w';
  if (consonant === 'c' && after.startsWith('c')) return 'c';
  if ((consonant === 'ñ' || consonant === 'ṅ') && after) return 'n';
  return spellSound(consonant);
}

function spellCommonCoda(aksharas: Akshara[], index: number): string {
  const { coda } = aksharas[index];
  const next = aksharas[index + 1];
  if (coda === VISARGA) return next ? '' : 'h';
  if (coda !== ANUSVARA) return '';
  return next && NON_LABIAL_STOP.test(next.consonant) ? 'n' : 'm';
}

/** Returns the Latin spelling of each akshara. */
export function spellAksharas(written: Akshara[], rules: LanguageRules): string[] {
  const aksharas = rules.applyPronunciation?.(written) ?? written;
  return aksharas.map(
    ({ vowel }, index) =>
      spellConsonant(aksharas, index, rules) +
      (rules.spellVowel?.(aksharas, index) ?? spellSound(vowel)) +
      (rules.spellCoda?.(aksharas, index) ?? spellCommonCoda(aksharas, index)),
  );
}
