import type {
  FacetListing,
  Page,
  Song,
  SongChanges,
  SongFilters,
  SongQuery,
  SongResult,
} from '@stuti/types';
import type { StoredLanguage } from './download-database';

/** The downloaded languages of this device. */
export interface DownloadStore {
  listLanguages(): Promise<StoredLanguage[]>;
  /** Stores a page of changes and its cursor atomically. */
  applyChanges(language: string, changes: SongChanges): Promise<void>;
  removeLanguage(language: string): Promise<void>;
  /** Brings the stored search index up to date, so that no later search has to. */
  saveIndex(): Promise<void>;
  findSong(id: string): Promise<Song | null>;
  listSongs(query: SongQuery): Promise<Page<SongResult>>;
  getFacets(filters: SongFilters): Promise<FacetListing>;
}
