import { createSinglePage } from '@stuti/core/api/paging';
import {
  DOWNLOAD_PAGE_SIZE,
  estimateDownloadBytes,
  songChangesRequestSchema,
} from '@stuti/core/catalog/download-rules';
import type { LanguageDownload } from '@stuti/types';
import type { DownloadApi } from '@/services/api/download-api';
import { getMemoryCatalog } from './memory-catalog';
import type { MemoryContext } from './memory-context';
import { parseInput } from './memory-validation';

export function createMemoryDownloadApi({ database }: MemoryContext): DownloadApi {
  const catalog = getMemoryCatalog(database);

  function describeLanguage(language: string): LanguageDownload {
    const changes = catalog.listChanges(language);
    const songs = changes.filter((change) => !change.isRemoval).map((change) => change.song);
    const characterCount = songs.reduce((sum, song) => sum + song.body.length, 0);
    return {
      language,
      songCount: songs.length,
      byteCount: estimateDownloadBytes(songs.length, characterCount),
      latestCursor: changes.at(-1)?.revision ?? 0,
    };
  }

  return {
    async listLanguages() {
      const languages = new Set([...database.songs.values()].map((song) => song.language));
      const items = [...languages]
        .sort()
        .map(describeLanguage)
        .filter(({ songCount }) => songCount > 0)
        .sort((left, right) => right.songCount - left.songCount);
      return createSinglePage(items);
    },
    async getChanges(language, cursor) {
      const request = parseInput(songChangesRequestSchema, { language, cursor });
      const changes = catalog
        .listChanges(request.language)
        .filter(({ revision }) => revision > cursor)
        .slice(0, DOWNLOAD_PAGE_SIZE);
      return {
        songs: changes.filter((change) => !change.isRemoval).map((change) => change.song),
        removedIds: changes.filter((change) => change.isRemoval).map((change) => change.song.id),
        cursor: changes.at(-1)?.revision ?? cursor,
        hasMore: changes.length === DOWNLOAD_PAGE_SIZE,
      };
    },
  };
}
