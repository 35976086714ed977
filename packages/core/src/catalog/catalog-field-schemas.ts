import { number, string } from 'yup';
import { foldDigits } from '../search/fold-text';
import { createTextSchema } from '../text/text-schema';

export const MIN_SONG_YEAR = 1500;
const MAX_NAME_LENGTH = 300;
const MAX_NOTATION_LENGTH = 20;

function isSongYear(year: number): boolean {
  return Number.isInteger(year) && year >= MIN_SONG_YEAR && year <= new Date().getFullYear();
}

/** Reads four digits of any script as a year from 1500 to the current one. */
export function parseSongYear(text: string): number | null {
  const digits = foldDigits(text).trim();
  return /^\d{4}$/.test(digits) && isSongYear(Number(digits)) ? Number(digits) : null;
}

/** An integer, or its text in any digits. Blank text is an absent value. */
export const integerSchema = number()
  .transform((value, input) => {
    if (typeof input !== 'string') return value;
    return input.trim() === '' ? undefined : Number(foldDigits(input));
  })
  .typeError('${path} must be a number')
  .integer();

export const songYearSchema = integerSchema.test({
  name: 'year',
  params: { min: MIN_SONG_YEAR },
  message: '${path} must be four digits, from ${min} to the current year',
  skipAbsent: true,
  test: (year) => isSongYear(year!),
});

export const languageCodeSchema = string()
  .trim()
  .lowercase()
  .matches(/^[a-z]{2,3}$/, '${path} must be an ISO 639 code, such as "hi"');

/** A title, or the name of a person, a book, a topic or a section. */
export const nameSchema = createTextSchema({ max: MAX_NAME_LENGTH });

/** A key, a time signature or a hymn number. */
export const notationSchema = createTextSchema({ max: MAX_NOTATION_LENGTH });
