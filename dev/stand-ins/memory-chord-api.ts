import { createSinglePage } from '@stuti/core/api/paging';
import { findChordShapes } from '@stuti/core/music/chord-diagrams';
import type { ChordApi } from '@/services/api/chord-api';
import { createNotFoundError } from './memory-errors';

export function createMemoryChordApi(): ChordApi {
  return {
    async listShapes(symbol) {
      const items = findChordShapes(symbol);
      if (items.length === 0) throw createNotFoundError('Chord');
      return createSinglePage(items);
    },
  };
}
