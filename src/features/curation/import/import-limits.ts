import { MAX_IMPORT_ENTRY_COUNT } from '@stuti/core/curation/import-entries';
import {
  formatMegabytes,
  MAX_FILE_BYTES,
  MAX_TEXT_BYTES,
  MAX_UNPACKED_BYTES,
} from '@stuti/formats/limits';

/** The values of the placeholders in messages that state a limit. */
export const IMPORT_LIMITS = {
  textSize: formatMegabytes(MAX_TEXT_BYTES),
  fileSize: formatMegabytes(MAX_FILE_BYTES),
  unpackedSize: formatMegabytes(MAX_UNPACKED_BYTES),
  songLimit: MAX_IMPORT_ENTRY_COUNT,
};
