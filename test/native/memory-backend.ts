import type { Role } from '@stuti/types';
import { createSessionManager } from '@/services/session/session-manager';
import { SAMPLE_SONGS } from '../../dev/samples/sample-songs';
import { createMemoryApi } from '../../dev/stand-ins/memory-api';
import { MemoryDatabase } from '../../dev/stand-ins/memory-database';
import { createMemoryRealtime } from '../../dev/stand-ins/memory-realtime';
import { addMemorySongs } from '../../dev/stand-ins/memory-songs';
import { findOrCreateMemoryUser } from '../../dev/stand-ins/memory-users';

export type MemoryBackend = Awaited<ReturnType<typeof createMemoryBackend>>;

/** The stand-ins with the sample songs, behind the real session manager. */
export async function createMemoryBackend(role?: Role) {
  const codesByEmail = new Map();
  const getLatestCode = (email: string) => codesByEmail.get(email);
  const database = new MemoryDatabase((email, code) => codesByEmail.set(email, code));
  addMemorySongs(database, SAMPLE_SONGS);

  const guestAccountApi = createMemoryApi(database).account;
  const session = createSessionManager(guestAccountApi);
  const services = {
    api: createMemoryApi(database, session),
    realtime: createMemoryRealtime(database, session),
    session,
    publicUrl: 'https://stuti.test',
  };

  if (role) {
    const { email } = findOrCreateMemoryUser(database, 'asha@stuti.test', {
      role,
      displayName: 'Asha',
    });
    await guestAccountApi.requestCode({ email });
    await session.signIn({ email, code: getLatestCode(email) });
  }
  return { database, services, getLatestCode };
}
