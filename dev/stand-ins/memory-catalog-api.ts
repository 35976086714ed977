import { songQuerySchema } from '@stuti/core/catalog/song-query-schema';
import type { CatalogApi } from '@/services/api/catalog-api';
import { getMemoryCatalog } from './memory-catalog';
import { type MemoryContext } from './memory-context';
import { createNotFoundError } from './memory-errors';
import { findMemorySong } from './memory-songs';
import { parseInput } from './memory-validation';

export function createMemoryCatalogApi({ database }: MemoryContext): CatalogApi {
  const catalog = getMemoryCatalog(database);
  return {
    listSongs: async (query) => catalog.listSongs(parseInput(songQuerySchema, query)),
    getFacets: async (filters = {}) => catalog.getFacets(parseInput(songQuerySchema, filters)),
    async getSong(id) {
      const song = findMemorySong(database, id.toLowerCase());
      if (!song) throw createNotFoundError('Song');
      return song;
    },
  };
}
