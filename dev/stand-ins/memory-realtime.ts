import type { AccessTokenProvider } from '@/services/http/http-client';
import type { Realtime } from '@/services/realtime/realtime';
import type { MemoryDatabase } from './memory-database';

export function createMemoryRealtime(
  _database: MemoryDatabase,
  _tokens: AccessTokenProvider,
): Realtime {
  return {};
}
