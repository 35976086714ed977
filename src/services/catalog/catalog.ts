import type { FacetListing, Page, SongFilters, SongQuery, SongResult } from '@stuti/types';
import { isNetworkError, isServerError } from '../api/api-error';
import type { CatalogApi } from '../api/catalog-api';
import { waitWithTimeout } from '../util/wait-with-timeout';

export type CatalogSource = 'server' | 'download' | 'cache';

type Sourced<Result> = Result & { source: CatalogSource };

export interface Catalog {
  listSongs(query: SongQuery, signal?: AbortSignal): Promise<Sourced<Page<SongResult>>>;
  getFacets(filters?: SongFilters, signal?: AbortSignal): Promise<Sourced<FacetListing>>;
}

/** The server's timeout, by the fallback source. Cached titles give fewer results than a download. */
export const SERVER_TIMEOUTS_MS = { download: 800, cache: 4000 };

interface CatalogRequest<Result> {
  queryServer(): Promise<Result>;
  queryDevice(): Promise<Sourced<Result>>;
  hasContent(result: Result): boolean;
}

async function raceServerAndDevice<Result>(
  request: CatalogRequest<Result>,
): Promise<Sourced<Result>> {
  const serverPromise = request
    .queryServer()
    .then((result) => ({ ...result, source: 'server' as const }));
  const serverResult = await waitWithTimeout(serverPromise, SERVER_TIMEOUTS_MS.download);
  if (serverResult) return serverResult;
  const deviceResult = await request.queryDevice().catch(console.warn);
  if (!deviceResult || !request.hasContent(deviceResult)) return serverPromise;
  if (deviceResult.source === 'download') return deviceResult;
  const remainingMs = SERVER_TIMEOUTS_MS.cache - SERVER_TIMEOUTS_MS.download;
  return (await waitWithTimeout(serverPromise, remainingMs)) ?? deviceResult;
}

async function fetchOnline<Result>(request: CatalogRequest<Result>): Promise<Sourced<Result>> {
  try {
    return await raceServerAndDevice(request);
  } catch (error) {
    if (!isNetworkError(error) && !isServerError(error)) throw error;
    const deviceResult = await request.queryDevice();
    // An empty result from the cache would read as "no such song", so the failure is shown.
    if (deviceResult.source === 'cache' && !request.hasContent(deviceResult)) throw error;
    return deviceResult;
  }
}

/** Queries the server, or the device when the server is unreachable, failing or slow. */
export function createCatalog(
  server: CatalogApi,
  device: Catalog,
  isOnline: () => boolean,
): Catalog {
  // Sources rank different sets of songs, so later pages must come from the first page's source.
  const deviceListKeys = new Set<string>();

  function fetchResult<Result>(request: CatalogRequest<Result>): Promise<Sourced<Result>> {
    return isOnline() ? fetchOnline(request) : request.queryDevice();
  }

  return {
    async listSongs(query, signal) {
      const listKey = JSON.stringify({ ...query, page: undefined });
      if ((query.page ?? 1) > 1) {
        if (deviceListKeys.has(listKey)) return device.listSongs(query);
        return { ...(await server.listSongs(query, signal)), source: 'server' };
      }
      const page = await fetchResult({
        queryServer: () => server.listSongs(query, signal),
        queryDevice: () => device.listSongs(query),
        hasContent: ({ total }) => total > 0,
      });
      if (signal?.aborted) return page;
      if (page.source === 'server') deviceListKeys.delete(listKey);
      else deviceListKeys.add(listKey);
      return page;
    },
    getFacets: (filters, signal) =>
      fetchResult({
        queryServer: () => server.getFacets(filters, signal),
        queryDevice: () => device.getFacets(filters),
        hasContent: ({ languages }) => languages.length > 0,
      }),
  };
}
