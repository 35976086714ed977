import { importSongs } from '@stuti/server/catalog/import-songs';
import type { Role, SongRecord } from '@stuti/types';
import { afterAll, beforeAll, describe } from 'vitest';
import type { Api } from '@/services/api/api';
import { createHttpApi } from '@/services/http/http-api';
import { createMemoryApi } from '../../dev/stand-ins/memory-api';
import { MemoryDatabase } from '../../dev/stand-ins/memory-database';
import { addMemorySongs } from '../../dev/stand-ins/memory-songs';
import {
  createFixedTokenProvider,
  createTestEmail,
  signInByApi,
  type SignedInClient,
} from '../support/sign-in';
import { startTestServer } from '../support/test-server';

interface Backend {
  guestApi: Api;
  addSongs(songs: SongRecord[]): Promise<unknown>;
  /** Signs a new user in. */
  signIn(role?: Role): Promise<SignedInClient>;
  getLatestCode(email: string): string;
  close(): Promise<void>;
}

async function startHttpBackend(): Promise<Backend> {
  const server = await startTestServer();
  return {
    guestApi: createHttpApi(server.url),
    addSongs: (songs) => importSongs(server.database, songs, { permission: 'Test data' }),
    signIn: (role) => signInByApi(server, { role }),
    getLatestCode: server.mailbox.getLatestCode,
    close: server.close,
  };
}

async function startMemoryBackend(): Promise<Backend> {
  const codes = new Map<string, string>();
  const database = new MemoryDatabase((email, code) => codes.set(email, code));
  const guestApi = createMemoryApi(database);
  return {
    guestApi,
    addSongs: async (songs) => addMemorySongs(database, songs),
    async signIn(role = 'member') {
      const email = createTestEmail();
      await guestApi.account.requestCode({ email });
      const { accessToken, user } = await guestApi.account.createSession({
        email,
        code: codes.get(email)!,
      });
      database.users.set(user.id, { ...user, role });
      const api = createMemoryApi(database, createFixedTokenProvider(accessToken));
      return { api, accessToken, user: { ...user, role } };
    },
    getLatestCode: (email) => codes.get(email)!,
    close: async () => {},
  };
}

/** Runs one suite against the HTTP client on the real server, and against the in-memory API. */
export function describeContract(
  subject: string,
  defineTests: (getBackend: () => Backend) => void,
) {
  describe.each([
    ['HTTP client', startHttpBackend],
    ['in-memory API', startMemoryBackend],
  ])(`${subject} (%s)`, (_name, startBackend) => {
    let backend: Backend;
    beforeAll(async () => {
      backend = await startBackend();
    });
    afterAll(() => backend.close());
    defineTests(() => backend);
  });
}
