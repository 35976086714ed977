import { string, type StringSchema } from 'yup';

interface TextLimits {
  min?: number;
  max: number;
}

const NUL = '\u0000';
// With the u flag a valid pair is one code point, so this matches only an unpaired surrogate.
const LONE_SURROGATE_PATTERN = /[\ud800-\udfff]/u;
const INVISIBLE_TEXT_PATTERN = /^[\s\u00ad\u200b-\u200f\u2060]*$/;

function normalizeText(text: string): string {
  return INVISIBLE_TEXT_PATTERN.test(text) ? '' : text.normalize('NFC').trim();
}

/** Counts NFC code points, so a limit is the same in every script and on every keyboard. */
export function countCharacters(text: string): number {
  return Array.from(text.normalize('NFC')).length;
}

/** An optional string that is trimmed, normalized to NFC, and storable in PostgreSQL. */
export function createTextSchema({ min = 0, max }: TextLimits): StringSchema<string | undefined> {
  const schema = string()
    .transform((value) => (typeof value === 'string' ? normalizeText(value) : value))
    .test({
      name: 'characters',
      message: '${path} must not contain NUL characters or unpaired surrogates',
      test: (value) => !value || !(value.includes(NUL) || LONE_SURROGATE_PATTERN.test(value)),
    })
    .test({
      name: 'max',
      params: { max },
      message: '${path} must be at most ${max} characters',
      test: (value) => !value || value.length <= max || countCharacters(value) <= max,
    });
  if (min === 0) return schema;
  return schema.test({
    name: 'min',
    params: { min },
    message: '${path} must be at least ${min} characters',
    skipAbsent: true,
    test: (value = '') => countCharacters(value) >= min,
  });
}
