import { createLookupResult } from '@stuti/core/submissions/song-lookup';
import type { LookupQuery, LookupResult } from '@stuti/types';
import { getServerCatalog } from '../catalog/server-catalog';
import type { Database } from '../database/pool';

export async function lookUpSong(database: Database, query: LookupQuery): Promise<LookupResult> {
  const results = await getServerCatalog(database).listSongs({ q: query.title, scope: 'title' });
  return createLookupResult(query, results.items);
}
