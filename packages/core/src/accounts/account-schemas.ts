import { UI_LANGUAGES } from '@stuti/types';
import { array, object, string } from 'yup';
import { languageCodeSchema } from '../catalog/catalog-field-schemas';
import { foldDigits } from '../search/fold-text';
import { createTextSchema } from '../text/text-schema';
import { CODE_LENGTH } from './sign-in-rules';

const MAX_EMAIL_LENGTH = 254;
const MAX_DISPLAY_NAME_LENGTH = 60;
const MAX_LANGUAGE_COUNT = 100;
const MAX_TOKEN_LENGTH = 1000;

function hasTopLevelDomain(email?: string): boolean {
  return !email || email.lastIndexOf('.') > email.lastIndexOf('@');
}

export const emailSchema = string()
  .trim()
  .lowercase()
  .required()
  .max(MAX_EMAIL_LENGTH)
  .email()
  // yup accepts "name@gmail", to which no mail can be delivered.
  .test('email', '${path} must be a valid email', hasTopLevelDomain);

export const languageListSchema = array(languageCodeSchema.required()).max(MAX_LANGUAGE_COUNT);

/** Keeps the digits of a typed or pasted code, in whichever script they were written. */
export function normalizeCode(text: string): string {
  return foldDigits(text).replace(/\D/g, '');
}

export const profileSchema = object({
  displayName: createTextSchema({ max: MAX_DISPLAY_NAME_LENGTH }),
  uiLanguage: string().oneOf(UI_LANGUAGES),
  preferredLanguages: languageListSchema,
  accidentalPref: string()
    .oneOf(['sharp', 'flat'] as const)
    .nullable(),
});

export const codeRequestSchema = object({
  email: emailSchema,
  language: string().oneOf(UI_LANGUAGES).default('en'),
});

export const sessionRequestSchema = object({
  email: emailSchema,
  code: string()
    .ensure()
    .transform((value) => normalizeCode(String(value)))
    .required()
    .length(CODE_LENGTH),
  initialProfile: profileSchema,
});

export const refreshRequestSchema = object({
  refreshToken: string().required().max(MAX_TOKEN_LENGTH),
});
