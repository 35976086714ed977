import { searchLikelyDuplicates, type CatalogReader } from '@stuti/core/curation/likely-duplicates';
import type { SongText } from '@stuti/core/curation/song-profile';
import type { SongSummary } from '@stuti/types';
import { getServerCatalog } from '../catalog/server-catalog';
import { findSong } from '../catalog/song-queries';
import type { Database } from '../database/pool';

export function findLikelyDuplicates(database: Database, draft: SongText): Promise<SongSummary[]> {
  const catalog: CatalogReader = {
    listSongs: (query) => getServerCatalog(database).listSongs(query),
    findSong: (id) => findSong(database, id),
  };
  return searchLikelyDuplicates(catalog, draft);
}
