import { readFileSync } from 'node:fs';
import path from 'node:path';
import { EXPORT_FORMATS } from '@stuti/types';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { startCatalogCommand } from '../../../test/support/catalog-command';
import { startGitHubServer } from '../../../test/support/github-server';
import { SAMPLE_REPOSITORIES } from '../../../test/support/sample-collections';
import { SAMPLE_BODY, SAMPLE_FILES } from '../../../test/support/song-file-samples';
import { createTemporaryDirectory } from '../../../test/support/temporary-directory';
import { createTestDatabase } from '../../../test/support/test-database';
import { createTestHymn } from '../../../test/support/test-hymn';
import { importSongs } from '../catalog/import-songs';
import { SONG_COLUMNS } from '../catalog/song-queries';
import { importAndMergeSongs } from '../curation/duplicates/import-and-merge';
import { importSongPaths } from '../song-files/import-song-paths';

const SONG_ID = '7b1c5c1e-3a52-4f0e-9d55-0c1a4d6b2f10';
const SONG = {
  id: SONG_ID,
  title: 'Dawn',
  language: 'en',
  body: SAMPLE_BODY,
  rights: 'public-domain',
  topics: ['Christmas'],
};
const AMBIGUOUS_FILE = '{title: स्तुति}\nस्तुति आराधना महिमा';

let testDatabase;
let github;

beforeAll(async () => {
  testDatabase = await createTestDatabase();
  github = await startGitHubServer(SAMPLE_REPOSITORIES);
});
beforeEach(() => clearSongs());
afterAll(() => Promise.all([testDatabase.drop(), github.close()]));

function runCatalog(...commandArguments) {
  return startCatalogCommand(commandArguments, {
    DATABASE_URL: testDatabase.databaseUrl,
    ...github.environment,
  }).result;
}

async function clearSongs() {
  await testDatabase.database.query('TRUNCATE songs CASCADE');
}

async function listSongs() {
  const { rows } = await testDatabase.database.query(
    `SELECT ${SONG_COLUMNS} FROM songs ORDER BY id`,
  );
  return rows.map((song) => ({ ...song, updatedAt: null }));
}

describe('catalog import', () => {
  it('says that songs of unknown rights are hidden, and how to publish them', async () => {
    const result = await runCatalog(
      'import',
      createTemporaryDirectory({ 'a.cho': SAMPLE_FILES.chordpro }),
    );
    expect(result).toMatchObject({
      exitCode: 0,
      stdout: expect.stringMatching(/1 song hidden[^]*--permission/),
    });
    expect(await listSongs()).toMatchObject([{ status: 'hidden' }]);
  });

  it('publishes the same songs when it is repeated with a permission', async () => {
    const directory = createTemporaryDirectory({ 'a.cho': SAMPLE_FILES.chordpro });
    await importSongPaths(testDatabase.database, [directory]);
    await runCatalog('import', directory, '--permission', 'Letter from Hill Music');
    expect(await listSongs()).toMatchObject([{ status: 'published', rights: 'permission' }]);
  });

  it('names a changed duplicate that it cannot apply, with the cause', async () => {
    const { title, lyricVersion, chordVersion } = createTestHymn();
    await importAndMergeSongs(testDatabase.database, [lyricVersion, chordVersion]);
    const directory = createTemporaryDirectory({
      'songs.jsonl': JSON.stringify({ ...chordVersion, language: 'hi' }),
    });
    const { stderr } = await runCatalog('import', directory);
    expect(stderr).toMatch(new RegExp(`skipped: "${title}".*another language`));
  });

  it('names a bad row, imports the rest, and exits with 1', async () => {
    const result = await runCatalog(
      'import',
      createTemporaryDirectory({ 'songs.jsonl': `\n{bad\n${JSON.stringify(SONG)}` }),
    );
    expect(result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('songs.jsonl:2: error:'),
    });
    expect(await listSongs()).toHaveLength(1);
  });
});

