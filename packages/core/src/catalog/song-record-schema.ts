import { SONG_RIGHTS, type Song, type SongRecord, type SongRights } from '@stuti/types';
import { array, object, string, type ObjectSchema, type Schema } from 'yup';
import { hasLyrics } from '../chart/lyrics';
import { idSchema } from '../text/id-schema';
import { createTextSchema } from '../text/text-schema';
import {
  integerSchema,
  languageCodeSchema,
  nameSchema,
  notationSchema,
  songYearSchema,
} from './catalog-field-schemas';

export const MAX_BODY_LENGTH = 20_000;
export const MAX_SONG_CAPO = 11;
export const MIN_TEMPO_BPM = 20;
export const MAX_TEMPO_BPM = 400;
const MAX_CREDIT_LENGTH = 1000;
const MAX_LINE_LENGTH = 1000;
const MAX_VARIANT_LINE_COUNT = 500;
const MAX_LIST_LENGTH = 100;

/** A list of names. A single name is a list of one, and null is an absent list. */
function createNameListSchema(): Schema<string[] | undefined> {
  return array(nameSchema.defined())
    .transform((_value, input) => (input === null ? undefined : [input].flat().filter(Boolean)))
    .max(MAX_LIST_LENGTH);
}

const bookEntrySchema = object({
  name: nameSchema.required(),
  number: notationSchema.ensure(),
});

/** One line of a song file. Validate with `stripUnknown`, so that exported fields are ignored. */
export const songRecordSchema: ObjectSchema<SongRecord> = object({
  id: idSchema.transform((id) => id || undefined),
  title: nameSchema.required(),
  language: languageCodeSchema
    .transform((tag) => (typeof tag === 'string' ? tag.split(/[-_]/)[0] : tag))
    .required(),
  body: createTextSchema({ max: MAX_BODY_LENGTH })
    .required()
    .test('lyrics', '${path} must contain lyrics', (body) => !body || hasLyrics(body)),
  variantLines: array(createTextSchema({ max: MAX_LINE_LENGTH }).defined()).max(
    MAX_VARIANT_LINE_COUNT,
  ),
  altTitles: createNameListSchema(),
  artists: createNameListSchema(),
  songwriters: createNameListSchema(),
  topics: createNameListSchema(),
  order: createNameListSchema(),
  year: songYearSchema.nullable(),
  originalKey: notationSchema.nullable(),
  timeSignature: notationSchema.nullable(),
  tempoBpm: integerSchema
    .transform((tempo) => (tempo === 0 ? null : tempo && Math.round(tempo)))
    .min(MIN_TEMPO_BPM)
    .max(MAX_TEMPO_BPM)
    .nullable(),
  capo: integerSchema
    .transform((fret) => (fret === 0 ? null : fret))
    .min(1)
    .max(MAX_SONG_CAPO)
    .nullable(),
  books: array(bookEntrySchema)
    .transform((books) => books ?? undefined)
    .max(MAX_LIST_LENGTH),
  source: createTextSchema({ max: MAX_CREDIT_LENGTH }).nullable(),
  copyright: createTextSchema({ max: MAX_CREDIT_LENGTH }).nullable(),
  // Any other statement of rights needs a person's judgement, so the song is imported hidden.
  rights: string<SongRights>().transform((rights) =>
    SONG_RIGHTS.includes(rights) ? rights : 'unknown',
  ),
});

/** Whether a song that was put together from valid songs is still small enough to be valid. */
export function isWithinSongLimits(song: Song): boolean {
  const lists = [song.altTitles, song.artists, song.topics, song.order, song.books];
  return (
    song.body.length <= MAX_BODY_LENGTH &&
    song.variantLines.length <= MAX_VARIANT_LINE_COUNT &&
    song.variantLines.every((line) => line.length <= MAX_LINE_LENGTH) &&
    lists.every((list) => list.length <= MAX_LIST_LENGTH) &&
    [song.source, song.copyright].every((credit) => (credit ?? '').length <= MAX_CREDIT_LENGTH)
  );
}
