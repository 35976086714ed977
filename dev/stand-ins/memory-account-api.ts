import {
  codeRequestSchema,
  profileSchema,
  sessionRequestSchema,
} from '@stuti/core/accounts/account-schemas';
import { CODE_LENGTH, MAX_CODE_ATTEMPTS } from '@stuti/core/accounts/sign-in-rules';
import { ACCOUNT_EXPORT_VERSION, type AuthSession, type User } from '@stuti/types';
import type { AccountApi } from '@/services/api/account-api';
import type { MemoryContext } from './memory-context';
import { createApiError } from './memory-errors';
import { createMemoryId } from './memory-id';
import { exportMemorySubmissions } from './memory-submissions';
import { createMemoryUserDataApi } from './memory-user-data-api';
import { findOrCreateMemoryUser } from './memory-users';
import { parseInput } from './memory-validation';

interface MemoryCode {
  code: string;
  attemptCount: number;
}

interface AccountTables {
  codesByEmail: Map<string, MemoryCode[]>;
  accessTokensByRefreshToken: Map<string, string>;
  deletedUserIds: Set<string>;
}

async function exportUserData(context: MemoryContext): Promise<object> {
  const userData = createMemoryUserDataApi(context);
  return {
    setlists: (await userData.listSetlists()).items,
    favorites: (await userData.listFavorites()).items,
    history: (await userData.listHistory()).items,
  };
}

/** Every subject that stores records of a user has an entry here. */
const SUBJECT_EXPORTERS: ((context: MemoryContext) => Promise<object>)[] = [
  exportUserData,
  exportMemorySubmissions,
];

function createAccountTables(): AccountTables {
  return {
    codesByEmail: new Map(),
    accessTokensByRefreshToken: new Map(),
    deletedUserIds: new Set(),
  };
}

export function createMemoryAccountApi(context: MemoryContext): AccountApi {
  const { database, requireMember } = context;
  const { codesByEmail, accessTokensByRefreshToken, deletedUserIds } =
    database.getTables(createAccountTables);

  function consumeCode(email: string, code: string): boolean {
    const codes = codesByEmail.get(email) ?? [];
    const validCodes = codes.filter((candidate) => candidate.attemptCount < MAX_CODE_ATTEMPTS);
    for (const candidate of validCodes) candidate.attemptCount += 1;
    const isMatch = validCodes.some((candidate) => candidate.code === code);
    if (isMatch) codesByEmail.delete(email);
    return isMatch;
  }

  function issueTokens(user: User, accessToken: string): AuthSession {
    const refreshToken = createMemoryId();
    accessTokensByRefreshToken.set(refreshToken, accessToken);
    database.userIdsByAccessToken.set(accessToken, user.id);
    return { accessToken, refreshToken, user };
  }

  return {
    async requestCode(request) {
      const { email } = parseInput(codeRequestSchema, request);
      const code = Math.random().toFixed(CODE_LENGTH).slice(-CODE_LENGTH);
      codesByEmail.set(email, [...(codesByEmail.get(email) ?? []), { code, attemptCount: 0 }]);
      database.deliverSignInCode(email, code);
    },

    async createSession(request) {
      const { email, code, initialProfile } = parseInput(sessionRequestSchema, request);
      if (!consumeCode(email, code)) throw createApiError('invalid_code');
      return issueTokens(findOrCreateMemoryUser(database, email, initialProfile), createMemoryId());
    },

    async refreshSession(refreshToken) {
      const accessToken = accessTokensByRefreshToken.get(refreshToken) ?? '';
      const userId = database.userIdsByAccessToken.get(accessToken) ?? '';
      if (deletedUserIds.has(userId)) throw createApiError('account_deleted');
      const user = database.users.get(userId);
      if (!user) throw createApiError('unauthorized');
      return issueTokens(user, accessToken);
    },

    async revokeSession(refreshToken) {
      database.userIdsByAccessToken.delete(accessTokensByRefreshToken.get(refreshToken) ?? '');
    },

    getUser: requireMember,

    async updateProfile(changes) {
      const user = { ...(await requireMember()), ...parseInput(profileSchema, changes) };
      database.users.set(user.id, user);
      return user;
    },

    async exportAccount() {
      const user = await requireMember();
      const header = {
        version: ACCOUNT_EXPORT_VERSION,
        exportedAt: new Date().toISOString(),
        user,
      };
      const subjects = await Promise.all(
        SUBJECT_EXPORTERS.map((exportSubject) => exportSubject(context)),
      );
      return Object.assign(header, ...subjects);
    },

    async deleteAccount() {
      const user = await requireMember();
      database.users.delete(user.id);
      deletedUserIds.add(user.id);
      for (const listener of database.userDeletionListeners) listener(user.id);
    },
  };
}
