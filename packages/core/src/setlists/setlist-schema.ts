import type { SetlistInput, SetlistPatch } from '@stuti/types';
import { boolean, object, string, type Schema } from 'yup';
import { normalizeKey } from '../music/key';
import { idSchema } from '../text/id-schema';
import { createListSchema } from '../text/list-schema';
import { createTextSchema } from '../text/text-schema';
import {
  MAX_ITEM_COUNT,
  MAX_ITEM_NOTE_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_ORDER_LENGTH,
  MAX_SECTION_NAME_LENGTH,
} from './setlist-limits';

const PLAIN_DATE_PATTERN = /^[1-9]\d{3}-\d{2}-\d{2}$/;

function isPlainDate(text: string): boolean {
  // Date rolls February 30 over into March, so the result is compared with the input.
  return PLAIN_DATE_PATTERN.test(text) && new Date(text).toJSON()?.startsWith(text) === true;
}

function hasUniqueIds(items: { id?: string }[] = []): boolean {
  const ids = items.flatMap((item) => item?.id ?? []);
  return new Set(ids).size === ids.length;
}

export const setlistFieldSchemas = {
  name: createTextSchema({ min: 1, max: MAX_NAME_LENGTH }),
  serviceDate: string()
    .nullable()
    .test(
      'date',
      '${path} must be a date in YYYY-MM-DD format',
      (value) => value == null || isPlainDate(value),
    ),
  notes: createTextSchema({ max: MAX_NOTES_LENGTH }),
  sharesNotes: boolean(),
  visibility: string().oneOf(['private', 'public'] as const),
};

export const itemFieldSchemas = {
  keyOverride: string()
    .nullable()
    .transform((value) => (typeof value === 'string' ? (normalizeKey(value) ?? value) : value))
    .test(
      'key',
      '${path} must be a key such as "Bb" or "F#m"',
      (value) => value == null || normalizeKey(value) !== null,
    ),
  note: createTextSchema({ max: MAX_ITEM_NOTE_LENGTH }),
  order: createListSchema(
    createTextSchema({ max: MAX_SECTION_NAME_LENGTH }).required(),
    MAX_ORDER_LENGTH,
  ),
};

const itemInputSchema = object({ id: idSchema, songId: idSchema.required(), ...itemFieldSchemas });

const patchSchema = object({
  ...setlistFieldSchemas,
  items: createListSchema(itemInputSchema.required(), MAX_ITEM_COUNT).test(
    'unique',
    '${path} must have unique ids',
    hasUniqueIds,
  ),
});

export const setlistPatchSchema: Schema<SetlistPatch> = patchSchema;

export const setlistInputSchema: Schema<SetlistInput> = patchSchema.shape({
  id: idSchema,
  name: setlistFieldSchemas.name.required(),
});
