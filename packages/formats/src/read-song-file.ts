import type { FileReport } from '@stuti/types';
import { decodeText } from './encoding';
import {
  addDraft,
  addProblem,
  createProblemReport,
  createReport,
  type ReadOptions,
} from './file-report';
import { MAX_FILE_BYTES } from './limits';
import { readSongText } from './read-song-text';
import { listArchiveEntries, type ArchiveEntry } from './readers/read-archive';
import { assertFileSize, SongFileError } from './song-file-error';

const ZIP_SIGNATURE = 'PK\x03\x04';
const SQLITE_SIGNATURE = 'SQLite format 3\0';
const SYSTEM_FILE_PATTERN = /(?:^|\/)(?:\.[^./]|__MACOSX(?:\/|$)|thumbs\.db$|desktop\.ini$)/i;

/** Hidden files and the ones that operating systems leave in directories and archives. */
export function isSystemFile(relativePath: string): boolean {
  return SYSTEM_FILE_PATTERN.test(relativePath);
}

/** Yields one report for a file, or one for each file in a zip. Bad input never makes it throw. */
export async function* readSongFile(
  filePath: string,
  bytes: Uint8Array,
  options: ReadOptions = {},
): AsyncGenerator<FileReport> {
  const file = { name: filePath, byteCount: bytes.length, readBytes: async () => bytes };
  if (!hasSignature(bytes, ZIP_SIGNATURE)) return yield readEntry(file, options);
  try {
    assertFileSize(bytes.length, MAX_FILE_BYTES);
    const entries = await listArchiveEntries(
      Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length),
    );
    for (const entry of entries.filter(({ name }) => !isSystemFile(name))) {
      yield readEntry({ ...entry, name: `${filePath}/${entry.name}` }, options);
    }
  } catch (error) {
    yield createProblemReport(filePath, error);
  }
}

async function readEntry(entry: ArchiveEntry, options: ReadOptions): Promise<FileReport> {
  try {
    assertFileSize(entry.byteCount, MAX_FILE_BYTES);
    const bytes = await entry.readBytes();
    if (hasSignature(bytes, ZIP_SIGNATURE)) {
      throw new SongFileError('nested_archive', 'A zip inside a zip is not unpacked.');
    }
    if (hasSignature(bytes, SQLITE_SIGNATURE))
      return await readDatabase(entry.name, bytes, options);
    return readSongText(entry.name, decodeText(bytes), options);
  } catch (error) {
    return createProblemReport(entry.name, error);
  }
}

async function readDatabase(
  filePath: string,
  bytes: Uint8Array,
  options: ReadOptions,
): Promise<FileReport> {
  // SQLite is compiled only when a database is read, which keeps commands quick to start.
  const { readOpenLp } = await import('./readers/read-openlp');
  const report = createReport(filePath, 'openlp');
  for (const { title, readDraft } of await readOpenLp(bytes)) {
    try {
      addDraft(report, readDraft(), options);
    } catch (error) {
      addProblem(report, error, { title, line: undefined });
    }
  }
  return report;
}

function hasSignature(bytes: Uint8Array, signature: string): boolean {
  return String.fromCharCode(...bytes.subarray(0, signature.length)) === signature;
}
