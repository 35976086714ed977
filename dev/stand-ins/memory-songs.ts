import { createSong } from '@stuti/core/catalog/create-song';
import type { Song, SongRecord } from '@stuti/types';
import type { MemoryDatabase } from './memory-database';

/** Adds the records as published songs. */
export function addMemorySongs(database: MemoryDatabase, records: SongRecord[]): Song[] {
  const songs = records.map((record) => createSong(record, { permission: 'Sample data' }));
  for (const song of songs) database.songs.set(song.id, song);
  return songs;
}

/** Finds a published song, or any song with `includeHidden`. A merged id gives the kept song. */
export function findMemorySong(
  database: MemoryDatabase,
  id: string,
  { includeHidden = false } = {},
): Song | null {
  const keptId = database.mergedSongIds.get(id);
  if (keptId) return findMemorySong(database, keptId, { includeHidden });
  const song = database.songs.get(id);
  return song && (includeHidden || song.status === 'published') ? song : null;
}
