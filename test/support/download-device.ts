import type { DownloadApi } from '@/services/api/download-api';
import { DownloadManager } from '@/services/downloads/download-manager';
import { SqliteDownloadStore } from '@/services/downloads/sqlite-download-store';
import { openMemorySqlite } from './sqlite-database';

/** Creates a device's storage. Each `startApp` call is a cold start on that storage. */
export async function createDownloadDevice() {
  const database = await openMemorySqlite();
  const values = new Map<string, string>();
  const storage = {
    getItem: async (key: string) => values.get(key) ?? null,
    setItem: async (key: string, value: string) => void values.set(key, value),
  };
  return {
    database,
    async startApp(api: DownloadApi) {
      const store = await SqliteDownloadStore.open(database);
      return { store, manager: new DownloadManager({ api, storage, getStore: async () => store }) };
    },
  };
}
