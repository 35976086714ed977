import { describe, expect, it, onTestFinished } from 'vitest';
import { startGitHubServer } from '../../../test/support/github-server';
import { SAMPLE_REPOSITORIES } from '../../../test/support/sample-collections';
import { createTestDatabase } from '../../../test/support/test-database';
import { selectCollections } from './collections';
import { downloadCollection } from './download-collection';
import { installDefaultCollections } from './install-collections';

async function startServer(repositories = SAMPLE_REPOSITORIES) {
  const server = await startGitHubServer(repositories);
  onTestFinished(server.close);
  return server;
}

async function downloadTestCollection(name) {
  const { settings, requests } = await startServer();
  return { ...(await downloadCollection(selectCollections([name])[0], { settings })), requests };
}

async function openDatabase() {
  const { database, drop } = await createTestDatabase();
  onTestFinished(drop);
  return database;
}

describe('reading a collection', () => {
  it('leaves out recent writers, their undated hymns, and hymns with other terms', async () => {
    expect((await downloadTestCollection('free-hymns')).songs).toMatchObject([{ title: 'Old' }]);
  });

  it('joins the syllables of a hymn, and takes key and time from its score', async () => {
    expect((await downloadTestCollection('free-hymns')).songs).toMatchObject([
      { body: '{verse 1}\nMorning light-hearted', originalKey: 'Eb', timeSignature: '3/4' },
    ]);
  });

  it('leaves out recent songs and the garbled verses of a chart', async () => {
    expect((await downloadTestCollection('worship-commons')).songs).toMatchObject([
      { title: 'Wake', body: '{verse 1}\n[G]Wake and sing' },
    ]);
  });

  it.each(['worship-commons', 'free-hymns'])(
    'downloads no file of %s that it does not need',
    async (name) => {
      expect(
        (await downloadTestCollection(name)).requests.filter(({ url }) => /webp|Unused/.test(url)),
      ).toEqual([]);
    },
  );
});

describe('installing in the background', () => {
  const log = () => {};

  it('publishes the six public-domain collections and no other', async () => {
    const database = await openDatabase();
    await installDefaultCollections(database, { settings: (await startServer()).settings, log });
    const { rows } = await database.query('SELECT DISTINCT source, rights, status FROM songs');
    expect(rows).toEqual(
      Array(6).fill(expect.objectContaining({ rights: 'public-domain', status: 'published' })),
    );
  });

  it('downloads nothing the second time', async () => {
    const database = await openDatabase();
    await installDefaultCollections(database, { settings: (await startServer()).settings, log });
    const { settings, requests } = await startServer();
    await installDefaultCollections(database, { settings, log });
    expect(requests).toEqual([]);
  });

  it('logs a failure instead of rejecting', async () => {
    const messages = [];
    const { settings } = await startServer([]);
    await installDefaultCollections(await openDatabase(), {
      settings,
      log: (message) => messages.push(message),
    });
    expect(messages.at(-1)).toMatch(/HTTP 404\nContinuing/);
  });
});
