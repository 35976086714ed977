import { object } from 'yup';
import { integerSchema, languageCodeSchema } from './catalog-field-schemas';

/** About 50 KB on the wire, so that a broken connection loses little. */
export const DOWNLOAD_PAGE_SIZE = 100;

const COMPRESSED_BYTES_PER_SONG = 90;
const COMPRESSED_BYTES_PER_CHARACTER = 0.45;

export const songChangesRequestSchema = object({
  language: languageCodeSchema.required(),
  cursor: integerSchema.min(0).max(Number.MAX_SAFE_INTEGER).default(0),
});

/** @param characterCount The total length of the songs' bodies. */
export function estimateDownloadBytes(songCount: number, characterCount: number): number {
  return Math.round(
    songCount * COMPRESSED_BYTES_PER_SONG + characterCount * COMPRESSED_BYTES_PER_CHARACTER,
  );
}
