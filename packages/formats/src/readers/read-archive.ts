import { isUtf8 } from 'node:buffer';
import { buffer } from 'node:stream/consumers';
import yauzl, { type Entry, type ZipFile } from 'yauzl';
import { formatMegabytes, MAX_ARCHIVE_ENTRY_COUNT, MAX_UNPACKED_BYTES } from '../limits';
import { SongFileError } from '../song-file-error';

export interface ArchiveEntry {
  name: string;
  byteCount: number;
  /** Rejects if the entry is damaged, encrypted, or larger than the archive's index states. */
  readBytes(): Promise<Uint8Array>;
}

/** Office and e-book documents are zips that hold one of these. */
const DOCUMENT_ENTRY_NAMES = ['[Content_Types].xml', 'mimetype'];
const UTF8_NAME_FLAG = 0x800;

/** Checks the limits against the archive's index, before anything is unpacked. */
export async function listArchiveEntries(bytes: Buffer): Promise<ArchiveEntry[]> {
  const archive = await yauzl.fromBufferPromise(bytes);
  if (archive.entryCount > MAX_ARCHIVE_ENTRY_COUNT) {
    throw new SongFileError(
      'archive_too_large',
      `The zip holds more than ${MAX_ARCHIVE_ENTRY_COUNT} files.`,
    );
  }
  const entries: Entry[] = [];
  for await (const entry of archive.eachEntry()) entries.push(entry);
  if (entries.reduce((total, entry) => total + entry.uncompressedSize, 0) > MAX_UNPACKED_BYTES) {
    throw new SongFileError(
      'archive_too_large',
      `The zip unpacks to more than ${formatMegabytes(MAX_UNPACKED_BYTES)}.`,
    );
  }
  if (entries.some(({ fileName }) => DOCUMENT_ENTRY_NAMES.includes(fileName))) {
    throw new SongFileError('unsupported_format', 'Save the document as plain text to import it.');
  }
  return entries
    .filter(({ fileName }) => !fileName.endsWith('/'))
    .map((entry) => ({
      name: getEntryName(entry),
      byteCount: entry.uncompressedSize,
      readBytes: () => readEntryBytes(archive, entry),
    }));
}

/** macOS writes UTF-8 names without the flag, and an unflagged name is read as code page 437. */
function getEntryName({ fileName, fileNameRaw, extraFields }: Entry): string {
  return isUtf8(fileNameRaw)
    ? yauzl.getFileNameLowLevel(UTF8_NAME_FLAG, fileNameRaw, extraFields, false)
    : fileName;
}

async function readEntryBytes(archive: ZipFile, entry: Entry): Promise<Uint8Array> {
  if (entry.isEncrypted()) {
    throw new SongFileError('unreadable_file', 'The zip has a password. Unpack it first.');
  }
  return buffer(await archive.openReadStreamPromise(entry));
}
