import { COMMUNITY_SORTS } from '@stuti/types';
import { number, object, string } from 'yup';
import { languageListSchema } from '../accounts/account-schemas';
import { idSchema } from '../text/id-schema';
import { createTextSchema } from '../text/text-schema';

const MAX_PAGE = 10_000;
const MAX_REASON_LENGTH = 300;

export const communityQuerySchema = object({
  sort: string().oneOf(COMMUNITY_SORTS).default('newest'),
  lang: languageListSchema
    .transform((_value, input) => String(input).split(',').filter(Boolean))
    .default([]),
  page: number().integer().min(1).max(MAX_PAGE).default(1),
});

export const copyRequestSchema = object({ id: idSchema });

export const reportSchema = object({
  reason: createTextSchema({ max: MAX_REASON_LENGTH }).default(''),
});
