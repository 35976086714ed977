import { spellAksharas } from './common-spelling';
import { getLanguageRules } from './language-rules';
import { parseWord } from './parse-word';

const LANGUAGES = new Set(['hi', 'mr', 'ne', 'ta', 'te', 'kn', 'ml']);
const MAX_CACHED_WORDS = 20_000;

const DIGITS = '०-९௦-௯౦-౯೦-೯൦-൯';
const SYMBOLS: Record<string, string> = { '।': '.', '॥': '.', ॐ: 'om', ௐ: 'om' };
const SYMBOL = `[${DIGITS}${Object.keys(SYMBOLS).join('')}]`;
const LETTER = `(?!${SYMBOL})[\u0900-\u097f\u0b80-\u0d7f]`;
const JOINER = '[\u200c\u200d]';
const TOKEN_PATTERN = new RegExp(`${SYMBOL}|${LETTER}(?:${LETTER}|${JOINER})*`, 'g');
const DIGIT_PATTERN = new RegExp(`[${DIGITS}]`);

const wordCache = new Map<string, string[]>();

function spellWord(word: string, language: string): string[] {
  const aksharas = parseWord(word);
  const spellings = spellAksharas(aksharas, getLanguageRules(word, language));
  // A spelling is stored at its akshara's last character, so a split inside one falls before it.
  return aksharas.flatMap(({ source }, index) => [
    ...Array<string>(source.length - 1).fill(''),
    spellings[index],
  ]);
}

/** Returns one Latin string, possibly empty, for each character of `token`. */
function spellToken(token: string, language: string): string[] {
  if (token in SYMBOLS) return [SYMBOLS[token]];
  // Each script's digits are at offsets 0x66 to 0x6f of its 128-character Unicode block.
  if (DIGIT_PATTERN.test(token)) return [String((token.charCodeAt(0) % 0x80) - 0x66)];

  const cacheKey = `${language}:${token}`;
  let spellings = wordCache.get(cacheKey);
  if (!spellings) {
    if (wordCache.size >= MAX_CACHED_WORDS) wordCache.clear();
    spellings = spellWord(token, language);
    wordCache.set(cacheKey, spellings);
  }
  return spellings;
}

export function canRomanize(language: string): boolean {
  return LANGUAGES.has(language);
}

/** Spells Indic words in lowercase ASCII as singers write them. Other text is unchanged. */
export function romanizeText(text: string, language: string): string {
  return text.replace(TOKEN_PATTERN, (token) => spellToken(token, language).join(''));
}

/** Romanizes consecutive `fragments` of one line. A word that spans fragments is spelled whole. */
export function romanizeFragments(fragments: string[], language: string): string[] {
  const line = fragments.join('');
  const spellings = line.split('');
  for (const match of line.matchAll(TOKEN_PATTERN)) {
    spellToken(match[0], language).forEach((spelling, offset) => {
      spellings[match.index + offset] = spelling;
    });
  }
  let end = 0;
  return fragments.map((fragment) => {
    end += fragment.length;
    return spellings.slice(end - fragment.length, end).join('');
  });
}
