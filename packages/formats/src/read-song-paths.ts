import { createReadStream, readdirSync, readFileSync, realpathSync, statSync } from 'node:fs';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import type { FileReport } from '@stuti/types';
import { decodeChunks, decodeText, isText } from './encoding';
import { createProblemReport, type ReadOptions } from './file-report';
import { MAX_FILE_BYTES, MAX_TEXT_BYTES } from './limits';
import { isSystemFile, readSongFile } from './read-song-file';
import { isStreamable, streamJsonLines } from './readers/read-json-lines';
import { assertFileSize, SongFileError } from './song-file-error';

const SAMPLE_BYTES = 200_000;
const CHUNK_BYTES = 512 * 1024;

/**
 * Yields the reports of files, directories and zips on disk, one file in memory at a time.
 * A large JSON Lines file is streamed, and yields several reports with the same path.
 */
export async function* readSongPaths(
  paths: string[],
  options: ReadOptions = {},
): AsyncGenerator<FileReport> {
  const visitedDirectories = new Set<string>();

  // Synchronous calls read thousands of small files several times faster than the thread pool.
  async function* readPath(filePath: string): AsyncGenerator<FileReport> {
    try {
      const stats = statSync(filePath);
      if (stats.isDirectory()) yield* readDirectory(filePath);
      else yield* readFile(filePath, stats.size, options);
    } catch (error) {
      yield createProblemReport(filePath, toSongFileError(error));
    }
  }

  async function* readDirectory(directory: string): AsyncGenerator<FileReport> {
    // A symbolic link may lead back to a parent.
    const realPath = realpathSync(directory);
    if (visitedDirectories.has(realPath)) return;
    visitedDirectories.add(realPath);
    for (const name of readdirSync(directory).sort()) {
      if (!isSystemFile(name)) yield* readPath(path.join(directory, name));
    }
  }

  for (const filePath of paths) yield* readPath(filePath);
}

async function* readFile(
  filePath: string,
  byteCount: number,
  options: ReadOptions,
): AsyncGenerator<FileReport> {
  if (byteCount > MAX_TEXT_BYTES) {
    const sample = await buffer(createReadStream(filePath, { end: SAMPLE_BYTES }));
    if (isText(sample) && isStreamable(decodeText(sample), filePath)) {
      const chunks = createReadStream(filePath, { highWaterMark: CHUNK_BYTES });
      return yield* streamJsonLines(decodeChunks(chunks, sample), filePath);
    }
  }
  assertFileSize(byteCount, MAX_FILE_BYTES);
  yield* readSongFile(filePath, readFileSync(filePath), options);
}

function toSongFileError(error: unknown): SongFileError {
  if (error instanceof SongFileError) return error;
  const { code, message } = error as NodeJS.ErrnoException;
  return new SongFileError(
    'unreadable_file',
    code === 'ENOENT' ? 'No such file or directory.' : message,
  );
}
