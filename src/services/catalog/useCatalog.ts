import { onlineManager } from '@tanstack/react-query';
import type { CatalogApi } from '../api/catalog-api';
import type { DownloadManager } from '../downloads/download-manager';
import { useDownloadManager } from '../downloads/useDownloadManager';
import { useServices } from '../services';
import type { SongLoader } from '../songs/song-loader';
import { useSongCache } from '../songs/useSongCache';
import { getOrCreate } from '../util/get-or-create';
import { createCatalog, type Catalog } from './catalog';
import { createDeviceCatalog } from './device-catalog';

// One catalog per account, because it remembers the source of each list for as long as it is cached.
const catalogs = new WeakMap<SongLoader, Catalog>();

function getCatalog(api: CatalogApi, downloads: DownloadManager, songCache: SongLoader): Catalog {
  return getOrCreate(catalogs, songCache, () => {
    const deviceCatalog = createDeviceCatalog(downloads, songCache.listSongs);
    return createCatalog(api, deviceCatalog, () => onlineManager.isOnline());
  });
}

export function useCatalog(): Catalog {
  return getCatalog(useServices().api.catalog, useDownloadManager(), useSongCache());
}
