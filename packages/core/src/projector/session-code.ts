const SESSION_CODE_LENGTH = 6;
export const SESSION_LIFETIME_MS = 6 * 60 * 60 * 1000;

/** The error code for a session code that is unknown, expired or ended. */
export const SESSION_NOT_FOUND = 'session_not_found';

// No 0, 1, I or O. 32 divides 256, so each symbol is equally likely for a random byte.
const CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
export const SESSION_CODE_PATTERN = new RegExp(`^[${CODE_ALPHABET}]{${SESSION_CODE_LENGTH}}$`);

export function createSessionCode(): string {
  const randomBytes = crypto.getRandomValues(new Uint8Array(SESSION_CODE_LENGTH));
  return Array.from(randomBytes, (byte) => CODE_ALPHABET[byte % CODE_ALPHABET.length]).join('');
}

/** Accepts a code as people type it: in either letter case, with spaces or hyphens. */
export function normalizeSessionCode(text: string): string {
  return text.replace(/[\s-]/g, '').toUpperCase();
}

export function isSessionCode(text: string): boolean {
  return SESSION_CODE_PATTERN.test(text);
}
