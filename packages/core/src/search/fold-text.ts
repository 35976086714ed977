// Every Indic block from Devanagari to Malayalam has its digits at offsets 0x66 to 0x6f.
const NATIVE_DIGIT_PATTERN = /[०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯]/g;
const DIGIT_ZERO_OFFSET = 0x66;

// Latin accents, nuktas, soft hyphens, joiners, variation selectors and apostrophes.
const IGNORED_PATTERN =
  /[\u0300-\u036f\u093c\u09bc\u0a3c\u0abc\u0b3c\u0c3c\u0cbc\ufe00-\ufe0f]|[\u00ad\u200b-\u200f\u2060\ufeff'`‘’ʼ՚]/g;

// Unicode gives these letters no decomposition.
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
};
const SPECIAL_LETTER_PATTERN = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

export function foldDigits(text: string): string {
  return text.replace(NATIVE_DIGIT_PATTERN, (digit) =>
    String((digit.charCodeAt(0) & 0x7f) - DIGIT_ZERO_OFFSET),
  );
}

/** Removes the differences that search ignores. Indic vowel signs are letters, and stay. */
export function foldText(text: string): string {
  return foldDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_PATTERN, '')
    .replace(SPECIAL_LETTER_PATTERN, (letter) => PLAIN_LETTERS[letter])
    .normalize('NFC');
}

export function applyRules(text: string, rules: [pattern: RegExp, replacement: string][]): string {
  return rules.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}
