import { IMPORT_ENTRY_FILTERS } from '@stuti/types';
import { number, object, string } from 'yup';
import { pageQuerySchema } from '../api/paging';
import { languageCodeSchema } from '../catalog/catalog-field-schemas';
import { songDraftSchema } from '../submissions/song-draft-schema';
import { idSchema } from '../text/id-schema';
import { createListSchema } from '../text/list-schema';
import { createTextSchema } from '../text/text-schema';
import { MAX_IMPORT_ENTRY_COUNT } from './import-entries';

const MAX_PERMISSION_LENGTH = 1000;
export const MAX_TITLE_QUERY_LENGTH = 300;
const MAX_BATCH_NAME_LENGTH = 300;
const MAX_CANDIDATE_COUNT = 50;

const timestampSchema = string()
  .required()
  .test(
    'timestamp',
    '${path} must be the updatedAt of a song',
    (text) => new Date(text).toJSON() === text,
  );
export const permissionSchema = createTextSchema({ max: MAX_PERMISSION_LENGTH });
const entryIndexSchema = number().integer().min(0).max(MAX_IMPORT_ENTRY_COUNT);

export const songChangeSchema = object({ baseUpdatedAt: timestampSchema });
export const songEditSchema = songChangeSchema.shape({
  songDraft: songDraftSchema.partial().required(),
});
export const songRestoreSchema = songChangeSchema.shape({ permission: permissionSchema });
export const songRevertSchema = songChangeSchema.shape({ revisionUpdatedAt: timestampSchema });

export const hiddenSongQuerySchema = pageQuerySchema.shape({
  q: createTextSchema({ max: MAX_TITLE_QUERY_LENGTH }).default(''),
});

export const pairMergeSchema = object({ keptSongId: idSchema.required() });

export const batchCreationSchema = object({
  name: createTextSchema({ max: MAX_BATCH_NAME_LENGTH }).required(),
});
export const batchImportSchema = object({ permission: permissionSchema });
export const entryParameterSchema = object({ index: entryIndexSchema.required() });
export const entryQuerySchema = pageQuerySchema.shape({
  filter: string().oneOf(IMPORT_ENTRY_FILTERS).default('all'),
});

export const languageAnswerSchema = object({
  language: languageCodeSchema.required(),
  candidates: createListSchema(languageCodeSchema.required(), MAX_CANDIDATE_COUNT),
  entryIndex: entryIndexSchema,
}).test(
  'target',
  'exactly one of candidates and entryIndex is required',
  ({ candidates, entryIndex }) => (candidates === undefined) !== (entryIndex === undefined),
);

export const exportQuerySchema = object({ cursor: idSchema });
