import { createSong } from '@stuti/core/catalog/create-song';
import { songRecordSchema } from '@stuti/core/catalog/song-record-schema';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  getFoundPercentage,
  readSearchCases,
  runSearchCases,
} from '../../../test/support/search-scoring';
import { hasSharedData, readSharedSongs } from '../../../test/support/shared-data';
import { countBlockedStatements, createTestDatabase } from '../../../test/support/test-database';
import { createTestSong, createTestSongRecord } from '../../../test/support/test-song';
import { runTransaction } from '../database/pool';
import { importSongs } from './import-songs';
import { saveSongs } from './save-songs';
import { getServerCatalog } from './server-catalog';

let database;
let drop;
beforeAll(async () => {
  ({ database, drop } = await createTestDatabase());
});
afterAll(() => drop());

async function searchSongs(q) {
  return (await getServerCatalog(database).listSongs({ q })).items;
}

it.each([
  `UPDATE songs SET title = 'Silver Meadow' WHERE id = $1`,
  `UPDATE songs SET status = 'hidden' WHERE id = $1`,
  'DELETE FROM songs WHERE id = $1',
])('the next search reflects: %s', async (statement) => {
  const id = await createTestSong(database, { title: 'Amber River' });
  expect(await searchSongs('amber river')).toMatchObject([{ id }]);
  await database.query(statement, [id]);
  expect(await getServerCatalog(database).listSongs({ q: 'amber river' })).toMatchObject({
    total: 0,
  });
});

it('finds a song that was hidden and restored between two searches', async () => {
  const id = await createTestSong(database, { title: 'Golden Valley' });
  await searchSongs('golden valley');
  for (const status of ['hidden', 'published']) {
    await database.query('UPDATE songs SET status = $2 WHERE id = $1', [id, status]);
  }
  expect(await searchSongs('golden valley')).toMatchObject([{ id }]);
});

it('never skips a write whose transaction is still open when a later write starts', async () => {
  let laterWrite;
  await runTransaction(database, async (client) => {
    await saveSongs(client, [createSong(createTestSongRecord({ title: 'Copper Bells' }))]);
    laterWrite = saveSongs(database, [createSong(createTestSongRecord({ title: 'Copper Bells' }))]);
    await expect.poll(() => countBlockedStatements(database), { timeout: 20_000 }).toBe(1);
    await searchSongs('copper bells');
  });
  await laterWrite;
  expect(await searchSongs('copper bells')).toHaveLength(2);
});

describe.skipIf(!hasSharedData)('with the shared songs', () => {
  let counts;
  beforeAll(async () => {
    const records = readSharedSongs().map((song) =>
      songRecordSchema.validateSync(song, { stripUnknown: true }),
    );
    counts = await importSongs(database, records, { permission: 'Test data' });
  });

  it('imports every song', () => {
    expect(counts).toMatchObject({ added: readSharedSongs().length, hidden: 0 });
  });

  it('has a right song in the first five for 98% of queries and 95% of each kind', async () => {
    const outcomes = await runSearchCases(readSearchCases(), searchSongs);
    const percentages = outcomes.map(({ kind }) => getFoundPercentage(outcomes, kind));
    expect(getFoundPercentage(outcomes)).toBeGreaterThanOrEqual(98);
    expect(Math.min(...percentages)).toBeGreaterThanOrEqual(95);
  });

  it.each([
    'asdfghjkl',
    'qwerty',
    'zzzzzz',
    'xyzzy plugh',
    'lorem ipsum',
    'quantum helicopter',
    'कखगघङ',
  ])('finds nothing for %s', async (query) => {
    expect(await searchSongs(query)).toEqual([]);
  });
});
