import { createSinglePage } from '@stuti/core/api/paging';
import { planSetlistPatch } from '@stuti/core/setlists/setlist-changes';
import { SETLIST_PAGE_SIZE } from '@stuti/core/setlists/setlist-limits';
import { getVisibleSetlist } from '@stuti/core/setlists/setlist-privacy';
import { setlistInputSchema, setlistPatchSchema } from '@stuti/core/setlists/setlist-schema';
import { getFavorites } from '@stuti/core/sync/favorites';
import { createHistoryEdits, getHistoryEntries } from '@stuti/core/sync/history';
import { historyInputSchema, syncRequestSchema } from '@stuti/core/sync/request-schemas';
import { removeMergeMetadata, type UserData } from '@stuti/core/sync/user-data';
import type { HistoryEntry, HistoryKind, Page } from '@stuti/types';
import type { UserDataApi } from '@/services/api/user-data-api';
import { type MemoryContext } from './memory-context';
import { createApiError, createNotFoundError } from './memory-errors';
import { createMemoryId } from './memory-id';
import { getRequestedPage } from './memory-page';
import { listMemorySongAliases } from './memory-song-aliases';
import { syncMemoryAccount } from './memory-sync';
import {
  createMemorySetlist,
  findMemorySetlist,
  getMemoryAccount,
  getOwnedSetlist,
  writeMemoryChanges,
  writeMemoryEdits,
} from './memory-user-data';
import { parseInput } from './memory-validation';

export function createMemoryUserDataApi({
  database,
  findUser,
  requireMember,
}: MemoryContext): UserDataApi {
  async function getUserData(): Promise<UserData> {
    const user = await requireMember();
    return getMemoryAccount(database, user.id).data;
  }

  async function setFavorite(songId: string, isFavorite: boolean): Promise<void> {
    const user = await requireMember();
    writeMemoryChanges(database, user.id, [{ type: 'setFavorite', songId, isFavorite }]);
  }

  async function listHistory(kind?: HistoryKind): Promise<Page<HistoryEntry>> {
    const { histories } = await getUserData();
    const items = getHistoryEntries(
      [...histories.values()].filter((history) => !kind || history.kind === kind),
    );
    return createSinglePage(items);
  }

  return {
    async sync(request) {
      const user = await requireMember();
      const input = parseInput(syncRequestSchema, request);
      if (input.userId !== user.id) throw createApiError('account_mismatch');
      return syncMemoryAccount(database, input);
    },
    listSongAliases: async (songId) => createSinglePage(listMemorySongAliases(database, songId)),

    async listSetlists(page) {
      const items = [...(await getUserData()).setlists.values()]
        .sort((left, right) => right.updatedAt.localeCompare(left.updatedAt))
        .map(removeMergeMetadata);
      return getRequestedPage(items, page, SETLIST_PAGE_SIZE);
    },

    async getSetlist(id) {
      const viewer = await findUser();
      const storedSetlist = findMemorySetlist(database, id);
      const setlist = storedSetlist && getVisibleSetlist(storedSetlist, viewer?.id ?? null);
      if (!setlist) throw createNotFoundError('Setlist');
      return setlist;
    },

    async createSetlist(input) {
      const user = await requireMember();
      return createMemorySetlist(database, user.id, parseInput(setlistInputSchema, input));
    },

    async updateSetlist(id, input) {
      const user = await requireMember();
      const patch = parseInput(setlistPatchSchema, input);
      const setlist = getOwnedSetlist(database, user.id, id);
      writeMemoryChanges(database, user.id, planSetlistPatch(setlist, patch, createMemoryId));
      return removeMergeMetadata(getOwnedSetlist(database, user.id, id));
    },

    async deleteSetlist(id) {
      const user = await requireMember();
      const setlist = getOwnedSetlist(database, user.id, id);
      writeMemoryChanges(database, user.id, [{ type: 'deleteSetlist', setlistId: setlist.id }]);
    },

    async listFavorites() {
      const { favorites } = await getUserData();
      const items = getFavorites(favorites.values());
      return createSinglePage(items);
    },
    addFavorite: (songId) => setFavorite(songId, true),
    removeFavorite: (songId) => setFavorite(songId, false),

    listHistory,
    async putHistory(input) {
      const user = await requireMember();
      const { entries } = parseInput(historyInputSchema, { entries: input });
      writeMemoryEdits(database, user.id, createHistoryEdits(entries, Date.now(), createMemoryId));
      return listHistory();
    },
  };
}