describe('catalog convert', () => {
  it('reports a title-only file as skipped, goes on, and needs no database', async () => {
    const directory = createTemporaryDirectory({
      'a.txt': 'Only a title',
      'b.txt': 'Sing now\nSing again\nSing on',
    });
    const result = await startCatalogCommand(['convert', directory], { DATABASE_URL: 'invalid' })
      .result;
    expect(result).toMatchObject({
      exitCode: 0,
      stderr: expect.stringContaining('a.txt:1: skipped'),
    });
    expect(JSON.parse(result.stdout).body).toBe('{verse 1}\nSing now\nSing again\nSing on');
  });

  it('asks for --language when the text leaves it open', async () => {
    expect(
      await runCatalog('convert', createTemporaryDirectory({ 'a.cho': AMBIGUOUS_FILE })),
    ).toEqual({
      exitCode: 1,
      stdout: '',
      stderr: expect.stringContaining('Hindi (hi), Marathi (mr) or Nepali (ne). Pass --language.'),
    });
  });

  it('takes the language from --language', async () => {
    const { stdout } = await runCatalog(
      'convert',
      createTemporaryDirectory({ 'a.cho': AMBIGUOUS_FILE }),
      '--language',
      'mr',
    );
    expect(JSON.parse(stdout).language).toBe('mr');
  });
});

describe('catalog export', () => {
  beforeEach(async () => {
    await importSongs(testDatabase.database, [
      SONG,
      { title: 'Dawn', language: 'ta', body: '{chorus}\nகாலை' },
    ]);
  });

  it.each(EXPORT_FORMATS)('writes %s that imports as the same catalog', async (format) => {
    const expectedSongs = await listSongs();
    const outputPath = path.join(createTemporaryDirectory(), 'export');
    await runCatalog('export', '--format', format, '--output', outputPath);
    await clearSongs();
    await importSongPaths(testDatabase.database, [outputPath]);
    expect(await listSongs()).toEqual(expectedSongs);
  });

  it('writes a song that an editor hid so that it imports hidden', async () => {
    await testDatabase.database.query(`UPDATE songs SET status = 'hidden'`);
    expect(JSON.parse((await runCatalog('export', SONG_ID)).stdout)).toMatchObject({
      id: SONG_ID,
      rights: 'unknown',
    });
  });

  it('does not overwrite a file', async () => {
    const outputPath = path.join(
      createTemporaryDirectory({ 'songs.jsonl': 'earlier' }),
      'songs.jsonl',
    );
    expect((await runCatalog('export', '--output', outputPath)).exitCode).toBe(1);
    expect(readFileSync(outputPath, 'utf8')).toBe('earlier');
  });

  it('names an id that no song has', async () => {
    expect(await runCatalog('export', 'nope')).toMatchObject({
      exitCode: 1,
      stderr: 'No song has the id "nope".\n',
    });
  });
});

describe('catalog collections and install', () => {
  it('lists nine collections with credit and rights', async () => {
    expect(
      (await runCatalog('collections')).stdout.match(/Credit: .+\n +Rights: .+/g),
    ).toHaveLength(9);
  });

  it('refuses a collection of unknown rights without a permission', async () => {
    expect(await runCatalog('install', 'songs-of-zion')).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('--permission'),
    });
    expect(await listSongs()).toEqual([]);
  });

  it('publishes a collection of unknown rights with a permission', async () => {
    await runCatalog('install', 'songs-of-zion', '--permission', 'Letter from the publisher');
    expect(await listSongs()).toMatchObject([
      {
        status: 'published',
        language: 'hi',
        books: [{ name: 'Songs of Zion (Hindi)', number: '1' }],
      },
    ]);
  });

  it('goes on after a collection that cannot be downloaded, and exits with 1', async () => {
    const result = await runCatalog(
      'install',
      'nepali-songs',
      'christmas-songs',
      '--permission',
      'Letter',
    );
    expect(result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('nepali-songs: not installed'),
      stdout: expect.stringContaining('christmas-songs: 1 added'),
    });
  });
});
