import type { Song } from '@stuti/types';
import type { QueryClient } from '@tanstack/react-query';
import { isNotFoundError } from '../api/api-error';
import { QUERY_KEYS } from '../query-keys';
import type { SongCache } from './song-cache';

export interface AliasSource {
  /** The song that `songId` opens, as far as the device knows. */
  resolveSongId(songId: string): string;
  /** Downloads and stores the ids that were merged into `keptId`. */
  refreshAliases(keptId: string): Promise<void>;
}

interface SongLoaderOptions {
  accountId: string;
  aliases: AliasSource;
  cache: SongCache;
  queryClient: QueryClient;
  fetchSong(id: string): Promise<Song>;
  findDownloadedSong(id: string): Promise<Song | null>;
}

interface SongQueryOptions {
  queryKey: string[];
  queryFn(): Promise<Song>;
}

export interface SongLoader {
  getQueryOptions(id: string): SongQueryOptions;
  markOpened(id: string): Promise<void>;
  /** Stores these songs on the device. It rejects while any of them cannot be fetched. */
  setPinnedSongIds(ids: string[]): Promise<void>;
  listSongs(): Promise<Song[]>;
}

/** Loads songs from the device first, and revalidates them in the background. */
export function createSongLoader(options: SongLoaderOptions): SongLoader {
  const { accountId, aliases, cache, queryClient, fetchSong, findDownloadedSong } = options;
  const missingSongIds = new Set<string>();

  function getQueryKey(id: string): string[] {
    return [QUERY_KEYS.song, id, accountId];
  }

  function refreshAliases(song: Song): void {
    // Offline, the stored aliases stay in use.
    aliases.refreshAliases(song.id).catch(() => null);
  }

  async function fetchAndStoreSong(id: string): Promise<Song> {
    const song = await fetchSong(id);
    missingSongIds.delete(id);
    if (aliases.resolveSongId(id) !== song.id) refreshAliases(song);
    // A full device must not stop a fetched song from opening.
    await cache.updateSong(id, song).catch(console.warn);
    return song;
  }

  async function revalidateSong(id: string): Promise<void> {
    try {
      queryClient.setQueryData(getQueryKey(id), await fetchAndStoreSong(id));
    } catch (error) {
      if (!isNotFoundError(error)) return;
      missingSongIds.add(id);
      await cache.removeSong(id);
      await queryClient.resetQueries({ queryKey: getQueryKey(id) });
    }
  }

  async function findLocalSong(id: string): Promise<Song | null> {
    if (missingSongIds.has(id)) return null;
    return (await cache.getSong(id)) ?? findDownloadedSong(id);
  }

  async function loadSong(id: string): Promise<Song> {
    const localSong = await findLocalSong(id).catch(console.warn);
    if (!localSong) return fetchAndStoreSong(id);
    void revalidateSong(id);
    return localSong;
  }

  function getQueryOptions(id: string): SongQueryOptions {
    return { queryKey: getQueryKey(id), queryFn: () => loadSong(id) };
  }

  async function storePinnedSong(id: string): Promise<void> {
    try {
      await cache.updateSong(id, await queryClient.ensureQueryData(getQueryOptions(id)));
    } catch (error) {
      if (!isNotFoundError(error)) throw error;
    }
  }

  return {
    getQueryOptions,
    listSongs: () => cache.listSongs(),
    markOpened: (id) =>
      queryClient
        .ensureQueryData(getQueryOptions(id))
        .then((song) => {
          refreshAliases(song);
          return cache.addRecentSong(id, song);
        })
        .catch(console.warn),
    async setPinnedSongIds(ids) {
      for (const id of await cache.pinSongs(ids)) await storePinnedSong(id);
    },
  };
}
