import type { Song } from '@stuti/types';
import { QueryClient } from '@tanstack/react-query';
import { expect, test, vi } from 'vitest';
import { ApiError } from '../api/api-error';
import { MAX_RECENT_SONG_COUNT, SongCache } from './song-cache';
import { createSongLoader } from './song-loader';

function createDevice() {
  const values = new Map<string, string>();
  const storage = {
    getItem: async (key: string) => values.get(key) ?? null,
    setItem: vi.fn(async (key: string, value: string) => void values.set(key, value)),
    multiRemove: async (keys: string[]) => keys.forEach((key) => values.delete(key)),
    getAllKeys: async () => [...values.keys()],
  };
  const fetchSong = vi.fn(async (id: string) => ({ id, title: 'Original' }) as Song);
  const cache = new SongCache(storage, 'songs');
  const loader = createSongLoader({
    accountId: 'guest',
    aliases: { resolveSongId: (songId) => songId, refreshAliases: async () => {} },
    cache,
    queryClient: new QueryClient(),
    fetchSong,
    findDownloadedSong: async () => null,
  });
  const loadSong = (id: string) => loader.getQueryOptions(id).queryFn();
  const openSongs = async (count: number) => {
    for (let index = 0; index < count; index++) await loader.markOpened(`song-${index}`);
  };
  return { storage, cache, loader, fetchSong, loadSong, openSongs };
}

test('the oldest opened song leaves the cache at the limit', async () => {
  const { cache, openSongs } = createDevice();
  await openSongs(MAX_RECENT_SONG_COUNT + 1);
  expect(await cache.listSongs()).toHaveLength(MAX_RECENT_SONG_COUNT);
  expect(await cache.getSong('song-0')).toBeNull();
});

test('pinned songs are kept beyond the limit', async () => {
  const { cache, loader, openSongs } = createDevice();
  await loader.setPinnedSongIds(['favorite']);
  await openSongs(MAX_RECENT_SONG_COUNT + 1);
  expect(await cache.getSong('favorite')).toMatchObject({ id: 'favorite' });
});

test('a cached song opens while the server never responds', async () => {
  const { loader, fetchSong, loadSong } = createDevice();
  await loader.markOpened('cached');
  fetchSong.mockReturnValue(new Promise(() => {}));
  expect(await loadSong('cached')).toMatchObject({ id: 'cached' });
});

test('opening a cached song stores its corrected version', async () => {
  const { cache, loader, fetchSong, loadSong } = createDevice();
  await loader.markOpened('cached');
  fetchSong.mockResolvedValue({ id: 'cached', title: 'Corrected' } as Song);
  await loadSong('cached');
  await expect.poll(() => cache.getSong('cached')).toMatchObject({ title: 'Corrected' });
});

test('a song that the server hid leaves the cache', async () => {
  const { cache, loader, fetchSong, loadSong } = createDevice();
  await loader.markOpened('hidden');
  fetchSong.mockRejectedValue(new ApiError(404, 'not_found', 'Song not found.'));
  await loadSong('hidden');
  await expect.poll(() => cache.getSong('hidden')).toBeNull();
});

test('a hidden favorite does not stop the others from being stored', async () => {
  const { cache, loader, fetchSong } = createDevice();
  fetchSong.mockRejectedValueOnce(new ApiError(404, 'not_found', 'Song not found.'));
  await loader.setPinnedSongIds(['hidden', 'published']);
  expect(await cache.listSongs()).toMatchObject([{ id: 'published' }]);
});
