import type { SongAlias } from '@stuti/types';
import type { MemoryDatabase } from './memory-database';
import { createNotFoundError } from './memory-errors';
import { findMemorySong } from './memory-songs';

export function listMemorySongAliases(database: MemoryDatabase, songId: string): SongAlias[] {
  const song = findMemorySong(database, songId.toLowerCase());
  if (!song) throw createNotFoundError('Song');
  return [...database.mergedSongIds.keys()]
    .filter((id) => findMemorySong(database, id) === song)
    .sort()
    .map((id) => ({ id }));
}
