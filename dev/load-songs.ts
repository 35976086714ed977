import { existsSync } from 'node:fs';
import { installDefaultCollections } from '@stuti/server/collections/install-collections';
import { importAndMergeSongs } from '@stuti/server/curation/duplicates/import-and-merge';
import type { Database } from '@stuti/server/database/pool';
import { OperatorError } from '@stuti/server/operations/operator-error';
import { importSongPaths } from '@stuti/server/song-files/import-song-paths';
import { formatCount, formatProblems } from '@stuti/server/song-files/report-messages';
import { SAMPLE_SONGS } from './samples/sample-songs';

const DEFAULT_SONGS_DIRECTORY = '../shared/songs';
// Without a permission, songs of unknown rights would be imported hidden.
const DEVELOPMENT_PERMISSION = 'Local development only';

function findSongsDirectory(): string | null {
  const { SONGS_DIR } = process.env;
  if (!SONGS_DIR) return existsSync(DEFAULT_SONGS_DIRECTORY) ? DEFAULT_SONGS_DIRECTORY : null;
  if (!existsSync(SONGS_DIR)) throw new OperatorError(`SONGS_DIR "${SONGS_DIR}" does not exist.`);
  return SONGS_DIR;
}

async function importSongsDirectory(database: Database, songsDirectory: string): Promise<void> {
  console.log(`Loading songs from ${songsDirectory} …`);
  const { songCount, added } = await importSongPaths(database, [songsDirectory], {
    permission: DEVELOPMENT_PERMISSION,
    onReport: (report) => formatProblems(report).forEach((problem) => console.warn(problem)),
  });
  console.log(`Loaded ${formatCount(songCount, 'song')} (${added} new).`);
}

/** Loads the samples, then SONGS_DIR or else the public-domain collections. */
export async function loadSongs(database: Database): Promise<void> {
  await importAndMergeSongs(database, SAMPLE_SONGS);
  const songsDirectory = findSongsDirectory();
  if (songsDirectory) return importSongsDirectory(database, songsDirectory);
  if (/^(false|0|no|off)$/i.test(process.env.INSTALL_COLLECTIONS ?? '')) return;
  console.log(
    'Public-domain collections install in the background. INSTALL_COLLECTIONS=false turns this off.',
  );
  void installDefaultCollections(database, { log: console.log });
}
