import type { FacetListing, Page, SongFilters, SongQuery, SongResult } from '@stuti/types';
import { ApiError, isNetworkError } from '../api/api-error';
import type { CatalogApi } from '../api/catalog-api';

export type CatalogSource = 'server' | 'download' | 'cache';

type Sourced<Answer> = Answer & { source: CatalogSource };

export interface Catalog {
  listSongs(query: SongQuery, signal?: AbortSignal): Promise<Sourced<Page<SongResult>>>;
  getFacets(filters?: SongFilters, signal?: AbortSignal): Promise<Sourced<FacetListing>>;
}

/** How long the server has before the device answers. Cached titles are the poorer answer. */
export const SERVER_TIMEOUTS_MS = { download: 800, cache: 4000 };

interface CatalogRequest<Answer> {
  askServer(): Promise<Answer>;
  askDevice(): Promise<Sourced<Answer>>;
  hasContent(answer: Answer): boolean;
}

/** Resolves with null when `promise` is still pending after `timeoutMs`. */
function waitWithTimeout<Value>(promise: Promise<Value>, timeoutMs: number): Promise<Value | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

async function raceServerAndDevice<Answer>(
  request: CatalogRequest<Answer>,
): Promise<Sourced<Answer>> {
  const serverPromise = request
    .askServer()
    .then((answer) => ({ ...answer, source: 'server' as const }));
  const serverAnswer = await waitWithTimeout(serverPromise, SERVER_TIMEOUTS_MS.download);
  if (serverAnswer) return serverAnswer;
  const deviceAnswer = await request.askDevice().catch(console.warn);
  if (!deviceAnswer || !request.hasContent(deviceAnswer)) return serverPromise;
  if (deviceAnswer.source === 'download') return deviceAnswer;
  const remainingMs = SERVER_TIMEOUTS_MS.cache - SERVER_TIMEOUTS_MS.download;
  return (await waitWithTimeout(serverPromise, remainingMs)) ?? deviceAnswer;
}

async function answerOnline<Answer>(request: CatalogRequest<Answer>): Promise<Sourced<Answer>> {
  try {
    return await raceServerAndDevice(request);
  } catch (error) {
    const isServerFailure = error instanceof ApiError && error.status >= 500;
    if (!isNetworkError(error) && !isServerFailure) throw error;
    const deviceAnswer = await request.askDevice();
    // An empty answer from the cache would read as "no such song", so the failure is shown.
    if (deviceAnswer.source === 'cache' && !request.hasContent(deviceAnswer)) throw error;
    return deviceAnswer;
  }
}

/** Answers from the server, or from the device when the server is out of reach, failing or slow. */
export function createCatalog(
  server: CatalogApi,
  device: Catalog,
  isOnline: () => boolean,
): Catalog {
  // Sources rank different sets of songs, so later pages must come from the first page's source.
  const deviceListKeys = new Set<string>();

  function answer<Answer>(request: CatalogRequest<Answer>): Promise<Sourced<Answer>> {
    return isOnline() ? answerOnline(request) : request.askDevice();
  }

  return {
    async listSongs(query, signal) {
      const listKey = JSON.stringify({ ...query, page: undefined });
      if ((query.page ?? 1) > 1) {
        if (deviceListKeys.has(listKey)) return device.listSongs(query);
        return { ...(await server.listSongs(query, signal)), source: 'server' };
      }
      const page = await answer({
        askServer: () => server.listSongs(query, signal),
        askDevice: () => device.listSongs(query),
        hasContent: ({ total }) => total > 0,
      });
      if (signal?.aborted) return page;
      if (page.source === 'server') deviceListKeys.delete(listKey);
      else deviceListKeys.add(listKey);
      return page;
    },
    getFacets: (filters, signal) =>
      answer({
        askServer: () => server.getFacets(filters, signal),
        askDevice: () => device.getFacets(filters),
        hasContent: ({ languages }) => languages.length > 0,
      }),
  };
}
