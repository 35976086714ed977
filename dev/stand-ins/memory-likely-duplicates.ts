import { searchLikelyDuplicates, type CatalogReader } from '@stuti/core/curation/likely-duplicates';
import type { SongText } from '@stuti/core/curation/song-profile';
import type { SongSummary } from '@stuti/types';
import { getMemoryCatalog } from './memory-catalog';
import type { MemoryDatabase } from './memory-database';
import { findMemorySong } from './memory-songs';

export function findMemoryLikelyDuplicates(
  database: MemoryDatabase,
  draft: SongText,
): Promise<SongSummary[]> {
  const catalog: CatalogReader = {
    listSongs: (query) => getMemoryCatalog(database).listSongs(query),
    findSong: (id) => findMemorySong(database, id),
  };
  return searchLikelyDuplicates(catalog, draft);
}
