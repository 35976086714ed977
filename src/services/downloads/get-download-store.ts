import type { DownloadStore } from './download-store';

export const canStoreDownloads: boolean = true;

let storePromise: Promise<DownloadStore> | null = null;

export async function getDownloadStore(): Promise<DownloadStore> {
  const { openSqliteStore } = await import('./open-sqlite-store');
  storePromise ??= openSqliteStore().catch((error: unknown) => {
    storePromise = null;
    throw error;
  });
  return storePromise;
}
