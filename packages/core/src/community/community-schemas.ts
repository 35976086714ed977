import { COMMUNITY_SORTS } from '@stuti/types';
import { object, string } from 'yup';
import { languageListSchema } from '../accounts/account-schemas';
import { pageQuerySchema } from '../api/paging';
import { splitParameterValues } from '../catalog/song-query-schema';
import { idSchema } from '../text/id-schema';
import { createTextSchema } from '../text/text-schema';

const MAX_REASON_LENGTH = 300;

export const communityQuerySchema = pageQuerySchema.shape({
  sort: string().oneOf(COMMUNITY_SORTS).default('newest'),
  lang: languageListSchema.transform((_value, input) => splitParameterValues(input)).default([]),
});

export const copyRequestSchema = object({ id: idSchema });

export const reportSchema = object({
  reason: createTextSchema({ max: MAX_REASON_LENGTH }).default(''),
});
