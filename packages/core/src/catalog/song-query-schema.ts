import { SEARCH_SCOPES, SONG_SORTS, type SongQuery } from '@stuti/types';
import { array, object, string, type ObjectSchema, type Schema, type StringSchema } from 'yup';
import { createTextSchema } from '../text/text-schema';
import {
  integerSchema,
  languageCodeSchema,
  MIN_SONG_YEAR,
  parseSongYear,
  songYearSchema,
} from './catalog-field-schemas';

export const MAX_QUERY_LENGTH = 500;
const MAX_FILTER_VALUE_COUNT = 50;
const MAX_PAGE = 100_000;

function omitEmpty(value: unknown): unknown {
  return value === '' ? undefined : value;
}

/** A parameter that is repeated, or holds comma-separated values. */
function createListSchema(valueSchema: StringSchema): Schema<string[] | undefined> {
  return array(valueSchema.required())
    .transform((_value, input) => String(input).split(',').filter(Boolean))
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
  lang: createListSchema(languageCodeSchema),
  year: songYearSchema,
  facet: createListSchema(createTextSchema({ max: 50 })),
  key: createTextSchema({ max: 20 }),
  time: createTextSchema({ max: 20 }),
  book: createTextSchema({ max: 300 }),
  sort: string().transform(omitEmpty).oneOf(SONG_SORTS),
  page: integerSchema.min(1).max(MAX_PAGE),
});
