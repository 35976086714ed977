import { isWithinSongLimits } from '@stuti/core/catalog/song-record-schema';
import { mergeSongs } from '@stuti/core/curation/merge-songs';
import type { DuplicatePair } from '@stuti/types';
import type { DuplicateApi } from '@/services/api/curation-api';
import { type MemoryContext } from '../memory-context';
import { createApiError, createNotFoundError } from '../memory-errors';
import { getRequestedPage } from '../memory-page';
import { getMergeTables, saveMemoryMerge, saveMemoryPair } from './memory-merges';
import { createMemorySongEditingApi } from './memory-song-editing-api';

export function createMemoryDuplicateApi(context: MemoryContext): DuplicateApi {
  const { database, requireEditor } = context;

  function listPendingPairs(): DuplicatePair[] {
    return [...getMergeTables(database).pairs.values()].flatMap(({ id, songIds, reason }) => {
      const [first, second] = songIds.map((songId) => database.songs.get(songId));
      const isPending = reason && first?.status === 'published' && second?.status === 'published';
      return isPending ? { id, reason, songs: [first, second] } : [];
    });
  }

  function getPendingPair(pairId: string): DuplicatePair {
    const pair = listPendingPairs().find(({ id }) => id === pairId);
    if (!pair) throw createNotFoundError('Pair');
    return pair;
  }

  return {
    async listPairs(page) {
      await requireEditor();
      return getRequestedPage(listPendingPairs(), page);
    },

    async mergePair(pairId, keptSongId) {
      const editor = await requireEditor();
      const { songs } = getPendingPair(pairId);
      const [kept, duplicate] = songs[0].id === keptSongId ? songs : songs.reverse();
      if (kept.id !== keptSongId) throw createNotFoundError('Song');
      const merged = mergeSongs(kept, duplicate);
      if (!isWithinSongLimits(merged)) throw createApiError('merge_too_large');
      saveMemoryMerge(database, { kept, duplicates: [duplicate], merged }, editor.id);
      return createMemorySongEditingApi(context).getSong(keptSongId);
    },

    async dismissPair(pairId) {
      await requireEditor();
      const [first, second] = getPendingPair(pairId).songs;
      saveMemoryPair(database, [first.id, second.id], null);
    },
  };
}
