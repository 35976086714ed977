import { createSong } from '@stuti/core/catalog/create-song';
import { getEntryOutcome } from '@stuti/core/curation/import-entries';
import type { ImportEntryDetail, Song } from '@stuti/types';
import type { MemoryDatabase } from '../memory-database';
import { getRevisionTables } from '../memory-song-revisions';
import { findMemorySong } from '../memory-songs';
import { listMemorySetlists } from '../memory-user-data';
import {
  isMemorySongEdited,
  listMemoryMerges,
  mergeMemorySongs,
  undoMemoryMerge,
  updateMemoryDuplicate,
} from './memory-merges';

export type MemoryEntry = ImportEntryDetail & {
  previousSong?: Song;
  isUndoable?: boolean;
  /** The song was a merged duplicate before the import. */
  wasMerged?: boolean;
};

function serializeContent(song: Song): string {
  return JSON.stringify({ ...song, status: undefined, updatedAt: undefined });
}

function importEntry(database: MemoryDatabase, entry: MemoryEntry, batchPermission?: string): void {
  const record = { ...entry.record!, language: entry.language! };
  const { permissionsBySongId } = getRevisionTables(database);
  const { id } = createSong(record);
  const permission = permissionsBySongId.get(id) ?? batchPermission;
  const song = createSong(record, { permission });
  const storedSong = database.songs.get(id);
  const isCurated = isMemorySongEdited(database, id) || listMemoryMerges(database, id).length > 0;
  const isSame = storedSong && serializeContent(storedSong) === serializeContent(song);
  Object.assign(entry, { songId: id, record: null, outcome: 'unchanged' });
  if (isCurated || isSame) return;
  entry.wasMerged = database.mergedSongIds.has(id);
  if (entry.wasMerged) entry.conflict = updateMemoryDuplicate(database, song);
  else database.songs.set(id, song);
  if (entry.conflict) return;
  Object.assign(entry, { outcome: storedSong ? 'updated' : 'added', previousSong: storedSong });
  if (permission && song.rights === 'permission') permissionsBySongId.set(id, permission);
}

export function importMemoryEntries(
  database: MemoryDatabase,
  entries: MemoryEntry[],
  permission?: string,
): void {
  const pendingEntries = entries.filter(({ record }) => record);
  for (const entry of pendingEntries) importEntry(database, entry, permission);
  const writtenEntries = pendingEntries.filter(({ outcome }) => outcome !== 'unchanged');
  const newEntries = writtenEntries.filter(
    ({ previousSong }) => previousSong?.status !== 'published',
  );
  const getSongId = ({ songId }: MemoryEntry): string => songId!;
  mergeMemorySongs(database, writtenEntries.map(getSongId), newEntries.map(getSongId));
  for (const entry of writtenEntries) {
    if (!entry.wasMerged && database.mergedSongIds.has(entry.songId!)) entry.outcome = 'merged';
    entry.isUndoable = true;
  }
  for (const entry of pendingEntries) {
    const song = findMemorySong(database, entry.songId!, { includeHidden: true })!;
    entry.outcome = entry.conflict ? 'conflict' : getEntryOutcome(entry.outcome!, song);
  }
}

function isSongNeeded(database: MemoryDatabase, songId: string): boolean {
  const isInSetlist = listMemorySetlists(database).some(({ items }) =>
    items.some((item) => item.songId === songId),
  );
  return (
    isInSetlist ||
    isMemorySongEdited(database, songId) ||
    listMemoryMerges(database, songId).length > 0
  );
}

/** Returns false, and writes nothing, when the song must be retained. */
function undoEntry(
  database: MemoryDatabase,
  songId: string,
  { previousSong, wasMerged }: MemoryEntry,
): boolean {
  const isMerged = database.mergedSongIds.has(songId);
  if (wasMerged) return isMerged && updateMemoryDuplicate(database, previousSong!) === null;
  if (isSongNeeded(database, songId)) return false;
  if (isMerged) undoMemoryMerge(database, songId, null);
  if (previousSong) database.songs.set(songId, previousSong);
  else database.songs.delete(songId);
  return true;
}

export function undoMemoryEntries(database: MemoryDatabase, entries: MemoryEntry[]): void {
  for (const entry of [...entries].reverse()) {
    const { songId, isUndoable, previousSong } = entry;
    if (!songId || !isUndoable) continue;
    entry.isUndoable = false;
    if (!undoEntry(database, songId, entry)) {
      entry.outcome = 'retained';
      continue;
    }
    if (previousSong?.rights !== 'permission')
      getRevisionTables(database).permissionsBySongId.delete(songId);
    Object.assign(entry, { outcome: 'undone', songId: null });
  }
}
