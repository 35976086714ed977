import { createImportEntries, type NewImportEntry } from '@stuti/core/curation/import-entries';
import { createUnreadReport, parseEntryName } from '@stuti/core/curation/upload-bundle';
import { isSystemFile, readSongFile } from '@stuti/formats/read-song-file';
import { listArchiveEntries } from '@stuti/formats/readers/read-archive';
import type { FileReport } from '@stuti/types';
import type { Queryable } from '../../database/pool';
import { createHttpError } from '../../http/http-error';
import { lockBatch } from './batch-queries';
import { addEntries } from './entry-queries';

const ENTRIES_PER_STATEMENT = 200;

function refuseBundle({ message }: Error): never {
  throw createHttpError('invalid_input', `The body must be a zip of files: ${message}`);
}

async function* readBundle(bundle: Buffer): AsyncGenerator<FileReport> {
  for (const { name, readBytes } of await listArchiveEntries(bundle).catch(refuseBundle)) {
    const file = parseEntryName(name);
    if (isSystemFile(file.path)) continue;
    if (file.problemCode) yield createUnreadReport(file);
    else yield* readSongFile(file.path, await readBytes().catch(refuseBundle));
  }
}

/** Reads the files of an upload into a preview. The catalog is not touched. */
export async function addFiles(client: Queryable, batchId: string, bundle: Buffer): Promise<void> {
  await lockBatch(client, batchId, ['preview']);
  let entries: NewImportEntry[] = [];
  let fileCount = 0;
  for await (const report of readBundle(bundle)) {
    fileCount++;
    for (const entry of createImportEntries(report)) {
      entries.push(entry);
      if (entries.length === ENTRIES_PER_STATEMENT) {
        await addEntries(client, batchId, entries, 0);
        entries = [];
      }
    }
  }
  await addEntries(client, batchId, entries, fileCount);
}
