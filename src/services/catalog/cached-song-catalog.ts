import { CatalogIndex } from '@stuti/core/catalog/catalog-index';
import { createResultPage } from '@stuti/core/catalog/song-results';
import type { FacetListing, Page, Song, SongFilters, SongQuery, SongResult } from '@stuti/types';

/** Leaves the lyrics out, which makes the index cheap enough to build for each query. */
function indexTitles(songs: Song[]): CatalogIndex {
  const index = new CatalogIndex();
  for (const song of songs) index.setSong({ ...song, body: '', variantLines: [] });
  return index;
}

export function listCachedSongs(songs: Song[], query: SongQuery): Page<SongResult> {
  const scope = query.scope === 'lyrics' ? 'title' : query.scope;
  return createResultPage(indexTitles(songs).findSongs({ ...query, scope }), songs);
}

export function getCachedFacets(songs: Song[], filters: SongFilters): FacetListing {
  return indexTitles(songs).getFacets(filters);
}
