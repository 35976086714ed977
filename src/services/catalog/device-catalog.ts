import type { Page, Song, SongFilters, SongQuery, SongResult } from '@stuti/types';
import type { DownloadManager } from '../downloads/download-manager';
import type { DownloadStore } from '../downloads/download-store';
import { CachedSongCatalog } from './cached-song-catalog';
import type { Catalog } from './catalog';

/** Puts cached songs, which match by title, before the first result that matches by lyrics. */
function mergePages(downloaded: Page<SongResult>, cached: Page<SongResult>): Page<SongResult> {
  const snippetIndex = downloaded.items.findIndex((item) => item.snippet);
  const items = [...downloaded.items];
  items.splice(snippetIndex < 0 ? items.length : snippetIndex, 0, ...cached.items);
  return { items, total: downloaded.total + cached.total, page: downloaded.page };
}

/** Needs no server: it queries downloaded languages and the titles of cached songs. */
export function createDeviceCatalog(
  downloads: Pick<DownloadManager, 'listLanguages' | 'getStore'>,
  loadCachedSongs: () => Promise<Song[]>,
): Catalog {
  const cache = new CachedSongCatalog();

  /** Returns null when no language of `filters` is downloaded, or the store cannot be read. */
  async function readDownloads<Answer>(
    { lang }: SongFilters,
    read: (store: DownloadStore) => Promise<Answer>,
  ): Promise<Answer | null> {
    const languages = await downloads.listLanguages();
    const isDownloaded = languages.some(
      ({ language, isComplete }) => isComplete && (!lang?.length || lang.includes(language)),
    );
    if (!isDownloaded) return null;
    return (await downloads.getStore().then(read).catch(console.warn)) ?? null;
  }

  async function addCachedMatches(
    page: Page<SongResult>,
    query: SongQuery,
  ): Promise<Page<SongResult>> {
    if (!query.q) return page;
    const languages = (await downloads.listLanguages()).map((entry) => entry.language);
    const otherSongs = (await loadCachedSongs()).filter(
      (song) => !languages.includes(song.language),
    );
    return otherSongs.length > 0 ? mergePages(page, cache.listSongs(otherSongs, query)) : page;
  }

  return {
    async listSongs(query) {
      const page = await readDownloads(query, (store) => store.listSongs(query));
      if (page) return { ...(await addCachedMatches(page, query)), source: 'download' };
      return { ...cache.listSongs(await loadCachedSongs(), query), source: 'cache' };
    },
    async getFacets(filters = {}) {
      const listing = await readDownloads(filters, (store) => store.getFacets(filters));
      if (listing) return { ...listing, source: 'download' };
      return { ...cache.getFacets(await loadCachedSongs(), filters), source: 'cache' };
    },
  };
}
