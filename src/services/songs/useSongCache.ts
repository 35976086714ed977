import { useQueryClient } from '@tanstack/react-query';
import { useDownloadManager } from '../downloads/useDownloadManager';
import { useServices, type Services } from '../services';
import { useSession } from '../session/useSession';
import { getAccountStorageKey } from '../storage/account-storage';
import { cacheStorage } from '../storage/cache-storage';
import { getOrCreate } from '../util/get-or-create';
import { SongCache } from './song-cache';
import { createSongLoader, type SongLoader } from './song-loader';
import { useAliasSource } from './useSongAliases';

// One loader per account, because its cache serializes that account's writes.
const loadersByServices = new WeakMap<Services, Map<string, SongLoader>>();

export function useSongCache(): SongLoader {
  const services = useServices();
  const queryClient = useQueryClient();
  const downloads = useDownloadManager();
  const aliases = useAliasSource();
  const { accountId } = useSession();
  const loaders = getOrCreate(loadersByServices, services, () => new Map<string, SongLoader>());
  return getOrCreate(loaders, accountId, () =>
    createSongLoader({
      accountId,
      aliases,
      queryClient,
      cache: new SongCache(cacheStorage, getAccountStorageKey(accountId, 'songs:v1')),
      fetchSong: (id) => services.api.catalog.getSong(id),
      findDownloadedSong: (id) => downloads.findSong(id),
    }),
  );
}
