import { randomUUID } from 'node:crypto';
import type { Database } from '@stuti/server/database/pool';
import type { Role, User } from '@stuti/types';
import type { Api } from '@/services/api/api';
import { createHttpApi } from '@/services/http/http-api';
import type { Mailbox } from '../../dev/mailbox/mailbox';

export interface SignedInClient {
  api: Api;
  accessToken: string;
  user: User;
}

export function createTestEmail() {
  return `${randomUUID()}@stuti.test`;
}

export function createFixedTokenProvider(accessToken: string) {
  return { getAccessToken: async () => accessToken, refreshAccessToken: async () => null };
}

/** Signs in through the real routes, with the code that arrives by SMTP. */
export async function signInByApi(
  server: { url: string; mailbox: Mailbox; database: Database },
  { email = createTestEmail(), role = 'member' }: { email?: string; role?: Role } = {},
): Promise<SignedInClient> {
  const { account } = createHttpApi(server.url);
  await account.requestCode({ email });
  const { accessToken, user } = await account.createSession({
    email,
    code: server.mailbox.getLatestCode(email),
  });
  await server.database.query('UPDATE users SET role = $1 WHERE id = $2', [role, user.id]);
  const api = createHttpApi(server.url, createFixedTokenProvider(accessToken));
  return { api, accessToken, user: { ...user, role } };
}
