import { afterAll, beforeAll, expect, test } from 'vitest';
import { prepareSetlistWorkload } from '../../../test/support/setlist-workload';
import { countStatements } from '../../../test/support/statement-counter';
import { startTestServer } from '../../../test/support/test-server';
import { createSongRecords } from '../../../test/support/user-data-fixtures';
import { importSongs } from '../catalog/import-songs';

let server;
let smallWorkload;
let largeWorkload;

beforeAll(async () => {
  server = await startTestServer();
  const songs = createSongRecords(50);
  const songIds = songs.map(({ id }) => id);
  await importSongs(server.database, songs, { permission: 'Test data' });
  smallWorkload = await prepareSetlistWorkload(server, songIds, { setlistCount: 1, itemCount: 1 });
  largeWorkload = await prepareSetlistWorkload(server, songIds, {
    setlistCount: 500,
    itemCount: 50,
  });
});
afterAll(() => server.close());

test.each([
  ['listing 500 setlists', 'list'],
  ['downloading 500 setlists', 'download'],
  ['creating 50 items', 'create'],
  ['saving 50 changed items', 'update'],
])('%s takes as many SQL statements as one', async (_description, operationName) => {
  const expectedCount = await countStatements(smallWorkload[operationName]);
  expect(expectedCount).toBeGreaterThan(0);
  expect(await countStatements(largeWorkload[operationName])).toBe(expectedCount);
});
