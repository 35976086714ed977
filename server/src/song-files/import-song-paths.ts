import { getExportedId } from '@stuti/core/curation/import-entries';
import type { ReadOptions } from '@stuti/formats/file-report';
import { readSongPaths } from '@stuti/formats/read-song-paths';
import type { FileReport } from '@stuti/types';
import type { ImportCounts, ImportOptions } from '../catalog/import-songs';
import { importAndMergeSongs, type MergeSummary } from '../curation/duplicates/import-and-merge';
import type { Database } from '../database/pool';
import { streamSongs, type ReadSummary } from './read-summary';

interface ImportPathOptions extends ImportOptions, ReadOptions {
  onReport?(report: FileReport): void;
}

/** Imports files, directories and zips. A bad file or row is reported, and the rest go on. */
export async function importSongPaths(
  database: Database,
  paths: string[],
  options: ImportPathOptions = {},
): Promise<ImportCounts & MergeSummary & ReadSummary> {
  const exportedIds = new Set<string>();
  const { songs, summary } = streamSongs(readSongPaths(paths, options), (report) => {
    for (const song of report.songs) {
      const exportedId = getExportedId(report, song);
      if (exportedId) exportedIds.add(exportedId);
    }
    options.onReport?.(report);
  });
  const counts = await importAndMergeSongs(database, songs, options, exportedIds);
  return { ...counts, ...summary };
}
