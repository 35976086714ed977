import type { CatalogApi } from '@/services/api/catalog-api';
import type { MemoryContext } from './memory-context';

export function createMemoryCatalogApi(_context: MemoryContext): CatalogApi {
  return {};
}
