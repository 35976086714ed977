import type { LanguageRules } from './common-spelling';
import { formatSounds, getClusterNeighbors, VISARGA, type Akshara } from './parse-word';

/** Tamil writes one letter for a stop, and its position decides the voicing. */
const STOPS: Record<string, { voiceless: string; voiced: string }> = {
  k: { voiceless: 'k', voiced: 'g' },
  ṭ: { voiceless: 't', voiced: 'd' },
  p: { voiceless: 'p', voiced: 'b' },
};

const CLUSTERS: Record<string, [string, string]> = {
  't+t': ['', 'th'],
  'c+c': ['', 'ch'],
  'ṭ+c': ['t', 'ch'],
  'ṟ+c': ['r', 'ch'],
  'ñ+c': ['n', 'j'],
  'ṟ+ṟ': ['t', 'r'],
  'ṉ+ṟ': ['n', 'dr'],
};

const VOICELESS_CONSONANTS = new Set(['k', 'c', 'ṭ', 't', 'p', 'ṟ', 's', 'ṣ']);

/** Sanskrit loans that keep a voiced first consonant: தேவன், பூமி. */
const VOICED_STEM =
  /^(tēv(?!ai)|tēc|teyv|tay(av|ai|āḷ)|tiṉ(am|an)|tūt|tāvīt|tivy|taric|pūmi|pūlōk|pakt|pākkiy|pel|paya[mnṅp]|pāla[kṉ])/;

/** Words whose first letter இ is written but not sung: இயேசு, இரட்சகர். */
const SILENT_PREFIX = /^i(yēc|raṭc|rāj)/;

function isVoiced(aksharas: Akshara[], index: number): boolean {
  if (index === 0) return VOICED_STEM.test(formatSounds(aksharas));
  const { before } = getClusterNeighbors(aksharas, index);
  return aksharas[index].vowel !== '' && !VOICELESS_CONSONANTS.has(before);
}

function spellSingleConsonant(aksharas: Akshara[], index: number): string | undefined {
  const { consonant, vowel } = aksharas[index];
  if (consonant === 'c') return vowel ? 's' : 'ch';
  // Singers write th between vowels too, where it sounds voiced.
  if (consonant === 't') return index === 0 && isVoiced(aksharas, index) ? 'd' : 'th';
  if (consonant === 'y' && !vowel) return 'i';
  if (consonant === 'ñ') return vowel ? 'gn' : 'n';
  if (consonant === 'p' && aksharas[index - 1]?.coda === VISARGA) return 'f';
  return STOPS[consonant]?.[isVoiced(aksharas, index) ? 'voiced' : 'voiceless'];
}

/** A final stop after a vowel only doubles the next word's first sound: உம்மைப் பாடி. */
function isSandhiConsonant(aksharas: Akshara[], index: number): boolean {
  const { consonant, vowel } = aksharas[index];
  return index > 0 && index === aksharas.length - 1 && !vowel && /^[kctp]$/.test(consonant);
}

export const TAMIL_RULES: LanguageRules = {
  clusters: CLUSTERS,
  spellConsonant: (aksharas, index) =>
    isSandhiConsonant(aksharas, index) ? '' : spellSingleConsonant(aksharas, index),
  spellVowel: (aksharas, index) =>
    index === 0 && SILENT_PREFIX.test(formatSounds(aksharas)) ? '' : undefined,
};
