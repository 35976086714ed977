import { randomUUID } from 'node:crypto';
import type { SongRecord } from '@stuti/types';

/** Songs whose titles and lyrics share no words, so that an import merges none of them. */
export function createSongRecords(songCount: number, language = 'en') {
  return Array.from({ length: songCount }, () => {
    const id = randomUUID();
    return { id, language, title: `Song ${id}`, body: `{verse 1}\n[G]${id}` } satisfies SongRecord;
  });
}

export function createEdit(change, updatedAt = Date.now()) {
  return { id: randomUUID(), updatedAt, change };
}
