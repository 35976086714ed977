import { setImmediate } from 'node:timers/promises';
import type { DraftField } from '@stuti/formats/draft/song-draft';
import { addDraft, createReport } from '@stuti/formats/file-report';
import type { SongRecord } from '@stuti/types';
import { v5 as createNameUuid } from 'uuid';
import type { Collection } from './collection';
import { createGitHubRepository, type DownloadOptions } from './github-repository';

export interface DownloadedCollection {
  songs: SongRecord[];
  exclusions: { path: string; reason: string }[];
}

/** Downloads and converts a whole collection. Rejects if any of its files cannot be downloaded. */
export async function downloadCollection(
  collection: Collection,
  options: DownloadOptions,
): Promise<DownloadedCollection> {
  const result: DownloadedCollection = { songs: [], exclusions: [] };
  const entries = await collection.readSongs(createGitHubRepository(collection, options));
  for (const { path, draft, exclusionReason } of entries) {
    const report = createReport(path);
    addDraft(report, {
      ...draft,
      fields: [...listOriginFields(collection, path), ...draft.fields],
    });
    const reason = exclusionReason ?? [...report.skips, ...report.errors][0]?.message;
    if (reason) result.exclusions.push({ path, reason });
    else result.songs.push(...report.songs);
    // In development, this process is also serving requests.
    await setImmediate();
  }
  return result;
}

function listOriginFields({ repository, rights }: Collection, path: string): DraftField[] {
  return [
    ['stuti_id', createNameUuid(`https://github.com/${repository}/${path}`, createNameUuid.URL)],
    ['stuti_source', repository],
    ['stuti_rights', rights],
  ];
}
