import { createSessionService } from '@stuti/server/accounts/sessions';
import { findOrCreateUser, setUserRole } from '@stuti/server/accounts/user-queries';
import type { Database } from '@stuti/server/database/pool';
import type { Profile, Role } from '@stuti/types';
import { createHttpApi } from '@/services/http/http-api';
import { createFixedTokenProvider, createTestEmail } from './sign-in';
import { TEST_TOKEN_SECRET } from './test-settings';

export type TestMember = Awaited<ReturnType<typeof createTestMember>>;

/** Starts a real session without the emailed code, for tests that are not about signing in. */
export async function createTestMember(
  { url, database }: { url: string; database: Database },
  role?: Role,
  { email = createTestEmail(), profile }: { email?: string; profile?: Partial<Profile> } = {},
) {
  const user = await findOrCreateUser(database, email, profile);
  if (role) await setUserRole(database, email, role);
  const sessions = createSessionService(database, TEST_TOKEN_SECRET);
  const session = await sessions.startSession({ ...user, role: role ?? user.role });
  return { ...session, api: createHttpApi(url, createFixedTokenProvider(session.accessToken)) };
}
