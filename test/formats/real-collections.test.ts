import { readFileSync } from 'node:fs';
import path from 'node:path';
import { getLyricLines } from '@stuti/core/chart/lyrics';
import { COLLECTIONS } from '@stuti/server/collections/collections';
import { downloadCollection } from '@stuti/server/collections/download-collection';
import { isRecentCredit } from '@stuti/server/collections/public-domain';
import { beforeAll, describe, expect, it } from 'vitest';
import { startGitHubServer } from '../support/github-server';
import { readSharedCollection } from '../support/shared-collections';
import { hasSharedData, readSharedSongs, SHARED_DIRECTORY } from '../support/shared-data';

const GITHUB_HOURLY_LIMIT = 60;
const DOWNLOAD_TIMEOUT_MS = 300_000;

const listLines = (songs) =>
  songs.flatMap(({ body }) =>
    getLyricLines(body).map((line) => line.normalize('NFC').replace(/[^\p{L}\p{M}]/gu, '')),
  );

describe.skipIf(!hasSharedData)('the real collections, served on loopback', () => {
  const resultsByRepository = new Map();
  let apiRequestCount = 0;
  let referenceSongs;
  let doubtfulRows;

  beforeAll(async () => {
    referenceSongs = readSharedSongs();
    doubtfulRows = readFileSync(path.join(SHARED_DIRECTORY, 'collections/left-out.tsv'), 'utf8')
      .trim()
      .split('\n')
      .map((line) => line.split('\t'));
    for (const collection of COLLECTIONS) {
      const { settings, requests, close } = await startGitHubServer([
        { ...collection, files: readSharedCollection(collection.repository) },
      ]);
      resultsByRepository.set(
        collection.repository,
        await downloadCollection(collection, { settings }).finally(close),
      );
      apiRequestCount += requests.filter(({ url }) => url.startsWith('/api')).length;
    }
  }, DOWNLOAD_TIMEOUT_MS);

  // The reference is not proofread: it keeps some labels as lyrics and has Bamini errors.
  it.each(COLLECTIONS)(
    '$name gives at least 97% of the lines of its reference',
    ({ repository }) => {
      const lines = new Set(listLines(resultsByRepository.get(repository).songs));
      const expectedLines = listLines(referenceSongs.filter(({ source }) => source === repository));
      const matchCount = expectedLines.filter((line) => lines.has(line)).length;
      expect(matchCount / expectedLines.length).toBeGreaterThanOrEqual(0.97);
    },
  );

  it.each(COLLECTIONS)('$name gives no fewer songs than its reference', ({ repository }) => {
    const expectedCount = referenceSongs.filter(({ source }) => source === repository).length;
    expect(resultsByRepository.get(repository).songs.length).toBeGreaterThanOrEqual(expectedCount);
  });

  it('leaves out the doubtful songs of WorshipCommons', () => {
    const repository = 'ChurchApps/WorshipCommonsContent';
    const expectedPaths = doubtfulRows.filter((row) => row[0] === repository).map((row) => row[1]);
    expect(
      resultsByRepository.get(repository).exclusions.map((exclusion) => exclusion.path),
    ).toEqual(expect.arrayContaining(expectedPaths));
  });

  it('judges every dated credit of the doubtful free hymns to be recent', () => {
    const credits = doubtfulRows
      .filter((row) => row[0] === 'freehymns/hymns' && /\d/.test(row[2]))
      .map((row) => row[2]);
    expect(credits.filter((credit) => !isRecentCredit(credit))).toEqual([]);
  });

  it('can install everything twice within GitHub’s hourly API limit', () => {
    expect(2 * apiRequestCount).toBeLessThan(GITHUB_HOURLY_LIMIT);
  });
});
