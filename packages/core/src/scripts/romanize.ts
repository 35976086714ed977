import { foldDigits } from '../search/fold-text';
import { spellAksharas } from './common-spelling';
import { getLanguageRules } from './language-rules';
import { parseWord } from './parse-word';

const LANGUAGES = new Set(['hi', 'mr', 'ne', 'ta', 'te', 'kn', 'ml']);
const MAX_CACHED_WORDS = 20_000;

const SYMBOLS: Record<string, string> = { '।': '.', '॥': '.', ॐ: 'om', ௐ: 'om' };
const SYMBOL = `[०-९௦-௯౦-౯೦-೯൦-൯${Object.keys(SYMBOLS).join('')}]`;
const LETTER = `(?!${SYMBOL})[\u0900-\u097f\u0b80-\u0d7f]`;
const JOINER = '[\u200c\u200d]';
const SYMBOL_PATTERN = new RegExp(`^${SYMBOL}`);
const TOKEN_PATTERN = new RegExp(`${SYMBOL}|${LETTER}(?:${LETTER}|${JOINER})*`, 'g');

interface Spelling {
  text: string;
  /** One Latin string, possibly empty, for each character of the source. */
  byCharacter: string[];
}

const cachesByLanguage = new Map<string, Map<string, Spelling>>();

function spellCharacters(token: string, language: string): string[] {
  if (SYMBOL_PATTERN.test(token)) return [SYMBOLS[token] ?? foldDigits(token)];
  const aksharas = parseWord(token);
  const byCharacter = Array<string>(token.length).fill('');
  let end = 0;
  spellAksharas(aksharas, getLanguageRules(token, language)).forEach((spelling, index) => {
    end += aksharas[index].source.length;
    // A spelling is stored at its akshara's last character, so a split inside one falls before it.
    byCharacter[end - 1] = spelling;
  });
  return byCharacter;
}

function getSpelling(token: string, language: string): Spelling {
  let cache = cachesByLanguage.get(language);
  if (!cache || cache.size >= MAX_CACHED_WORDS) {
    cache = new Map();
    cachesByLanguage.set(language, cache);
  }
  let spelling = cache.get(token);
  if (!spelling) {
    const byCharacter = spellCharacters(token, language);
    spelling = { text: byCharacter.join(''), byCharacter };
    cache.set(token, spelling);
  }
  return spelling;
}

export function canRomanize(language: string): boolean {
  return LANGUAGES.has(language);
}

/** Spells Indic words in lowercase ASCII as singers write them. Other text is unchanged. */
export function romanizeText(text: string, language: string): string {
  return text.replace(TOKEN_PATTERN, (token) => getSpelling(token, language).text);
}

/** Romanizes consecutive `fragments` of one line. A word that spans fragments is spelled whole. */
export function romanizeFragments(fragments: string[], language: string): string[] {
  const line = fragments.join('');
  const spellings = line.split('');
  for (const match of line.matchAll(TOKEN_PATTERN)) {
    getSpelling(match[0], language).byCharacter.forEach((spelling, offset) => {
      spellings[match.index + offset] = spelling;
    });
  }
  let end = 0;
  return fragments.map((fragment) => {
    end += fragment.length;
    return spellings.slice(end - fragment.length, end).join('');
  });
}
