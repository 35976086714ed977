import { isHiddenByReports } from '@stuti/core/community/community-rules';
import {
  createSharedSetlist,
  type AttributedSetlist,
  type SongLookup,
} from '@stuti/core/community/setlist-views';
import { planSetlistPatch } from '@stuti/core/setlists/setlist-changes';
import type { ReportedSetlist, Setlist, SharedSetlist, SongSummary } from '@stuti/types';
import type { MemoryDatabase } from './memory-database';
import { createNotFoundError } from './memory-errors';
import { createMemoryId } from './memory-id';
import { findMemorySong } from './memory-songs';
import {
  findMemorySetlist,
  getOwnedSetlist,
  listMemorySetlists,
  updateMemorySetlistCounts,
  writeMemoryChanges,
} from './memory-user-data';

interface MemoryReport {
  setlistId: string;
  userId: string;
  reason: string;
  isDismissed: boolean;
}

interface CommunityTables {
  reports: MemoryReport[];
  tokensBySetlistId: Map<string, string>;
}

export function createCommunityTables(): CommunityTables {
  return { reports: [], tokensBySetlistId: new Map() };
}

export function listOpenReports(database: MemoryDatabase, setlistId: string): MemoryReport[] {
  return database
    .getTables(createCommunityTables)
    .reports.filter((report) => report.setlistId === setlistId && !report.isDismissed)
    .filter((report) => database.users.has(report.userId));
}

export function addOwnerName(database: MemoryDatabase, setlist: Setlist): AttributedSetlist {
  return { ...setlist, ownerName: database.users.get(setlist.ownerId)?.displayName ?? '' };
}

export function loadSetlistSongs(database: MemoryDatabase, setlist: Setlist): SongLookup {
  const songs = new Map<string, SongSummary>();
  for (const { songId } of setlist.items) {
    const song = findMemorySong(database, songId);
    if (song) songs.set(songId, song);
  }
  return songs;
}

export function createMemorySharedSetlist(
  database: MemoryDatabase,
  setlist: Setlist,
): SharedSetlist {
  return createSharedSetlist(addOwnerName(database, setlist), loadSetlistSongs(database, setlist));
}

function isAwaitingReview(setlist: Setlist): boolean {
  return setlist.visibility === 'public' && isHiddenByReports(setlist);
}

function getReportedSetlist(database: MemoryDatabase, setlistId: string): Setlist {
  const setlist = findMemorySetlist(database, setlistId);
  if (!setlist || !isAwaitingReview(setlist)) throw createNotFoundError('Reported setlist');
  return setlist;
}

export function listMemoryReportedSetlists(database: MemoryDatabase): ReportedSetlist[] {
  return listMemorySetlists(database)
    .filter(isAwaitingReview)
    .map((setlist) => ({
      ...createMemorySharedSetlist(database, setlist),
      reportCount: setlist.reportCount,
      reasons: listOpenReports(database, setlist.id)
        .map((report) => report.reason)
        .filter(Boolean),
    }));
}

export function restoreMemoryReportedSetlist(database: MemoryDatabase, setlistId: string): void {
  const { id } = getReportedSetlist(database, setlistId);
  for (const report of listOpenReports(database, id)) report.isDismissed = true;
  updateMemorySetlistCounts(database, id, { reportCount: 0 });
}

export function unpublishMemoryReportedSetlist(database: MemoryDatabase, setlistId: string): void {
  const { ownerId } = getReportedSetlist(database, setlistId);
  const setlist = getOwnedSetlist(database, ownerId, setlistId);
  writeMemoryChanges(
    database,
    ownerId,
    planSetlistPatch(setlist, { visibility: 'private' }, createMemoryId),
  );
}
