import type { UserDataApi } from '@/services/api/user-data-api';
import type { MemoryContext } from './memory-context';

export function createMemoryUserDataApi(_context: MemoryContext): UserDataApi {
  return {};
}
