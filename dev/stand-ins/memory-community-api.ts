import type { CommunityApi } from '@/services/api/community-api';
import type { MemoryContext } from './memory-context';

export function createMemoryCommunityApi(_context: MemoryContext): CommunityApi {
  return {};
}
