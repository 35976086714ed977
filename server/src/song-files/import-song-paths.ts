import type { ReadOptions } from '@stuti/formats/file-report';
import { readSongPaths } from '@stuti/formats/read-song-paths';
import type { FileReport } from '@stuti/types';
import { importSongs, type ImportCounts, type ImportOptions } from '../catalog/import-songs';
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
): Promise<ImportCounts & ReadSummary> {
  const { songs, summary } = streamSongs(readSongPaths(paths, options), options.onReport);
  const counts = await importSongs(database, songs, options);
  return { ...counts, ...summary };
}
