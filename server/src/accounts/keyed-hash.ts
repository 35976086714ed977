import { createHmac } from 'node:crypto';

/** Returns an HMAC function for values that a database dump must not reveal. */
export function createKeyedHash(secret: string, purpose: string): (value: string) => string {
  return (value) => createHmac('sha256', secret).update(`${purpose}:${value}`).digest('base64url');
}
