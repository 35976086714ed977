import type { FacetListing, Page, Song, SongFilters, SongQuery, SongResult } from '@stuti/types';

export interface CatalogApi {
  listSongs(query: SongQuery, signal?: AbortSignal): Promise<Page<SongResult>>;
  /** The id of a merged duplicate gives the song that was kept. */
  getSong(id: string): Promise<Song>;
  /** Counts the songs of each value among those that pass `filters`. */
  getFacets(filters?: SongFilters, signal?: AbortSignal): Promise<FacetListing>;
}
