import type { ImportCounts, ImportOptions } from '../catalog/import-songs';
import { importAndMergeSongs, type MergeSummary } from '../curation/duplicates/import-and-merge';
import type { Database } from '../database/pool';
import { formatCount } from '../song-files/report-messages';
import type { Collection } from './collection';
import { selectCollections } from './collections';
import { downloadCollection, type DownloadedCollection } from './download-collection';
import type { DownloadOptions } from './github-repository';

type InstallResult = ImportCounts & MergeSummary & Pick<DownloadedCollection, 'exclusions'>;

/** Nothing is imported unless every file was downloaded. Repeating an install adds no songs. */
export async function installCollection(
  database: Database,
  collection: Collection,
  options: DownloadOptions & ImportOptions = {},
): Promise<InstallResult> {
  const { songs, exclusions } = await downloadCollection(collection, options);
  const counts = await importAndMergeSongs(database, songs, options);
  await database.query(
    `INSERT INTO installed_collections (name, commit) VALUES ($1, $2)
     ON CONFLICT (name) DO UPDATE SET commit = excluded.commit`,
    [collection.name, collection.commit],
  );
  return { ...counts, exclusions };
}

/**
 * Installs the public-domain collections that are not yet installed at their pinned commit.
 * Meant for the background: it stops at the first failure, logs it, and never rejects.
 */
export async function installDefaultCollections(
  database: Database,
  { log, ...options }: DownloadOptions & { log(message: string): void },
): Promise<void> {
  try {
    const { rows } = await database.query<{ commit: string }>(
      'SELECT commit FROM installed_collections',
    );
    const installedCommits = rows.map(({ commit }) => commit);
    const collections = selectCollections([]).filter(
      ({ commit }) => !installedCommits.includes(commit),
    );
    if (collections.length === 0) return;
    log(
      `Installing ${formatCount(collections.length, 'public-domain collection')} in the background.`,
    );
    for (const collection of collections) {
      const { added } = await installCollection(database, collection, options);
      log(`Installed ${collection.name}: ${formatCount(added, 'song')} added.`);
    }
  } catch (error) {
    if (options.signal?.aborted) return;
    log(
      `${(error as Error).message}\nContinuing with the songs already loaded. To try again: npm run catalog -- install`,
    );
  }
}
