import type { SongRecord, UpdateConflict } from '@stuti/types';
import { importSongs, type ImportCounts, type ImportOptions } from '../../catalog/import-songs';
import type { Database } from '../../database/pool';
import { mergeImportedSongs } from './automatic-merges';
import { analyzeSongs } from './find-duplicates';
import { countPendingPairs } from './pair-queries';

export interface MergeSummary {
  /** The added and updated songs that became part of another song. */
  mergedCount: number;
  /** The songs that were imported hidden, because an editor hid a song with their words. */
  hiddenCopyCount: number;
  /** The pairs of the whole catalog that await an editor. */
  pendingPairCount: number;
  /** The merged duplicates whose changed records were not applied. */
  conflicts: { id: string; title: string; conflict: UpdateConflict }[];
}

/** Imports records, and merges the duplicates of each batch in that batch's transaction. */
export async function importAndMergeSongs(
  database: Database,
  records: Iterable<SongRecord> | AsyncIterable<SongRecord>,
  options: ImportOptions = {},
  exportedIds = new Set<string>(),
): Promise<ImportCounts & MergeSummary> {
  let mergedCount = 0;
  let hiddenCopyCount = 0;
  const conflicts: MergeSummary['conflicts'] = [];
  const counts = await importSongs(database, records, {
    ...options,
    onWrite: analyzeSongs,
    async afterBatch(client, importedSongs) {
      const { songs, keptIds, hiddenCopies } = await mergeImportedSongs(
        client,
        importedSongs,
        exportedIds,
      );
      hiddenCopyCount += hiddenCopies.length;
      mergedCount += songs.filter(
        ({ id, outcome }) => outcome !== 'unchanged' && keptIds.has(id),
      ).length;
      for (const { id, duplicateChange, conflict } of songs) {
        if (duplicateChange && conflict)
          conflicts.push({ id, title: duplicateChange.duplicate.title, conflict });
      }
      return songs;
    },
  });
  const pendingPairCount = await countPendingPairs(database);
  return { ...counts, mergedCount, hiddenCopyCount, pendingPairCount, conflicts };
}
