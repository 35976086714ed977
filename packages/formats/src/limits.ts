const MEGABYTE = 1024 * 1024;

/** One text or XML file, or one row of JSON Lines. */
export const MAX_TEXT_BYTES = 2 * MEGABYTE;
/** Any file that is read into memory: a song database, a songbook or a zip. */
export const MAX_FILE_BYTES = 100 * MEGABYTE;
export const MAX_UNPACKED_BYTES = 200 * MEGABYTE;
export const MAX_ARCHIVE_ENTRY_COUNT = 50_000;

export function formatMegabytes(byteCount: number): string {
  return `${Math.ceil(byteCount / MEGABYTE)} MB`;
}
