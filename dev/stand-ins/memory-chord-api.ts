import type { ChordApi } from '@/services/api/chord-api';
import type { MemoryContext } from './memory-context';

export function createMemoryChordApi(_context: MemoryContext): ChordApi {
  return {};
}
