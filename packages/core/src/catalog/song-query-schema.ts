import { SEARCH_SCOPES, SONG_SORTS, type SongQuery } from '@stuti/types';
import { array, object, string, type ObjectSchema, type Schema, type StringSchema } from 'yup';
import { pageNumberSchema } from '../api/paging';
import { createTextSchema } from '../text/text-schema';
import {
  languageCodeSchema,
  MIN_SONG_YEAR,
  nameSchema,
  notationSchema,
  parseSongYear,
  songYearSchema,
} from './catalog-field-schemas';

export const MAX_QUERY_LENGTH = 500;
const MAX_FILTER_VALUE_COUNT = 50;
const MAX_FACET_LENGTH = 50;

function omitEmpty(value: unknown): unknown {
  return value === '' ? undefined : value;
}

/** Reads a parameter that is repeated, or holds comma-separated values. */
export function splitParameterValues(input: unknown): string[] {
  return String(input).split(',').filter(Boolean);
}

function createParameterListSchema(valueSchema: StringSchema): Schema<string[] | undefined> {
  return array(valueSchema.required())
    .transform((_value, input) => splitParameterValues(input))
    .max(MAX_FILTER_VALUE_COUNT);
}

/** The query parameters of `GET /songs` and `GET /facets`. */
export const songQuerySchema: ObjectSchema<SongQuery> = object({
  q: createTextSchema({ max: MAX_QUERY_LENGTH }).test({
    name: 'year',
    message: `q must be four digits, from ${MIN_SONG_YEAR} to the current year, when scope is "year"`,
    test: (text, { parent }) => parent.scope !== 'year' || !text || parseSongYear(text) !== null,
  }),
  scope: string().transform(omitEmpty).oneOf(SEARCH_SCOPES),
  lang: createParameterListSchema(languageCodeSchema),
  year: songYearSchema,
  facet: createParameterListSchema(createTextSchema({ max: MAX_FACET_LENGTH })),
  key: notationSchema,
  time: notationSchema,
  book: nameSchema,
  sort: string().transform(omitEmpty).oneOf(SONG_SORTS),
  page: pageNumberSchema,
});
