import type { CurationApi } from '@/services/api/curation-api';
import { createMemoryDuplicateApi } from './curation/memory-duplicate-api';
import { createMemoryImportApi } from './curation/memory-import-api';
import { createMemorySongEditingApi } from './curation/memory-song-editing-api';
import type { MemoryContext } from './memory-context';

export function createMemoryCurationApi(context: MemoryContext): CurationApi {
  return {
    ...createMemorySongEditingApi(context),
    ...createMemoryDuplicateApi(context),
    ...createMemoryImportApi(context),
  };
}
