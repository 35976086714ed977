import type { ReadOptions } from '@stuti/formats/file-report';
import { readSongPaths } from '@stuti/formats/read-song-paths';
import type { FileReport } from '@stuti/types';
import type { ImportCounts, ImportOptions } from '../catalog/import-songs';
import { importAndMergeSongs, type MergeCounts } from '../curation/duplicates/import-and-merge';
import type { Database } from '../database/pool';
import { streamSongs, type ReadSummary } from './read-summary';

export interface ImportPathOptions extends ImportOptions, ReadOptions {
  onReport?(report: FileReport): void;
}

/** Imports files, directories and zips. A bad file or row is reported, and the rest go on. */
export async function importSongPaths(
  database: Database,
  paths: string[],
  options: ImportPathOptions = {},
): Promise<ImportCounts & MergeCounts & ReadSummary> {
  const exportedIds = new Set<string>();
  const { songs, summary } = streamSongs(readSongPaths(paths, options), (report) => {
    for (const { id } of report.songs) if (id && report.isExport) exportedIds.add(id);
    options.onReport?.(report);
  });
  const counts = await importAndMergeSongs(database, songs, options, exportedIds);
  return { ...counts, ...summary };
}
