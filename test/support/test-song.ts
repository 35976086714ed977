import { randomUUID } from 'node:crypto';
import { importSongs } from '@stuti/server/catalog/import-songs';
import type { Database } from '@stuti/server/database/pool';
import type { SongRecord } from '@stuti/types';

function createRandomWords(wordCount: number) {
  const createWord = () =>
    Math.random()
      .toString(36)
      .replace(/[^a-z]/g, '');
  return Array.from({ length: wordCount }, createWord).join(' ');
}

/** The words are random, so an import never merges two test songs as duplicates. */
export function createTestSongRecord(overrides: Partial<SongRecord> = {}) {
  return {
    id: randomUUID(),
    title: createRandomWords(3),
    language: 'en',
    originalKey: 'G',
    rights: 'public-domain' as const,
    body: `{verse 1}\n[G]${createRandomWords(6)}\n[D]${createRandomWords(6)}`,
    ...overrides,
  };
}

/** Publishes a new song and returns its id. */
export async function createTestSong(database: Database, overrides: Partial<SongRecord> = {}) {
  const record = createTestSongRecord(overrides);
  await importSongs(database, [record], {});
  return record.id;
}
