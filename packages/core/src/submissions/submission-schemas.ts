import { REVIEW_FILTERS, RIGHTS_STATEMENTS } from '@stuti/types';
import { object, string } from 'yup';
import { pageQuerySchema } from '../api/paging';
import { languageCodeSchema, nameSchema, songYearSchema } from '../catalog/catalog-field-schemas';
import { MAX_QUERY_LENGTH } from '../catalog/song-query-schema';
import { MAX_BODY_LENGTH } from '../catalog/song-record-schema';
import { idSchema } from '../text/id-schema';
import { createTextSchema } from '../text/text-schema';
import { songDraftSchema, storedDraftSchema } from './song-draft-schema';

const MAX_TITLE_LENGTH = 120;
const MAX_NOTE_LENGTH = 2000;
const MAX_REASON_LENGTH = 500;

export const suggestionSchema = object({
  id: idSchema,
  title: createTextSchema({ max: MAX_TITLE_LENGTH }).required(),
  artist: nameSchema
    .transform((artist) => artist || null)
    .nullable()
    .default(null),
  year: songYearSchema.nullable().default(null),
  language: languageCodeSchema
    .transform((code) => code || null)
    .nullable()
    .default(null),
  note: createTextSchema({ max: MAX_NOTE_LENGTH }).ensure(),
  lyrics: createTextSchema({ max: MAX_BODY_LENGTH }).ensure(),
});

export const rightsStatementSchema = string().oneOf(RIGHTS_STATEMENTS).nullable().default(null);

export const contributionSchema = object({
  id: idSchema,
  songDraft: songDraftSchema.required(),
  targetSongId: idSchema.nullable().default(null),
  baseDraft: storedDraftSchema.nullable().default(null),
  rightsStatement: rightsStatementSchema,
});

export const lookupQuerySchema = object({
  title: createTextSchema({ max: MAX_QUERY_LENGTH }).required(),
  artist: createTextSchema({ max: MAX_QUERY_LENGTH }),
});

export const reviewQuerySchema = pageQuerySchema.shape({
  filter: string().oneOf(REVIEW_FILTERS).default('all'),
});

export const approvalSchema = object({
  songDraft: songDraftSchema.optional().default(undefined),
  targetUpdatedAt: string(),
  songId: idSchema,
});

export const rejectionSchema = object({
  reason: createTextSchema({ max: MAX_REASON_LENGTH }).required(),
});
