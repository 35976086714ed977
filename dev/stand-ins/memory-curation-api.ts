import type { CurationApi } from '@/services/api/curation-api';
import type { MemoryContext } from './memory-context';

export function createMemoryCurationApi(_context: MemoryContext): CurationApi {
  return {};
}
