import { createWriteStream, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { toExportRecord } from '@stuti/core/catalog/export-record';
import { idSchema } from '@stuti/core/text/id-schema';
import { writeSongFile } from '@stuti/formats/write-song-file';
import type { ExportFormat, SongRecord } from '@stuti/types';
import { findSong } from '../catalog/song-queries';
import type { Database } from '../database/pool';
import { OperatorError } from '../operations/operator-error';
import { streamCatalog } from '../song-files/export-songs';
import { formatCount } from '../song-files/report-messages';
import { runWithDatabase } from './run-with-database';
import { resolveTypedPath } from './catalog-terminal';

type SongPages = AsyncIterable<SongRecord[]> | SongRecord[][];

/** An export never overwrites a file. */
const CREATE_FLAGS = 'wx';

export async function runExport(
  songIds: string[],
  { format, output }: { format: ExportFormat; output?: string },
): Promise<void> {
  const hasFilePerSong = format !== 'jsonl';
  if (hasFilePerSong && !output && songIds.length !== 1) {
    throw new OperatorError(
      `${format} takes a file per song. Pass --output <directory>, or one song id.`,
    );
  }
  const outputPath = output && resolveTypedPath(output);
  await runWithDatabase(async (database) => {
    const pages =
      songIds.length > 0 ? [await findSongs(database, songIds)] : streamCatalog(database);
    const writing =
      hasFilePerSong && outputPath
        ? writeDirectory(pages, format, outputPath)
        : writeStream(pages, format, outputPath);
    const songCount = await writing.catch((error: NodeJS.ErrnoException) => {
      throw error.syscall ? new OperatorError(`Cannot write the export: ${error.message}`) : error;
    });
    console.error(`Exported ${formatCount(songCount, 'song')}.`);
  });
}

async function findSongs(database: Database, songIds: string[]): Promise<SongRecord[]> {
  const songsById = new Map<string, SongRecord>();
  for (const id of songIds) {
    const song =
      idSchema.isValidSync(id) && (await findSong(database, id, { includeHidden: true }));
    if (!song) throw new OperatorError(`No song has the id "${id}".`);
    songsById.set(song.id, toExportRecord(song));
  }
  return [...songsById.values()];
}

async function writeStream(
  pages: SongPages,
  format: ExportFormat,
  filePath?: string,
): Promise<number> {
  let songCount = 0;
  async function* formatPages(): AsyncGenerator<string> {
    for await (const songs of pages) {
      songCount += songs.length;
      yield songs.map((song) => writeSongFile(song, format).content).join('');
    }
  }
  await pipeline(
    formatPages,
    filePath ? createWriteStream(filePath, { flags: CREATE_FLAGS }) : process.stdout,
  );
  return songCount;
}

async function writeDirectory(
  pages: SongPages,
  format: ExportFormat,
  directory: string,
): Promise<number> {
  mkdirSync(directory, { recursive: true });
  let songCount = 0;
  for await (const songs of pages) {
    for (const { name, content } of songs.map((song) => writeSongFile(song, format))) {
      writeFileSync(path.join(directory, name), content, { flag: CREATE_FLAGS });
    }
    songCount += songs.length;
  }
  return songCount;
}
