import { v4 } from 'uuid';

// Browsers offer crypto.randomUUID only on HTTPS and localhost, and a church's server may be neither.
export function createId(): string {
  return v4();
}
