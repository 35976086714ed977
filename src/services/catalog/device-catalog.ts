import type { FacetListing, Page, Song, SongFilters, SongQuery, SongResult } from '@stuti/types';
import type { DownloadManager } from '../downloads/download-manager';
import { getCachedFacets, listCachedSongs } from './cached-song-catalog';
import type { Catalog } from './catalog';

/** Puts cached songs, which match by title, before the first result that matches by lyrics. */
function mergePages(downloaded: Page<SongResult>, cached: Page<SongResult>): Page<SongResult> {
  const snippetIndex = downloaded.items.findIndex((item) => item.snippet);
  const items = [...downloaded.items];
  items.splice(snippetIndex < 0 ? items.length : snippetIndex, 0, ...cached.items);
  return { items, total: downloaded.total + cached.total, page: downloaded.page };
}

/** Answers without a server: from downloaded languages, and from the titles of cached songs. */
export function createDeviceCatalog(
  downloads: Pick<DownloadManager, 'listLanguages' | 'getStore'>,
  loadCachedSongs: () => Promise<Song[]>,
): Catalog {
  async function hasDownloadedLanguage({ lang }: SongFilters): Promise<boolean> {
    const languages = await downloads.listLanguages();
    return languages.some(
      ({ language, isComplete }) => isComplete && (!lang?.length || lang.includes(language)),
    );
  }

  async function listDownloadedSongs(query: SongQuery): Promise<Page<SongResult>> {
    const page = await (await downloads.getStore()).listSongs(query);
    if (!query.q) return page;
    const languages = (await downloads.listLanguages()).map((entry) => entry.language);
    const otherSongs = (await loadCachedSongs()).filter(
      (song) => !languages.includes(song.language),
    );
    return otherSongs.length > 0 ? mergePages(page, listCachedSongs(otherSongs, query)) : page;
  }

  async function getDownloadedFacets(filters: SongFilters): Promise<FacetListing> {
    return (await downloads.getStore()).getFacets(filters);
  }

  return {
    async listSongs(query) {
      return (await hasDownloadedLanguage(query))
        ? { ...(await listDownloadedSongs(query)), source: 'download' }
        : { ...listCachedSongs(await loadCachedSongs(), query), source: 'cache' };
    },
    async getFacets(filters = {}) {
      return (await hasDownloadedLanguage(filters))
        ? { ...(await getDownloadedFacets(filters)), source: 'download' }
        : { ...getCachedFacets(await loadCachedSongs(), filters), source: 'cache' };
    },
  };
}
