import type { AccountApi } from '@/services/api/account-api';
import type { MemoryContext } from './memory-context';

export function createMemoryAccountApi(_context: MemoryContext): AccountApi {
  return {};
}
