import { findCandidateIds } from '@stuti/core/curation/find-candidates';
import { createFingerprint } from '@stuti/core/curation/fingerprint';
import { planMerges, type SongMerge } from '@stuti/core/curation/plan-merges';
import { SongProfile } from '@stuti/core/curation/song-profile';
import {
  planDuplicateUpdate,
  unmergeSong,
  type MergeHistory,
} from '@stuti/core/curation/merge-history';
import type { DoubtReason, Song, UpdateConflict } from '@stuti/types';
import type { MemoryDatabase } from '../memory-database';
import { createMemoryId } from '../memory-id';
import { getRevisionTables, writeMemorySong } from '../memory-song-revisions';

interface MemoryMerge {
  /** The kept song before this merge. */
  kept: Song;
  /** The kept song before all of its current merges. */
  original: Song;
  duplicate: Song;
}

interface MemoryPair {
  id: string;
  songIds: [string, string];
  /** Null once an editor has kept the songs apart. */
  reason: DoubtReason | null;
}

interface MergeTables {
  mergesByDuplicateId: Map<string, MemoryMerge>;
  pairs: Map<string, MemoryPair>;
}

function createMergeTables(): MergeTables {
  return { mergesByDuplicateId: new Map(), pairs: new Map() };
}

export function getMergeTables(database: MemoryDatabase): MergeTables {
  return database.getTables(createMergeTables);
}

function getPairKey(songIds: string[]): string {
  return [...songIds].sort().join();
}

export function saveMemoryPair(
  database: MemoryDatabase,
  songIds: [string, string],
  reason: DoubtReason | null,
): void {
  getMergeTables(database).pairs.set(getPairKey(songIds), {
    id: createMemoryId(),
    songIds,
    reason,
  });
}

export function listMemoryMerges(database: MemoryDatabase, keptId: string): MemoryMerge[] {
  const merges = getMergeTables(database).mergesByDuplicateId.values();
  return [...merges].filter(({ kept }) => kept.id === keptId);
}

function getMergeHistory(database: MemoryDatabase, keptId: string): MergeHistory {
  const merges = listMemoryMerges(database, keptId);
  return { original: merges[0].original, duplicates: merges.map(({ duplicate }) => duplicate) };
}

export function isMemorySongEdited(database: MemoryDatabase, songId: string): boolean {
  const { revisions } = getRevisionTables(database);
  return revisions.some(({ song, editorId }) => song.id === songId && editorId !== null);
}

export function saveMemoryMerge(
  database: MemoryDatabase,
  { kept, duplicates, merged }: SongMerge,
  editorId: string | null,
): void {
  const original = listMemoryMerges(database, kept.id)[0]?.original ?? kept;
  const { permissionsBySongId } = getRevisionTables(database);
  const permission = [kept, ...duplicates]
    .map(({ id }) => permissionsBySongId.get(id))
    .find(Boolean);
  writeMemorySong(database, { ...merged, permission }, { kind: 'merge', editorId });
  for (const duplicate of duplicates) {
    getMergeTables(database).mergesByDuplicateId.set(duplicate.id, { kept, original, duplicate });
    database.songs.set(duplicate.id, { ...duplicate, status: 'hidden' });
    database.mergedSongIds.set(duplicate.id, kept.id);
  }
}

export function undoMemoryMerge(
  database: MemoryDatabase,
  duplicateId: string,
  editorId: string | null,
): void {
  const { mergesByDuplicateId } = getMergeTables(database);
  const { original, duplicate } = mergesByDuplicateId.get(duplicateId)!;
  const kept = database.songs.get(original.id)!;
  const unmerged = unmergeSong(kept, getMergeHistory(database, kept.id), duplicateId);
  writeMemorySong(database, unmerged, { kind: 'unmerge', editorId });
  mergesByDuplicateId.delete(duplicateId);
  database.mergedSongIds.delete(duplicateId);
  database.songs.set(duplicateId, { ...duplicate, status: kept.status });
}

/** Saves a new version of a merged duplicate, and updates the kept song. A conflict writes nothing. */
export function updateMemoryDuplicate(
  database: MemoryDatabase,
  duplicate: Song,
): UpdateConflict | null {
  const merge = getMergeTables(database).mergesByDuplicateId.get(duplicate.id)!;
  const kept = database.songs.get(merge.kept.id)!;
  if (database.mergedSongIds.has(kept.id)) return 'edited';
  const history = getMergeHistory(database, kept.id);
  const isEdited = isMemorySongEdited(database, kept.id);
  const plan = planDuplicateUpdate({ kept, isEdited, history, duplicate });
  if ('conflict' in plan) return plan.conflict;
  writeMemorySong(database, plan.song, { kind: 'merge', editorId: null });
  merge.duplicate = duplicate;
  database.songs.set(duplicate.id, { ...duplicate, status: 'hidden' });
  return null;
}

/** Compares newly written songs with the catalog, and applies the resulting plan. */
export function mergeMemorySongs(
  database: MemoryDatabase,
  songIds: string[],
  hideableIds: string[] = [],
): void {
  const profiles = [...database.songs.values()]
    .filter(({ id }) => !database.mergedSongIds.has(id))
    .map((song) => new SongProfile(song));
  const fingerprints = new Map(
    profiles.map((profile) => [profile.song.id, createFingerprint(profile)]),
  );
  const candidateIds = findCandidateIds(fingerprints, new Map());
  const { merges, keptIds, doubtfulPairs, hiddenCopies } = planMerges({
    profiles,
    candidateIds: new Map(songIds.map((id) => [id, candidateIds.get(id)!])),
    hideableIds: new Set(hideableIds),
    isEdited: (id) => isMemorySongEdited(database, id),
    areDistinct: (...ids) => getMergeTables(database).pairs.get(getPairKey(ids))?.reason === null,
  });
  for (const merge of merges) saveMemoryMerge(database, merge, null);
  for (const song of hiddenCopies)
    writeMemorySong(database, song, { kind: 'hide', editorId: null });
  for (const { firstSongId, secondSongId, reason } of doubtfulPairs) {
    saveMemoryPair(database, [firstSongId, keptIds.get(secondSongId) ?? secondSongId], reason);
  }
}
