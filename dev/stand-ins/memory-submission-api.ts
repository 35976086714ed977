import type { SubmissionApi } from '@/services/api/submission-api';
import type { MemoryContext } from './memory-context';

export function createMemorySubmissionApi(_context: MemoryContext): SubmissionApi {
  return {};
}
