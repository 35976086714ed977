import type { Collection } from '../collections/collection';
import { selectCollections } from '../collections/collections';
import { installCollection } from '../collections/install-collections';
import type { Database } from '../database/pool';
import { runWithDatabase } from './run-with-database';
import {
  clearProgress,
  formatImportCounts,
  printMergeSummary,
  printProgress,
} from './catalog-terminal';

export function runInstall(
  names: string[],
  { permission }: { permission?: string },
): Promise<void> {
  const collections = selectCollections(names, permission);
  return runWithDatabase(async (database) => {
    for (const collection of collections) {
      await installAndReport(database, collection, permission).catch((error: Error) => {
        clearProgress();
        console.error(`${collection.name}: not installed. ${error.message}`);
        process.exitCode = 1;
      });
    }
  });
}

async function installAndReport(
  database: Database,
  collection: Collection,
  permission?: string,
): Promise<void> {
  const { name } = collection;
  const { exclusions, ...counts } = await installCollection(database, collection, {
    permission,
    onDownload: (count, total) => printProgress(`${name}: downloaded ${count} of ${total} files`),
    onProgress: (progress) => printProgress(`${name}: importing, ${formatImportCounts(progress)}`),
  });
  clearProgress();
  for (const { path, reason } of exclusions) console.error(`${name}: left out ${path}: ${reason}`);
  console.log(`${name}: ${formatImportCounts(counts)}, ${exclusions.length} left out.`);
  printMergeSummary(counts);
}
