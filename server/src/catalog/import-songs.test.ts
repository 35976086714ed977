import { afterAll, beforeAll, expect, it } from 'vitest';
import { createTestDatabase } from '../../../test/support/test-database';
import { createTestSong, createTestSongRecord } from '../../../test/support/test-song';
import { importSongs } from './import-songs';
import { saveSongs } from './save-songs';
import { findSong } from './song-queries';

let database;
let drop;
beforeAll(async () => {
  ({ database, drop } = await createTestDatabase());
});
afterAll(() => drop());

async function importRecord(overrides = {}, options = {}) {
  const record = createTestSongRecord(overrides);
  await importSongs(database, [record], options);
  return record;
}

it('counts added, updated, unchanged and hidden songs', async () => {
  const records = [
    await importRecord(),
    { ...(await importRecord()), title: 'Renamed' },
    createTestSongRecord({ rights: 'unknown' }),
  ];
  expect(await importSongs(database, records)).toEqual({
    added: 1,
    updated: 1,
    unchanged: 1,
    hidden: 1,
  });
});

it('leaves updatedAt alone on a repeat', async () => {
  const record = await importRecord();
  const song = await findSong(database, record.id);
  await importSongs(database, [record]);
  expect(await findSong(database, record.id)).toEqual(song);
});

it('adds a record without an id once, even from simultaneous imports', async () => {
  const record = createTestSongRecord({ id: undefined });
  const counts = await Promise.all([1, 2].map(() => importSongs(database, [record, record])));
  expect(counts[0].added + counts[1].added).toBe(1);
});

it('publishes a song of unknown rights only once a permission is recorded', async () => {
  const record = await importRecord({ rights: 'unknown' }, { permission: ' ' });
  expect(await findSong(database, record.id)).toBeNull();
  await importSongs(database, [record], { permission: 'Letter from the writer' });
  expect(await findSong(database, record.id)).toMatchObject({ rights: 'permission' });
});

it('keeps a recorded permission when a later import gives none', async () => {
  const record = await importRecord(
    { rights: 'unknown' },
    { permission: 'Letter from the writer' },
  );
  await importSongs(database, [{ ...record, title: 'Renamed' }]);
  expect(await findSong(database, record.id)).toMatchObject({
    title: 'Renamed',
    status: 'published',
  });
});

it("never undoes an editor's edit", async () => {
  const record = await importRecord();
  await saveSongs(database, [{ ...(await findSong(database, record.id)), title: 'Edited' }]);
  await importSongs(database, [{ ...record, title: 'Renamed in the file' }]);
  expect(await findSong(database, record.id)).toMatchObject({ title: 'Edited' });
});

it('never publishes a song that an editor hid', async () => {
  const record = await importRecord();
  await database.query(`UPDATE songs SET status = 'hidden' WHERE id = $1`, [record.id]);
  await importSongs(database, [{ ...record, title: 'Renamed' }], { permission: 'Letter' });
  expect(await findSong(database, record.id)).toBeNull();
});

it('never undoes a merge', async () => {
  const record = await importRecord();
  const keptId = await createTestSong(database);
  await database.query(`UPDATE songs SET status = 'hidden', merged_into_id = $2 WHERE id = $1`, [
    record.id,
    keptId,
  ]);
  await importSongs(database, [{ ...record, title: 'Renamed' }]);
  expect(await findSong(database, record.id)).toMatchObject({ id: keptId });
});
