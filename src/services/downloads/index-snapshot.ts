import { CATALOG_SNAPSHOT_VERSION, type CatalogSnapshot } from '@stuti/core/catalog/catalog-index';
import type { DownloadDatabase } from './download-database';

export async function deleteSnapshot(database: DownloadDatabase): Promise<void> {
  await database.execAsync('DELETE FROM index_manifest; DELETE FROM index_segments;');
}

/** Stores the built index, so that a cold start reads it instead of indexing every song. */
export async function writeSnapshot(
  database: DownloadDatabase,
  { texts, ...manifest }: CatalogSnapshot,
): Promise<void> {
  await deleteSnapshot(database);
  await database.runAsync('INSERT INTO index_manifest VALUES (?, ?)', [
    CATALOG_SNAPSHOT_VERSION,
    JSON.stringify(manifest),
  ]);
  for (const [field, segments] of Object.entries(texts)) {
    for (const bytes of segments) {
      await database.runAsync('INSERT INTO index_segments VALUES (?, ?)', [field, bytes]);
    }
  }
}

/** Returns null when there is no snapshot, or another release of the app wrote it. */
export async function readSnapshot(database: DownloadDatabase): Promise<CatalogSnapshot | null> {
  const [manifest] = await database.getAllAsync<{ json: string }>(
    'SELECT json FROM index_manifest WHERE version = ?',
    [CATALOG_SNAPSHOT_VERSION],
  );
  if (!manifest) return null;
  const segments = await database.getAllAsync<{ field: string; bytes: Uint8Array }>(
    'SELECT field, bytes FROM index_segments ORDER BY rowid',
  );
  const texts: Record<string, Uint8Array[]> = {};
  // A driver may return a view into a larger buffer, and a segment needs a buffer of its own.
  for (const { field, bytes } of segments) (texts[field] ??= []).push(bytes.slice());
  return { ...JSON.parse(manifest.json), texts };
}
