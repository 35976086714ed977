import { pruneVariantLines } from '@stuti/core/curation/variant-lines';
import type { RevisionKind, RevisionOptions, Song } from '@stuti/types';
import type { MemoryDatabase } from './memory-database';
import { createApiError } from './memory-errors';

interface MemoryRevision {
  kind: RevisionKind;
  editorId: string | null;
  song: Song;
}

interface RevisionTables {
  /** Oldest first. */
  revisions: MemoryRevision[];
  permissionsBySongId: Map<string, string>;
}

function createRevisionTables(): RevisionTables {
  return { revisions: [], permissionsBySongId: new Map() };
}

export function getRevisionTables(database: MemoryDatabase): RevisionTables {
  return database.getTables(createRevisionTables);
}

/** Inserts or replaces a song, and records a revision. */
export function writeMemorySong(
  database: MemoryDatabase,
  { permission, ...song }: Song & { permission?: string | null },
  { kind, editorId }: RevisionOptions,
): Song {
  const { revisions, permissionsBySongId } = getRevisionTables(database);
  const storedSong = database.songs.get(song.id);
  if (database.mergedSongIds.has(song.id)) throw createApiError('stale_song');
  if (storedSong && !revisions.some((revision) => revision.song === storedSong)) {
    revisions.push({ kind: 'import', editorId: null, song: storedSong });
  }
  const updateTime = Math.max(Date.now(), storedSong ? Date.parse(storedSong.updatedAt) + 1 : 0);
  const variantLines = pruneVariantLines(song, storedSong?.body);
  const savedSong = { ...song, variantLines, updatedAt: new Date(updateTime).toISOString() };
  database.songs.set(song.id, savedSong);
  revisions.push({ kind, editorId, song: savedSong });
  if (permission) permissionsBySongId.set(song.id, permission);
  return savedSong;
}
