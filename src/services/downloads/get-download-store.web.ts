import type { DownloadStore } from './download-store';

/** Browsers offer private files and locks only on HTTPS and localhost. */
export const canStoreDownloads = 'locks' in navigator && 'getDirectory' in navigator.storage;

let store: DownloadStore | null = null;

export async function getDownloadStore(): Promise<DownloadStore> {
  const { createSharedTabStore } = await import('./shared-tab-store');
  store ??= createSharedTabStore();
  return store;
}
