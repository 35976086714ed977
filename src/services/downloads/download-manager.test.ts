import { DOWNLOAD_PAGE_SIZE } from '@stuti/core/catalog/download-rules';
import { beforeEach, expect, test, vi } from 'vitest';
import { createMemoryApi } from '../../../dev/stand-ins/memory-api';
import { MemoryDatabase } from '../../../dev/stand-ins/memory-database';
import { addMemorySongs } from '../../../dev/stand-ins/memory-songs';
import { createDownloadDevice } from '../../../test/support/download-device';
import { createTestSongRecord } from '../../../test/support/test-song';
import { ApiError } from '../api/api-error';

const SONG_COUNT = DOWNLOAD_PAGE_SIZE + 1;
const NETWORK_ERROR = new ApiError(0, 'network', 'Connection lost.');

let server, song, getServerChanges, api, device, manager, store;

beforeEach(async () => {
  server = new MemoryDatabase(() => {});
  [song] = addMemorySongs(server, [
    createTestSongRecord({
      language: 'te',
      body: 'ఉదయమున నీ కృప చూచితిని',
      topics: ['Morning'],
      books: [{ name: 'Dawn', number: '42' }],
    }),
    ...Array.from({ length: SONG_COUNT - 1 }, () => createTestSongRecord({ language: 'te' })),
  ]);
  const { downloads } = createMemoryApi(server);
  getServerChanges = downloads.getChanges;
  api = { ...downloads, getChanges: vi.fn(getServerChanges) };
  device = await createDownloadDevice();
  await restartApp();
});

async function restartApp() {
  ({ manager, store } = await device.startApp(api));
}

async function searchIds(query = { q: 'udayamuna nee krupa' }) {
  return (await store.listSongs(query)).items.map((item) => item.id);
}

async function downloadFirstPageOnly() {
  api.getChanges.mockImplementationOnce(getServerChanges).mockRejectedValueOnce(NETWORK_ERROR);
  await manager.downloadLanguage('te');
}

test.each([{ q: 'udayamuna nee krupa' }, { q: 'కృప చూచితిని' }, { q: '౪౨' }, { facet: ['morning'] }])(
  'finds a downloaded song after a restart by %j',
  async (query) => {
    await manager.downloadLanguage('te');
    await restartApp();
    expect(await searchIds(query)).toEqual([song.id]);
  },
);

test('opens a downloaded song in full', async () => {
  await manager.downloadLanguage('te');
  expect(await manager.findSong(song.id)).toEqual(song);
});

test('resumes after a restart without fetching a page twice', async () => {
  await downloadFirstPageOnly();
  await restartApp();
  api.getChanges.mockClear();
  await manager.downloadLanguage('te');
  expect(api.getChanges).toHaveBeenCalledOnce();
  expect(await manager.listLanguages()).toMatchObject([
    { songCount: SONG_COUNT, isComplete: true },
  ]);
});

test('resumes a broken download when the connection returns', async () => {
  await downloadFirstPageOnly();
  await manager.updateLanguages();
  expect(await manager.listLanguages()).toMatchObject([{ isComplete: true }]);
});

test('leaves a download that the user paused alone', async () => {
  api.getChanges.mockImplementationOnce((language, cursor) => {
    void manager.pauseDownload('te');
    return getServerChanges(language, cursor);
  });
  await manager.downloadLanguage('te');
  await manager.updateLanguages();
  expect(await manager.listLanguages()).toMatchObject([
    { songCount: DOWNLOAD_PAGE_SIZE, isComplete: false },
  ]);
});

test('drops a hidden song on update', async () => {
  await manager.downloadLanguage('te');
  server.songs.set(song.id, { ...song, status: 'hidden' });
  await restartApp();
  await manager.updateLanguages();
  expect(await store.listSongs({})).toMatchObject({ total: SONG_COUNT - 1 });
  expect(await manager.findSong(song.id)).toBeNull();
});

test('empties a language whose songs were all hidden', async () => {
  await manager.downloadLanguage('te');
  server.songs.clear();
  await manager.updateLanguages();
  expect(await manager.listLanguages()).toMatchObject([{ songCount: 0 }]);
});

test('keeps a song that moved to another downloaded language', async () => {
  await manager.downloadLanguage('te');
  server.songs.set(song.id, { ...song, language: 'kn' });
  await manager.downloadLanguage('kn');
  await manager.downloadLanguage('te');
  expect(await searchIds()).toEqual([song.id]);
});

test('removes one language and keeps the others', async () => {
  const [englishSong] = addMemorySongs(server, [createTestSongRecord()]);
  await Promise.all([manager.downloadLanguage('te'), manager.downloadLanguage('en')]);
  await manager.removeLanguage('te');
  await restartApp();
  expect(await store.listSongs({})).toMatchObject({ total: 1, items: [{ id: englishSong.id }] });
});

test('stops a running download when all languages are removed', async () => {
  const download = manager.downloadLanguage('te');
  await manager.removeAllLanguages();
  await download;
  expect(await store.listLanguages()).toEqual([]);
});

test('reports a full device and stores no part of the failed page', async () => {
  const error = new Error('database or disk is full');
  vi.spyOn(device.database, 'execAsync').mockRejectedValueOnce(error);
  await manager.downloadLanguage('te');
  expect(manager.state.getState().activities.te).toEqual({ status: 'failed', error });
  expect(await store.findSong(song.id)).toBeNull();
});

test('indexes the songs again when another release wrote the snapshot', async () => {
  await manager.downloadLanguage('te');
  await device.database.execAsync(`UPDATE index_snapshot SET version = 0, json = 'other format'`);
  await restartApp();
  expect(await searchIds()).toEqual([song.id]);
});
