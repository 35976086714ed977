import type { LyricScript } from '@stuti/types';
import { boolean, number, object, string, type InferType } from 'yup';
import { idSchema } from '../text/id-schema';
import { normalizeSessionCode, SESSION_CODE_PATTERN } from './session-code';

const MAX_TYPED_CODE_LENGTH = 64;
const MAX_INDEX = 10_000;
const MAX_ACCEPTED_FONT_SCALE = 10;

const optionalIdSchema = idSchema.nullable().default(null);
const indexSchema = number().integer().min(0).max(MAX_INDEX);
const optionalIndexSchema = indexSchema.nullable().default(null);
const optionalKeySchema = string()
  .matches(/^[A-G][#b]?m?$/, { message: '${path} must be a key, such as Bb or F#m' })
  .nullable()
  .default(null);
const codeSchema = string().transform((value: unknown) =>
  typeof value === 'string' ? normalizeSessionCode(value) : value,
);

const stateSchema = object({
  songId: idSchema.required(),
  sectionIndex: indexSchema.required(),
  slideIndex: indexSchema.default(0),
  blank: boolean().default(false),
  fontScale: number().positive().max(MAX_ACCEPTED_FONT_SCALE).default(1),
  script: string<LyricScript>().oneOf(['native', 'latin', 'both']).default('native'),
  itemId: optionalIdSchema,
  key: optionalKeySchema,
  joinCode: string().matches(SESSION_CODE_PATTERN).nullable().default(null),
  nextSectionIndex: optionalIndexSchema,
  nextSongId: optionalIdSchema,
  nextSongKey: optionalKeySchema,
  nextSongSectionIndex: optionalIndexSchema,
  sequence: number().integer().min(0).max(Number.MAX_SAFE_INTEGER),
});

export type StateUpdate = InferType<typeof stateSchema>;

export const createSessionSchema = stateSchema.shape({ setlistId: optionalIdSchema });
export const joinSessionSchema = object({ code: codeSchema.required().max(MAX_TYPED_CODE_LENGTH) });
export const updateSessionSchema = stateSchema.shape({ code: codeSchema });
export const endSessionSchema = object({ code: codeSchema });

/** The join form catches a mistyped code. The server treats a malformed one as unknown. */
export const typedCodeSchema = object({
  code: codeSchema.required().matches(SESSION_CODE_PATTERN),
});
