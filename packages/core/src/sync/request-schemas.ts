import { HISTORY_KINDS, type HistoryEntryInput, type SyncRequest } from '@stuti/types';
import { mixed, number, object, string, type Schema } from 'yup';
import { idSchema } from '../text/id-schema';
import { createListSchema } from '../text/list-schema';
import { createTextSchema } from '../text/text-schema';
import { parseChange } from './change-schema';
import { MAX_HISTORY_LENGTH, MAX_QUERY_LENGTH } from './history';
import type { ReceivedEdit } from './merge-batch';
import { MAX_EDITS_PER_REQUEST } from './sync-limits';

export interface ReceivedSyncRequest extends Omit<SyncRequest, 'edits'> {
  edits: ReceivedEdit[];
}

const editSchema = object({
  id: idSchema.required(),
  updatedAt: number().integer().required(),
  change: mixed<NonNullable<ReceivedEdit['change']>>()
    .transform(parseChange)
    .nullable()
    .default(null),
});

export const syncRequestSchema: Schema<ReceivedSyncRequest> = object({
  userId: idSchema.required(),
  cursor: number().integer().min(0).max(Number.MAX_SAFE_INTEGER).default(0),
  edits: createListSchema(editSchema.required(), MAX_EDITS_PER_REQUEST).default([]),
});

const historyEntrySchema = object({
  id: idSchema,
  kind: string().oneOf(HISTORY_KINDS).required(),
  refId: idSchema
    .nullable()
    .when('kind', { is: 'search', otherwise: (schema) => schema.required() }),
  query: createTextSchema({ max: MAX_QUERY_LENGTH })
    .nullable()
    .when('kind', { is: 'search', then: (schema) => schema.required() }),
  at: string()
    .datetime({ allowOffset: true })
    .test(
      'time',
      '${path} must be a time after 1970',
      (value) => value === undefined || Date.parse(value) >= 0,
    ),
});

export const historyInputSchema: Schema<{ entries: HistoryEntryInput[] }> = object({
  entries: createListSchema(
    historyEntrySchema.required(),
    HISTORY_KINDS.length * MAX_HISTORY_LENGTH,
  ).required(),
});

export const historyQuerySchema = object({ kind: string().oneOf(HISTORY_KINDS) });
