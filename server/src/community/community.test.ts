import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTestEmail } from '../../../test/support/sign-in';
import { countBlockedStatements } from '../../../test/support/test-database';
import { createTestMember } from '../../../test/support/test-member';
import { startTestServer, type TestServer } from '../../../test/support/test-server';
import { createTestSong } from '../../../test/support/test-song';
import {
  listReportedSetlists,
  restoreReportedSetlist,
  unpublishReportedSetlist,
} from './report-review';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function createMembers(memberCount: number) {
  return Promise.all(Array.from({ length: memberCount }, () => createTestMember(server)));
}

async function publishSetlist() {
  const { api } = await createTestMember(server);
  const songId = await createTestSong(server.database);
  const { id } = await api.userData.createSetlist({
    name: 'Sunday',
    notes: 'Private',
    visibility: 'public',
    items: [{ songId }],
  });
  return { ownerApi: api, id, songId };
}

async function createHiddenSetlist() {
  const setlist = await publishSetlist();
  const reporters = await createMembers(5);
  await Promise.all(reporters.map(({ api }) => api.community.reportSetlist(setlist.id, 'Spam')));
  return { ...setlist, reporters };
}

async function findReportedSetlist(id: string) {
  return (await listReportedSetlists(server.database)).find((setlist) => setlist.id === id);
}

test('50 simultaneous copies raise copyCount by exactly 50', async () => {
  const { ownerApi, id } = await publishSetlist();
  const members = await createMembers(50);
  await Promise.all(members.map(({ api }) => api.community.copySetlist(id)));
  expect((await ownerApi.userData.getSetlist(id)).copyCount).toBe(50);
});

test("the owner's simultaneous edits overwrite no copy count", async () => {
  const { ownerApi, id } = await publishSetlist();
  const members = await createMembers(20);
  await Promise.all(
    members.flatMap(({ api }, index) => [
      api.community.copySetlist(id),
      ownerApi.userData.updateSetlist(id, { name: `Sunday ${index}` }),
    ]),
  );
  expect((await ownerApi.userData.getSetlist(id)).copyCount).toBe(20);
});

test('a hidden song leaves an item without song details', async () => {
  const { ownerApi, id, songId } = await publishSetlist();
  await server.database.query("UPDATE songs SET status = 'hidden' WHERE id = $1", [songId]);
  expect((await ownerApi.community.getSetlist(id)).items).toMatchObject([{ song: null }]);
});

test('a merged song shows as the song that was kept', async () => {
  const { ownerApi, id, songId } = await publishSetlist();
  const keptId = await createTestSong(server.database);
  await server.database.query(
    "UPDATE songs SET status = 'hidden', merged_into_id = $2 WHERE id = $1",
    [songId, keptId],
  );
  expect((await ownerApi.community.getSetlist(id)).items).toMatchObject([{ song: { id: keptId } }]);
});

test('deleting an account and reporting again counts once', async () => {
  const { ownerApi, id } = await publishSetlist();
  const email = createTestEmail();
  for (let index = 0; index < 5; index++) {
    const { api } = await createTestMember(server, 'member', { email });
    await api.community.reportSetlist(id);
    await api.account.deleteAccount();
  }
  expect((await ownerApi.userData.getSetlist(id)).reportCount).toBe(1);
});

test('a hidden setlist awaits review with its reasons, and without private notes', async () => {
  const { id } = await createHiddenSetlist();
  expect(await findReportedSetlist(id)).toMatchObject({
    notes: '',
    reportCount: 5,
    reasons: Array(5).fill('Spam'),
  });
});

test('the same members cannot hide a restored setlist again', async () => {
  const { ownerApi, id, reporters } = await createHiddenSetlist();
  await restoreReportedSetlist(server.database, id);
  await Promise.all(reporters.map(({ api }) => api.community.reportSetlist(id)));
  expect(await ownerApi.community.getSetlist(id)).toMatchObject({ id });
});

test('an unpublished setlist returns to review when its owner publishes it again', async () => {
  const { ownerApi, id } = await createHiddenSetlist();
  await unpublishReportedSetlist(server.database, id);
  expect(await findReportedSetlist(id)).toBeUndefined();
  await ownerApi.userData.updateSetlist(id, { visibility: 'public' });
  expect(await findReportedSetlist(id)).toBeDefined();
});

test('a link for a setlist that is being deleted answers 404', async () => {
  const { api } = await createTestMember(server);
  const { id } = await api.userData.createSetlist({ name: 'Sunday' });
  const client = await server.database.connect();
  await client.query('BEGIN');
  await client.query('DELETE FROM setlists WHERE id = $1', [id]);
  const result = api.community.createLink(id).catch((error) => error);
  await expect.poll(() => countBlockedStatements(server.database), { timeout: 10_000 }).toBe(1);
  await client.query('COMMIT');
  client.release();
  expect(await result).toMatchObject({ status: 404 });
});
