import { CatalogIndex } from '@stuti/core/catalog/catalog-index';
import { createResultPage } from '@stuti/core/catalog/song-results';
import type { FacetListing, Page, Song, SongFilters, SongQuery, SongResult } from '@stuti/types';
import type { MemoryDatabase } from './memory-database';

interface MemorySongChange {
  revision: number;
  song: Song;
  isRemoval: boolean;
}

/** Follows `database.songs` by object identity, as the server follows its table by revision. */
class MemoryCatalog {
  private readonly index = new CatalogIndex();
  private readonly indexedSongs = new Map<string, Song>();
  private readonly changes: MemorySongChange[] = [];

  constructor(private readonly database: MemoryDatabase) {}

  listSongs(query: SongQuery): Page<SongResult> {
    this.updateIndex();
    const hits = this.index.findSongs(query);
    return createResultPage(
      hits,
      hits.items.map((hit) => this.indexedSongs.get(hit.id)!),
    );
  }

  getFacets(filters: SongFilters): FacetListing {
    this.updateIndex();
    return this.index.getFacets(filters);
  }

  /** Lists a language's removals and the current version of its songs, oldest first. */
  listChanges(language: string): MemorySongChange[] {
    this.updateIndex();
    return this.changes.filter(
      ({ song, isRemoval }) =>
        song.language === language && (isRemoval || this.indexedSongs.get(song.id) === song),
    );
  }

  private updateIndex(): void {
    for (const [id, song] of this.indexedSongs) {
      if (this.database.songs.get(id) === song) continue;
      this.indexedSongs.delete(id);
      this.index.removeSong(id);
      this.changes.push({ revision: this.changes.length + 1, song, isRemoval: true });
    }
    for (const [id, song] of this.database.songs) {
      if (song.status !== 'published' || this.indexedSongs.has(id)) continue;
      this.indexedSongs.set(id, song);
      this.index.setSong(song);
      this.changes.push({ revision: this.changes.length + 1, song, isRemoval: false });
    }
  }
}

function createMemoryCatalog(database: MemoryDatabase): MemoryCatalog {
  return new MemoryCatalog(database);
}

export function getMemoryCatalog(database: MemoryDatabase): MemoryCatalog {
  return database.getTables(createMemoryCatalog);
}
