import { CatalogIndex } from '@stuti/core/catalog/catalog-index';
import { createResultPage } from '@stuti/core/catalog/song-results';
import type { FacetListing, Page, Song, SongFilters, SongQuery, SongResult } from '@stuti/types';

/** Searches the titles and credits of the songs that each call is given. */
export class CachedSongCatalog {
  private index = new CatalogIndex();
  private indexedVersions = '';

  listSongs(songs: Song[], query: SongQuery): Page<SongResult> {
    const scope = query.scope === 'lyrics' ? 'title' : query.scope;
    return createResultPage(this.getIndex(songs).findSongs({ ...query, scope }), songs);
  }

  getFacets(songs: Song[], filters: SongFilters): FacetListing {
    return this.getIndex(songs).getFacets(filters);
  }

  /** Leaves the lyrics out, which makes the index cheap enough to build whenever `songs` differs. */
  private getIndex(songs: Song[]): CatalogIndex {
    const versions = songs.map(({ id, updatedAt }) => id + updatedAt).join();
    if (versions !== this.indexedVersions) {
      this.index = new CatalogIndex();
      for (const song of songs) this.index.setSong({ ...song, body: '', variantLines: [] });
      this.indexedVersions = versions;
    }
    return this.index;
  }
}
