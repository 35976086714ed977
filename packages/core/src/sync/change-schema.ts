import { HISTORY_KINDS, type UserDataChange } from '@stuti/types';
import { boolean, object, string, ValidationError, type AnyObjectSchema } from 'yup';
import { isSortKey } from '../setlists/item-order';
import { itemFieldSchemas, setlistFieldSchemas } from '../setlists/setlist-schema';
import { idSchema } from '../text/id-schema';
import { createTextSchema } from '../text/text-schema';
import { MAX_QUERY_LENGTH } from './history';

const id = idSchema.required();
const kind = string().oneOf(HISTORY_KINDS).required();
const sortKey = string().test(
  'sortKey',
  '${path} must be a fractional index',
  (value) => value === undefined || isSortKey(value),
);

const historyEntrySchema = object({
  kind,
  value: createTextSchema({ max: MAX_QUERY_LENGTH })
    .required()
    .when('kind', { is: 'search', otherwise: () => id }),
});

const CHANGE_SCHEMAS: Record<UserDataChange['type'], AnyObjectSchema> = {
  createSetlist: object({
    setlistId: id,
    fields: object({
      name: setlistFieldSchemas.name.required(),
      serviceDate: setlistFieldSchemas.serviceDate.default(null),
      notes: setlistFieldSchemas.notes.default(''),
      sharesNotes: setlistFieldSchemas.sharesNotes.default(false),
    }),
  }),
  updateSetlist: object({ setlistId: id, fields: object(setlistFieldSchemas) }),
  deleteSetlist: object({ setlistId: id }),
  addItem: object({
    setlistId: id,
    itemId: id,
    songId: id,
    fields: object({
      sortKey: sortKey.required(),
      keyOverride: itemFieldSchemas.keyOverride.default(null),
      note: itemFieldSchemas.note.default(''),
      order: itemFieldSchemas.order.default([]),
    }),
  }),
  updateItem: object({
    setlistId: id,
    itemId: id,
    fields: object({ sortKey, ...itemFieldSchemas }),
  }),
  removeItem: object({ setlistId: id, itemId: id }),
  setFavorite: object({ songId: id, isFavorite: boolean().required() }),
  recordHistory: historyEntrySchema,
  removeHistory: historyEntrySchema,
  clearHistory: object({ kind }),
};

const changeTypeSchema = object({
  type: string()
    .oneOf(Object.keys(CHANGE_SCHEMAS) as UserDataChange['type'][])
    .required(),
});

/** Returns null for a malformed change, so that one bad edit does not fail its whole batch. */
export function parseChange(input: unknown): UserDataChange | null {
  try {
    const { type } = changeTypeSchema.validateSync(input, { stripUnknown: true });
    return {
      type,
      ...CHANGE_SCHEMAS[type].validateSync(input, { stripUnknown: true }),
    } as UserDataChange;
  } catch (error) {
    if (ValidationError.isError(error)) return null;
    throw error;
  }
}
