import { getRandomValues } from 'expo-crypto';
import { showSnackbar } from '@/components/snackbar-store';
import type { Services } from '@/services/services';
import { createSessionManager } from '@/services/session/session-manager';
import { SAMPLE_SONGS } from '../samples/sample-songs';
import { createMemoryApi } from './memory-api';
import { MemoryDatabase } from './memory-database';
import { createMemoryRealtime } from './memory-realtime';
import { addMemorySongs } from './memory-songs';
import { seedMemoryAccounts } from './seed-memory-accounts';

// Session codes come from `crypto.getRandomValues`, which Hermes lacks.
globalThis.crypto ??= { getRandomValues } as Crypto;

function showSignInCode(email: string, code: string): void {
  const message = `Sign-in code for ${email}: ${code}`;
  console.info(message);
  showSnackbar(message);
}

/** The whole backend in memory. It starts afresh on every reload. */
export function createStandaloneServices(publicUrl: string): Services {
  const database = new MemoryDatabase(showSignInCode);
  addMemorySongs(database, SAMPLE_SONGS);
  seedMemoryAccounts(database);
  const session = createSessionManager(createMemoryApi(database).account);
  return {
    api: createMemoryApi(database, session),
    realtime: createMemoryRealtime(database, session),
    session,
    publicUrl,
  };
}
