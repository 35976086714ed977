import type { User } from '@stuti/types';
import type { AccessTokenProvider } from '@/services/http/http-client';
import type { MemoryDatabase } from './memory-database';
import { createApiError, createNotFoundError } from './memory-errors';

export interface MemoryContext {
  database: MemoryDatabase;
  findUser(): Promise<User | null>;
  requireMember(): Promise<User>;
  requireEditor(): Promise<User>;
}

export function createMemoryContext(
  database: MemoryDatabase,
  tokens?: AccessTokenProvider,
): MemoryContext {
  async function findUser(): Promise<User | null> {
    const accessToken = await tokens?.getAccessToken();
    const userId = database.userIdsByAccessToken.get(accessToken ?? '');
    return database.users.get(userId ?? '') ?? null;
  }

  async function requireMember(): Promise<User> {
    const user = await findUser();
    if (!user) throw createApiError('unauthorized');
    return user;
  }

  async function requireEditor(): Promise<User> {
    const user = await requireMember();
    if (user.role !== 'editor') throw createNotFoundError('Route');
    return user;
  }

  return { database, findUser, requireMember, requireEditor };
}
