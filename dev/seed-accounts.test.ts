import { importSongs } from '@stuti/server/catalog/import-songs';
import { listCommunitySetlists } from '@stuti/server/community/community-queries';
import { listSubmissions } from '@stuti/server/submissions/submission-queries';
import { expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../test/support/test-database';
import { SAMPLE_SETLISTS } from './sample-accounts';
import { SAMPLE_SUBMISSIONS } from './sample-submissions';
import { SAMPLE_SONGS } from './samples/sample-songs';
import { seedAccounts } from './seed-accounts';
import { createMemoryApi } from './stand-ins/memory-api';
import { MemoryDatabase } from './stand-ins/memory-database';
import { addMemorySongs } from './stand-ins/memory-songs';
import { seedMemoryAccounts } from './stand-ins/seed-memory-accounts';

const EXPECTED_SETLISTS = SAMPLE_SETLISTS.map(({ input, owner, copiers }) => ({
  name: input.name,
  ownerName: owner.displayName,
  copyCount: copiers.length,
})).reverse();

async function seedDatabaseTwice() {
  const { database, drop } = await createTestDatabase();
  onTestFinished(drop);
  await importSongs(database, SAMPLE_SONGS, { permission: 'Test data' });
  await seedAccounts(database);
  await seedAccounts(database);
  return database;
}

test('seeding PostgreSQL twice adds the sample setlists once', async () => {
  const database = await seedDatabaseTwice();
  const { items } = await listCommunitySetlists(database, { sort: 'newest', lang: [], page: 1 });
  expect(items).toMatchObject(EXPECTED_SETLISTS);
});

test('seeding PostgreSQL twice fills the review queue once', async () => {
  const database = await seedDatabaseTwice();
  const paging = { page: 1, direction: 'ASC' } as const;
  const { items } = await listSubmissions(database, { status: 'pending' }, paging);
  expect(items).toMatchObject(SAMPLE_SUBMISSIONS.map(({ content }) => content));
});

test('the in-memory database gets the same sample setlists', async () => {
  const database = new MemoryDatabase(() => {});
  addMemorySongs(database, SAMPLE_SONGS);
  seedMemoryAccounts(database);
  const { items } = await createMemoryApi(database).community.listSetlists();
  expect(items).toMatchObject(EXPECTED_SETLISTS);
});
