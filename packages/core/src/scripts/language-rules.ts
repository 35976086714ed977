import type { LanguageRules } from './common-spelling';
import { HINDI_RULES, MARATHI_RULES, NEPALI_RULES } from './devanagari-rules';
import { TAMIL_RULES } from './tamil-rules';

const KANNADA_RULES: LanguageRules = { clusters: { 'j+ñ': ['g', 'n'] } };

const TELUGU_RULES: LanguageRules = {
  clusters: { 'j+ñ': ['g', 'n'], 't+t': ['t', 'th'], 't+th': ['t', 'th'] },
  spellConsonant: (aksharas, index) => (aksharas[index].consonant === 't' ? 'th' : undefined),
};

const MALAYALAM_CONSONANTS: Record<string, string> = { t: 'th', ñ: 'nj' };
const MALAYALAM_VIRAMA = '\u0d4d';

const MALAYALAM_RULES: LanguageRules = {
  clusters: {
    't+t': ['', 'th'],
    'c+c': ['', 'ch'],
    'ṅ+ṅ': ['n', 'g'],
    'ñ+ñ': ['n', 'j'],
    'ñ+c': ['n', 'ch'],
    'j+ñ': ['j', 'n'],
    'ṟ+ṟ': ['t', 't'],
    'n+ṟ': ['n', 't'],
    'ṇ+ṭ': ['n', 'd'],
  },
  spellConsonant(aksharas, index) {
    const { consonant, vowel } = aksharas[index];
    const isBetweenVowels = vowel && aksharas[index - 1]?.vowel;
    return consonant === 'ṭ' && isBetweenVowels ? 'd' : MALAYALAM_CONSONANTS[consonant];
  },
  // A final virama is a short u. With a joiner after it, it encodes a chillu and is silent.
  spellVowel: (aksharas, index) =>
    index === aksharas.length - 1 && aksharas[index].source.endsWith(MALAYALAM_VIRAMA)
      ? 'u'
      : undefined,
};

const RULES_BY_SCRIPT: [RegExp, LanguageRules][] = [
  [/^[\u0b80-\u0bff]/, TAMIL_RULES],
  [/^[\u0c00-\u0c7f]/, TELUGU_RULES],
  [/^[\u0c80-\u0cff]/, KANNADA_RULES],
  [/^[\u0d00-\u0d7f]/, MALAYALAM_RULES],
];

/** The script of `word` selects the rules, since songs mix languages. Devanagari needs `language`. */
export function getLanguageRules(word: string, language: string): LanguageRules {
  const scriptRules = RULES_BY_SCRIPT.find(([pattern]) => pattern.test(word));
  if (scriptRules) return scriptRules[1];
  if (language === 'mr') return MARATHI_RULES;
  return language === 'ne' ? NEPALI_RULES : HINDI_RULES;
}
