import type { DownloadApi } from '@/services/api/download-api';
import type { MemoryContext } from './memory-context';

export function createMemoryDownloadApi(_context: MemoryContext): DownloadApi {
  return {};
}
