import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { findTablesContaining } from '../../../test/support/database-scan';
import { createTestMember } from '../../../test/support/test-member';
import { startTestServer, type TestServer } from '../../../test/support/test-server';
import { createTestSong } from '../../../test/support/test-song';
import { deleteExpiredRows } from '../operations/expired-rows';

/** The export's list for each table that references a user. Null: sync bookkeeping only. */
const EXPORT_LISTS_BY_TABLE = {
  auth_sessions: 'signIns',
  edit_receipts: null,
  favorites: 'favorites',
  history_lists: 'history',
  import_batches: 'importBatches',
  projector_sessions: 'projectorSessions',
  revision_log: null,
  setlist_reports: 'setlistReports',
  setlist_tombstones: null,
  setlists: 'setlists',
  song_revisions: 'songRevisions',
  submissions: 'submissions',
  user_revisions: null,
};

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function createActiveMember() {
  const member = await createTestMember(server);
  const otherMember = await createTestMember(server);
  const songId = await createTestSong(server.database);
  const input = { name: 'Sunday', visibility: 'public', items: [{ songId }] };
  const { account, community, userData } = member.api;
  const setlist = await userData.createSetlist(input);
  const otherSetlist = await otherMember.api.userData.createSetlist(input);
  await userData.addFavorite(songId);
  await userData.putHistory([
    { id: randomUUID(), kind: 'search', refId: null, query: 'grace', at: new Date().toISOString() },
  ]);
  await community.createLink(setlist.id);
  await community.reportSetlist(otherSetlist.id, 'Spam');
  await account.requestCode({ email: member.user.email });
  return { ...member, otherMember, setlist, songId };
}

test("the export holds each kind of the member's records, and nobody else's", async () => {
  const { api, setlist, songId } = await createActiveMember();
  await createActiveMember();
  expect(await api.account.exportAccount()).toMatchObject({
    signIns: [{ createdAt: expect.any(String) }],
    setlists: [{ id: setlist.id }],
    favorites: [{ songId }],
    history: [{ query: 'grace' }],
    setlistLinks: [{ setlistId: setlist.id }],
    setlistReports: [{ reason: 'Spam' }],
  });
});

test('every table that references a user has a list in the export', async () => {
  const { api } = await createTestMember(server);
  const listNames = [null, ...Object.keys(await api.account.exportAccount())];
  const { rows } = await server.database.query(
    "SELECT conrelid::regclass::text AS name FROM pg_constraint WHERE confrelid = 'users'::regclass",
  );
  expect(rows.filter(({ name }) => !listNames.includes(EXPORT_LISTS_BY_TABLE[name]))).toEqual([]);
});

test.each(['email', 'id'])("after deletion no table holds the user's %s", async (fieldName) => {
  const { api, user } = await createActiveMember();
  expect(await findTablesContaining(server.database, user[fieldName])).toContain('users');
  await api.account.deleteAccount();
  expect(await findTablesContaining(server.database, user[fieldName])).toEqual([]);
});

test('no foreign key can block the deletion of a user', async () => {
  const { rows } = await server.database.query(
    `SELECT conname FROM pg_constraint
     WHERE confrelid = 'users'::regclass AND confdeltype NOT IN ('c', 'n')`,
  );
  expect(rows).toEqual([]);
});

test("deletion revokes both tokens of the member's other devices", async () => {
  const phone = await createTestMember(server);
  const { api, refreshToken } = await createTestMember(server, 'member', {
    email: phone.user.email,
  });
  await phone.api.account.deleteAccount();
  await expect(api.account.getUser()).rejects.toMatchObject({ status: 401 });
  await expect(api.account.refreshSession(refreshToken)).rejects.toMatchObject({ status: 401 });
});

test('the cleanup removes the record of a deletion after 180 days', async () => {
  const { api, refreshToken } = await createTestMember(server);
  await api.account.deleteAccount();
  await server.database.query(
    "UPDATE account_tombstones SET expires_at = expires_at - interval '180 days'",
  );
  await deleteExpiredRows(server.database);
  await expect(api.account.refreshSession(refreshToken)).rejects.toMatchObject({
    code: 'unauthorized',
  });
});

test("deletion leaves other members' copies of a setlist", async () => {
  const { api, otherMember, setlist } = await createActiveMember();
  const copy = await otherMember.api.community.copySetlist(setlist.id);
  await api.account.deleteAccount();
  expect((await otherMember.api.userData.getSetlist(copy.id)).items).toHaveLength(1);
});
