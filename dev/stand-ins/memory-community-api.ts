import { slicePage } from '@stuti/core/api/paging';
import {
  communityQuerySchema,
  copyRequestSchema,
  reportSchema,
} from '@stuti/core/community/community-schemas';
import { createCommunitySetlist } from '@stuti/core/community/setlist-views';
import { createCopyInput } from '@stuti/core/setlists/setlist-copy';
import { getVisibleSetlist } from '@stuti/core/setlists/setlist-privacy';
import type { CommunitySort, Setlist } from '@stuti/types';
import type { CommunityApi } from '@/services/api/community-api';
import {
  addOwnerName,
  createCommunityTables,
  createMemorySharedSetlist,
  listOpenReports,
  loadSetlistSongs,
} from './memory-community';
import { type MemoryContext } from './memory-context';
import { createApiError, createNotFoundError } from './memory-errors';
import { createMemoryId } from './memory-id';
import {
  createMemorySetlist,
  findMemorySetlist,
  getOwnedSetlist,
  getPublicationTimes,
  listMemorySetlists,
  updateMemorySetlistCounts,
} from './memory-user-data';
import { parseInput } from './memory-validation';

export function createMemoryCommunityApi({ database, requireMember }: MemoryContext): CommunityApi {
  const { reports, tokensBySetlistId } = database.getTables(createCommunityTables);

  function requireVisibleSetlist(setlistId: string, viewerId: string | null): Setlist {
    const setlist = findMemorySetlist(database, setlistId);
    const visibleSetlist = setlist && getVisibleSetlist(setlist, viewerId);
    if (!visibleSetlist) throw createNotFoundError('Setlist');
    return visibleSetlist;
  }

  async function requireOwner(setlistId: string): Promise<void> {
    getOwnedSetlist(database, (await requireMember()).id, setlistId);
  }

  function listPublicSetlists(sort: CommunitySort): Setlist[] {
    const publicationOrder = [...getPublicationTimes(database).keys()];
    const setlists = listMemorySetlists(database)
      .filter((setlist) => getVisibleSetlist(setlist, null))
      .sort(
        (left, right) => publicationOrder.indexOf(right.id) - publicationOrder.indexOf(left.id),
      );
    return sort === 'newest'
      ? setlists
      : setlists.sort((left, right) => right.copyCount - left.copyCount);
  }

  return {
    async listSetlists(query = {}) {
      const { sort, lang, page } = parseInput(communityQuerySchema, query);
      const items = listPublicSetlists(sort)
        .filter(({ language }) => lang.length === 0 || lang.includes(language ?? ''))
        .map((setlist) => addOwnerName(database, setlist))
        .map((setlist) => createCommunitySetlist(setlist, loadSetlistSongs(database, setlist)));
      return slicePage(items, page);
    },

    async getSetlist(setlistId) {
      return createMemorySharedSetlist(database, requireVisibleSetlist(setlistId, null));
    },

    async copySetlist(setlistId, copyId = createMemoryId()) {
      const user = await requireMember();
      const { id } = parseInput(copyRequestSchema, { id: copyId });
      const existingCopy = findMemorySetlist(database, copyId);
      if (existingCopy?.ownerId === user.id) return existingCopy;
      const source = requireVisibleSetlist(setlistId, user.id);
      const copy = createMemorySetlist(
        database,
        user.id,
        { ...createCopyInput(source), id },
        setlistId,
      );
      if (source.ownerId !== user.id) {
        updateMemorySetlistCounts(database, setlistId, { copyCount: source.copyCount + 1 });
      }
      return copy;
    },

    async reportSetlist(setlistId, reasonText) {
      const { id: userId } = await requireMember();
      const { reason } = parseInput(reportSchema, { reason: reasonText });
      if (reports.some((report) => report.setlistId === setlistId && report.userId === userId))
        return;
      if (requireVisibleSetlist(setlistId, userId).ownerId === userId) {
        throw createApiError('invalid_input', 'An owner cannot report their own setlist.');
      }
      reports.push({ setlistId, userId, reason, isDismissed: false });
      const reportCount = listOpenReports(database, setlistId).length;
      updateMemorySetlistCounts(database, setlistId, { reportCount });
    },

    async getLink(setlistId) {
      await requireOwner(setlistId);
      return { token: tokensBySetlistId.get(setlistId) ?? null };
    },

    async createLink(setlistId) {
      await requireOwner(setlistId);
      const token = tokensBySetlistId.get(setlistId) ?? createMemoryId();
      tokensBySetlistId.set(setlistId, token);
      return { token };
    },

    async revokeLink(setlistId) {
      await requireOwner(setlistId);
      tokensBySetlistId.delete(setlistId);
    },

    async getLinkedSetlist(token) {
      const setlist = listMemorySetlists(database).find(
        ({ id }) => tokensBySetlistId.get(id) === token,
      );
      if (!setlist) throw createNotFoundError('Setlist');
      return createMemorySharedSetlist(database, setlist);
    },
  };
}
