// Besides what file systems reserve, these are the characters that java.net.URI rejects on Android.
const RESERVED_CHARACTER_PATTERN = /[\\/:*?"<>|#%^[\]]/g;
/** A name holds 255 bytes, and a character takes up to four. */
const MAX_BASE_NAME_LENGTH = 60;

/** Keeps the extension of `name`. */
export function sanitizeFileName(name: string): string {
  const extension = name.match(/\.\w+$/)?.[0] ?? '';
  const baseName = name
    .slice(0, name.length - extension.length)
    .replace(RESERVED_CHARACTER_PATTERN, '-');
  return Array.from(baseName).slice(0, MAX_BASE_NAME_LENGTH).join('') + extension;
}
