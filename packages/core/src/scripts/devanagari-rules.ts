import type { LanguageRules } from './common-spelling';
import { ANUSVARA, VISARGA, type Akshara } from './parse-word';
import { deleteSchwas, type SchwaRules } from './schwa-deletion';

const HINDI_SCHWAS: SchwaRules = {
  // पवित्र, सत्य, प्रिय
  keptFinal: /([^aāiīuūēōṁ][yrvñ]|[iī]y)a$/,
  // विजयी
  keptMedial: /^.h?ay/,
};

const NEPALI_KEPT_ENDINGS = [
  // Any cluster but that of ख्रीष्ट. The h of an aspirate is not a second consonant.
  '[^aāiīuūēōṣ\u0310\u0325][^h]h?a',
  // प्रिय, स्वर्गीय
  '[iī]ya',
  // Verb forms: गाउँछ, गरेर, छैन, गाउन, and common imperatives.
  'cha|ēra|(ai|ē|āu|iu|ōi)na|^(gar|sun|bhan|rākh|uṭh|hēr|hun|jān)a',
  // Postpositions and adverbs.
  'bāṭa|sa(m̐|ṁ)ga|tira|^(aba|taba|jaba|tara|āja|kina|ajha)',
];

const NEPALI_SCHWAS: SchwaRules = {
  keptFinal: new RegExp(`(${NEPALI_KEPT_ENDINGS.join('|')})$`),
  // Nepali keeps a medial schwa unless a suffix follows it, or it is in परम.
  keptMedial: /^(?!.h?a(k[ōāī]|kai|mā|lē|lāī|harū|bāṭ|sam̐g|dēkh|bhand|bhar|prabh|dān)|ram[ēp])/,
};

const FINAL_VOWELS: Record<string, string> = { ā: 'a', ī: 'i', ū: 'u' };
const FINAL_NASAL_VOWELS: Record<string, string> = { ī: 'i' };
const LABIAL_STOP = /^[pb]/;

function spellGlide(aksharas: Akshara[], index: number): string | undefined {
  const { consonant, vowel } = aksharas[index];
  if (consonant || index === 0) return undefined;
  // A glide separates vowels that would read as one: आए is aaye, and गई is gayi.
  const needsGlide = vowel === 'ē' || (vowel === 'ī' && aksharas[index - 1].vowel === 'a');
  return needsGlide ? 'y' : undefined;
}

function spellVowel(aksharas: Akshara[], index: number): string | undefined {
  const { consonant, vowel, coda } = aksharas[index];
  if (vowel === 'r̥') return 'ri';
  const isWholeWord = index === 0 && !consonant;
  if (index < aksharas.length - 1 || isWholeWord) return undefined;
  return coda ? FINAL_NASAL_VOWELS[vowel] : FINAL_VOWELS[vowel];
}

function spellCoda(aksharas: Akshara[], index: number): string | undefined {
  const { coda } = aksharas[index];
  if (!coda || coda === VISARGA) return undefined;
  const nextConsonant = aksharas[index + 1]?.consonant ?? '';
  if (nextConsonant === 'n') return '';
  return LABIAL_STOP.test(nextConsonant) ? 'm' : 'n';
}

export const HINDI_RULES: LanguageRules = {
  applyPronunciation: (aksharas) => deleteSchwas(aksharas, HINDI_SCHWAS),
  clusters: { 'j+ñ': ['g', 'y'] },
  spellConsonant: spellGlide,
  spellVowel(aksharas, index) {
    const { vowel, coda } = aksharas[index];
    // में is mein.
    if (vowel === 'ē' && coda && index === aksharas.length - 1) return 'ei';
    return spellVowel(aksharas, index);
  },
  spellCoda,
};

export const MARATHI_RULES: LanguageRules = {
  applyPronunciation: HINDI_RULES.applyPronunciation,
  clusters: { 'j+ñ': ['d', 'ny'] },
  spellConsonant: spellGlide,
  spellVowel(aksharas, index) {
    const { consonant, vowel } = aksharas[index];
    // आनंद is anand.
    if (index === 0 && !consonant && vowel === 'ā' && aksharas.length > 1) return 'a';
    return vowel === 'r̥' ? 'ru' : spellVowel(aksharas, index);
  },
  spellCoda(aksharas, index) {
    // A final anusvara only marks the vowel as pronounced: माझं is maajha.
    const isSilent = aksharas[index].coda === ANUSVARA && index === aksharas.length - 1;
    return isSilent ? '' : spellCoda(aksharas, index);
  },
};

export const NEPALI_RULES: LanguageRules = {
  applyPronunciation: (aksharas) => deleteSchwas(aksharas, NEPALI_SCHWAS),
  clusters: { 'j+ñ': ['g', 'y'] },
  spellConsonant: (aksharas, index) =>
    aksharas[index].consonant === 'ph' ? 'f' : spellGlide(aksharas, index),
  spellVowel,
  spellCoda,
};
