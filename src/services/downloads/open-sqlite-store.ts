import { openDatabaseAsync } from 'expo-sqlite';
import type { DownloadStore } from './download-store';
import { SqliteDownloadStore } from './sqlite-download-store';

export async function openSqliteStore(): Promise<DownloadStore> {
  return SqliteDownloadStore.open(await openDatabaseAsync('downloads.db'));
}
