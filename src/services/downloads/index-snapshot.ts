import { CATALOG_SNAPSHOT_VERSION, type CatalogSnapshot } from '@stuti/core/catalog/catalog-index';
import type { DownloadDatabase } from './download-database';

interface SegmentLocation {
  field: string;
  start: number;
  end: number;
}

// All segments share one blob, because expo-sqlite in browsers corrupts the blobs of every row
// but the first of a result.
function packSegments(texts: CatalogSnapshot['texts']): {
  bytes: Uint8Array;
  locations: SegmentLocation[];
} {
  const byteCount = Object.values(texts)
    .flat()
    .reduce((sum, segment) => sum + segment.length, 0);
  const bytes = new Uint8Array(byteCount);
  const locations: SegmentLocation[] = [];
  for (const [field, segments] of Object.entries(texts)) {
    for (const segment of segments) {
      const start = locations.at(-1)?.end ?? 0;
      bytes.set(segment, start);
      locations.push({ field, start, end: start + segment.length });
    }
  }
  return { bytes, locations };
}

function unpackSegments(
  bytes: Uint8Array,
  locations: SegmentLocation[],
): Record<string, Uint8Array[]> {
  const texts: Record<string, Uint8Array[]> = {};
  for (const { field, start, end } of locations)
    (texts[field] ??= []).push(bytes.slice(start, end));
  return texts;
}

export async function deleteSnapshot(database: DownloadDatabase): Promise<void> {
  await database.execAsync('DELETE FROM index_snapshot');
}

/** Stores the built index, so that a cold start reads it instead of indexing every song. */
export async function writeSnapshot(
  database: DownloadDatabase,
  { entries, filters, texts }: CatalogSnapshot,
): Promise<void> {
  const { bytes, locations } = packSegments(texts);
  await deleteSnapshot(database);
  await database.runAsync('INSERT INTO index_snapshot VALUES (?, ?, ?)', [
    CATALOG_SNAPSHOT_VERSION,
    JSON.stringify({ entries, filters, locations }),
    bytes,
  ]);
}

/** Returns null when there is no snapshot, or another release of the app wrote it. */
export async function readSnapshot(database: DownloadDatabase): Promise<CatalogSnapshot | null> {
  const [row] = await database.getAllAsync<{ json: string; bytes: Uint8Array }>(
    'SELECT json, bytes FROM index_snapshot WHERE version = ?',
    [CATALOG_SNAPSHOT_VERSION],
  );
  if (!row) return null;
  const { locations, ...snapshot } = JSON.parse(row.json);
  return { ...snapshot, texts: unpackSegments(row.bytes, locations) };
}
