import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createMemoryApi } from '../../../dev/stand-ins/memory-api';
import { MemoryDatabase } from '../../../dev/stand-ins/memory-database';
import { addMemorySongs } from '../../../dev/stand-ins/memory-songs';
import { createDownloadDevice } from '../../../test/support/download-device';
import { ApiError } from '../api/api-error';
import { createCatalog, SERVER_TIMEOUTS_MS } from './catalog';
import { createDeviceCatalog } from './device-catalog';

const RECORDS = [
  { language: 'en', title: 'Krupa at Dawn', body: 'Amber river' },
  { language: 'te', title: 'ఉదయము', body: 'నీ కృప చూచితిని' },
  { language: 'en', title: 'Silver Meadow', body: 'Only on the server' },
];

let catalog, manager, listServerSongs, server, isOnline;

beforeEach(async () => {
  const database = new MemoryDatabase(() => {});
  const [cachedSong] = addMemorySongs(database, RECORDS);
  const api = createMemoryApi(database);
  ({ manager } = await (await createDownloadDevice()).startApp(api.downloads));
  listServerSongs = api.catalog.listSongs;
  server = { ...api.catalog, listSongs: vi.fn(listServerSongs) };
  isOnline = true;
  catalog = createCatalog(
    server,
    createDeviceCatalog(manager, async () => [cachedSong]),
    () => isOnline,
  );
  vi.useFakeTimers();
});

afterEach(() => vi.useRealTimers());

function delayServer(delayMs) {
  server.listSongs.mockImplementation(
    (query) => new Promise((resolve) => setTimeout(() => resolve(listServerSongs(query)), delayMs)),
  );
}

async function listSongsWithin(timeoutMs, query) {
  const page = catalog.listSongs(query);
  await vi.advanceTimersByTimeAsync(timeoutMs);
  return page;
}

describe('offline', () => {
  beforeEach(() => {
    isOnline = false;
  });

  test('searches the titles of cached songs when nothing is downloaded', async () => {
    expect(await catalog.listSongs({ q: 'dawn' })).toMatchObject({ source: 'cache', total: 1 });
  });

  test('searches downloaded lyrics together with the cached titles of other languages', async () => {
    await manager.downloadLanguage('te');
    expect(await catalog.listSongs({ q: 'krupa' })).toMatchObject({
      source: 'download',
      items: [{ language: 'en' }, { language: 'te' }],
    });
  });

  test('reports limited results for a language that is not downloaded', async () => {
    await manager.downloadLanguage('te');
    expect(await catalog.listSongs({ q: 'krupa', lang: ['en'] })).toMatchObject({
      source: 'cache',
    });
  });
});

describe('online', () => {
  test('prefers a fast server to a download', async () => {
    await manager.downloadLanguage('te');
    expect(await catalog.listSongs({ q: 'krupa' })).toMatchObject({ source: 'server' });
  });

  test('does not wait for a slow server when a download has a result', async () => {
    await manager.downloadLanguage('te');
    delayServer(10_000);
    expect(await listSongsWithin(SERVER_TIMEOUTS_MS.download, { q: 'krupa' })).toMatchObject({
      source: 'download',
    });
  });

  test('waits for a slow server when the device has no result', async () => {
    await manager.downloadLanguage('te');
    delayServer(10_000);
    expect(await listSongsWithin(10_000, { q: 'silver meadow' })).toMatchObject({
      source: 'server',
      total: 1,
    });
  });

  test('takes later pages from the source of the first', async () => {
    server.listSongs.mockRejectedValueOnce(new ApiError(503, 'unavailable', 'Unavailable.'));
    await catalog.listSongs({ q: 'krupa', page: 1 });
    expect(await catalog.listSongs({ q: 'krupa', page: 2 })).toMatchObject({ source: 'cache' });
  });

  test('reports a server failure when the cache has no result', async () => {
    const error = new ApiError(500, 'internal', 'Internal server error.');
    server.listSongs.mockRejectedValue(error);
    await expect(catalog.listSongs({ q: 'silver meadow' })).rejects.toBe(error);
  });
});
