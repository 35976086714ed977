import { formatEntryName } from '@stuti/core/curation/upload-bundle';
import type { UploadedFile } from '@stuti/types';
import type { CurationApi } from '../api/curation-api';
import type { HttpClient } from './http-client';

const UPLOAD_TIMEOUT_MS = 10 * 60_000;
const BULK_TIMEOUT_MS = 2 * 60_000;

function getPath(collection: 'songs' | 'duplicates' | 'imports', id: string, suffix = ''): string {
  return `/editor/${collection}/${encodeURIComponent(id)}${suffix}`;
}

async function createBundle(files: UploadedFile[]): Promise<Uint8Array> {
  const { zipSync } = await import('fflate');
  const entries = files.map((file, index) => [
    formatEntryName(file, index),
    file.bytes ?? new Uint8Array(),
  ]);
  // Compressing a large file would block the interface for seconds.
  return zipSync(Object.fromEntries(entries), { level: 0 });
}

export function createCurationClient({ request }: HttpClient): CurationApi {
  const timeoutMs = BULK_TIMEOUT_MS;
  return {
    getSong: (id) => request('GET', getPath('songs', id)),
    editSong: (id, body) => request('PATCH', getPath('songs', id), { body }),
    hideSong: (id, body) => request('POST', getPath('songs', id, '/hide'), { body }),
    restoreSong: (id, body) => request('POST', getPath('songs', id, '/restore'), { body }),
    revertSong: (id, body) => request('POST', getPath('songs', id, '/revert'), { body }),
    separateSong: (id, duplicateId) =>
      request('DELETE', getPath('songs', id, `/merges/${encodeURIComponent(duplicateId)}`)),
    listRevisions: (id, page) =>
      request('GET', getPath('songs', id, '/revisions'), { query: { page } }),
    listHiddenSongs: (query) => request('GET', '/editor/hidden-songs', { query }),
    exportSongs: (cursor) => request('GET', '/editor/export', { query: { cursor }, timeoutMs }),

    listPairs: (page) => request('GET', '/editor/duplicates', { query: { page } }),
    mergePair: (id, keptSongId) =>
      request('POST', getPath('duplicates', id, '/merge'), { body: { keptSongId } }),
    dismissPair: (id) => request('POST', getPath('duplicates', id, '/dismiss')),

    listBatches: (page) => request('GET', '/editor/imports', { query: { page } }),
    createBatch: (name) => request('POST', '/editor/imports', { body: { name } }),
    getBatch: (id) => request('GET', getPath('imports', id)),
    deleteBatch: (id) => request('DELETE', getPath('imports', id), { timeoutMs }),
    addFiles: async (id, files, signal) =>
      request('POST', getPath('imports', id, '/files'), {
        body: await createBundle(files),
        timeoutMs: UPLOAD_TIMEOUT_MS,
        signal,
      }),
    listEntries: (id, query) => request('GET', getPath('imports', id, '/entries'), { query }),
    getEntry: (id, index) => request('GET', getPath('imports', id, `/entries/${index}`)),
    setLanguage: (id, body) =>
      request('PUT', getPath('imports', id, '/language'), { body, timeoutMs }),
    runImportStep: (id, permission) =>
      request('POST', getPath('imports', id, '/import'), { body: { permission }, timeoutMs }),
    runUndoStep: (id) => request('POST', getPath('imports', id, '/undo'), { timeoutMs }),
  };
}
