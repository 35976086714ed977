import { randomUUID } from 'node:crypto';
import { MAX_EDITS_PER_REQUEST, SETLISTS_PER_RESPONSE } from '@stuti/core/sync/sync-limits';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import type { SignedInClient } from '../support/sign-in';
import { createEdit, createSongRecords } from '../support/user-data-fixtures';
import { describeContract } from './backends';

const YEAR_MS = 365 * 24 * 3_600_000;

describeContract('sync', (getBackend) => {
  const [song] = createSongRecords(1);
  let member: SignedInClient;
  let setlistId: string;
  const sendEdits = (edits, cursor = 0) =>
    member.api.userData.sync({ userId: member.user.id, cursor, edits });
  const createRename = (name, updatedAt?) =>
    createEdit({ type: 'updateSetlist', setlistId, fields: { name } }, updatedAt);
  const getName = async () => (await member.api.userData.getSetlist(setlistId)).name;

  beforeAll(async () => {
    await getBackend().addSongs([song]);
  });
  beforeEach(async () => {
    member = await getBackend().signIn();
    setlistId = (await member.api.userData.createSetlist({ name: 'Sunday' })).id;
  });

  test('a response holds only what changed after the cursor', async () => {
    const { cursor } = await sendEdits([]);
    await member.api.userData.addFavorite(song.id);
    expect(await sendEdits([], cursor)).toMatchObject({
      setlists: [],
      histories: [],
      favorites: [{ songId: song.id, isFavorite: true }],
    });
  });

  test('a deletion arrives as a tombstone', async () => {
    const { cursor } = await sendEdits([]);
    await member.api.userData.deleteSetlist(setlistId);
    expect(await sendEdits([], cursor)).toMatchObject({ deletedSetlistIds: [setlistId] });
  });

  test('the later edit wins, though it arrives first', async () => {
    await sendEdits([createRename('Later', Date.now() - 1000)]);
    await sendEdits([createRename('Earlier', Date.now() - 60_000)]);
    expect(await getName()).toBe('Later');
  });

  test('an edit dated in the future does not block later edits', async () => {
    await sendEdits([createRename('Future', Date.now() + YEAR_MS)]);
    await sendEdits([createRename('Present')]);
    expect(await getName()).toBe('Present');
  });

  test('a repeated edit is not applied again', async () => {
    const edit = createRename('First', Date.now() + YEAR_MS);
    const { receipts } = await sendEdits([edit]);
    await sendEdits([createRename('Second')]);
    expect(await sendEdits([edit])).toMatchObject({ receipts, setlists: [{ name: 'Second' }] });
  });

  test.each([
    ['an unknown type', () => ({ type: 'archiveSetlist', setlistId })],
    ['no change', () => undefined],
    ['text for a change', () => 'rename'],
    ['a name that is too long', () => createRename('a'.repeat(81)).change],
    [
      'a malformed sort key',
      () => ({
        type: 'addItem',
        setlistId,
        itemId: randomUUID(),
        songId: song.id,
        fields: { sortKey: 'a10' },
      }),
    ],
  ])(
    'an edit with %s is refused, and the next one is applied',
    async (_description, createChange) => {
      const { receipts } = await sendEdits([createEdit(createChange()), createRename('Easter')]);
      expect(receipts.map(({ refusalCode }) => refusalCode)).toEqual(['invalid_input', null]);
      expect(await getName()).toBe('Easter');
    },
  );

  test('an edit cannot set the fields that the server owns', async () => {
    const fields = { copyCount: 99, ownerId: randomUUID() };
    const { setlists } = await sendEdits([
      createEdit({ type: 'updateSetlist', setlistId, fields }),
    ]);
    expect(setlists).toMatchObject([{ copyCount: 0, ownerId: member.user.id }]);
  });

  test("a member can neither edit nor delete another member's setlist", async () => {
    const { api, user } = await getBackend().signIn();
    const edits = [createRename('Mine'), createEdit({ type: 'deleteSetlist', setlistId })];
    expect(await api.userData.sync({ userId: user.id, cursor: 0, edits })).toMatchObject({
      setlists: [],
    });
    expect(await getName()).toBe('Sunday');
  });

  test("one account's queue is refused under another account's token", async () => {
    const { api } = await getBackend().signIn();
    await expect(
      api.userData.sync({ userId: member.user.id, cursor: 0, edits: [] }),
    ).rejects.toMatchObject({ status: 409, code: 'account_mismatch' });
  });

  test('a cursor ahead of the server is refused, with its edits', async () => {
    await expect(sendEdits([createRename('Easter')], Date.now() + YEAR_MS)).rejects.toMatchObject({
      status: 409,
      code: 'cursor_lost',
    });
    expect(await getName()).toBe('Sunday');
  });

  test('a cursor that the revisions have skipped is refused', async () => {
    const { cursor } = await sendEdits([]);
    await expect.poll(() => Date.now()).toBeGreaterThan(cursor + 1);
    await sendEdits([createRename('Easter')]);
    await expect(sendEdits([], cursor + 1)).rejects.toMatchObject({ code: 'cursor_lost' });
  });

  test('a download after a lost cursor ends past that cursor', async () => {
    const lostCursor = Date.now() + YEAR_MS;
    await expect(sendEdits([], lostCursor)).rejects.toMatchObject({ code: 'cursor_lost' });
    expect((await sendEdits([])).cursor).toBeGreaterThan(lostCursor);
  });

  test('the largest cursor leaves the account able to sync', async () => {
    await expect(sendEdits([], Number.MAX_SAFE_INTEGER)).rejects.toMatchObject({ status: 409 });
    const { cursor } = await sendEdits([]);
    expect(await sendEdits([createRename('Easter')], cursor)).toMatchObject({
      setlists: [{ name: 'Easter' }],
    });
  });

  test('a request past the edit limit is refused', async () => {
    const edits = Array.from({ length: MAX_EDITS_PER_REQUEST + 1 }, () => createRename('Easter'));
    await expect(sendEdits(edits)).rejects.toMatchObject({ status: 400 });
  });

  test('following the cursor downloads a large account whole', async () => {
    const expectedIds = [setlistId];
    while (expectedIds.length < SETLISTS_PER_RESPONSE + MAX_EDITS_PER_REQUEST) {
      const ids = Array.from({ length: MAX_EDITS_PER_REQUEST }, () => randomUUID());
      await sendEdits(
        ids.map((id) =>
          createEdit({ type: 'createSetlist', setlistId: id, fields: { name: 'Weekday' } }),
        ),
      );
      expectedIds.push(...ids);
    }
    const responses = [await sendEdits([])];
    while (responses.at(-1).hasMore) responses.push(await sendEdits([], responses.at(-1).cursor));
    expect(responses.flatMap(({ setlists }) => setlists.map(({ id }) => id)).sort()).toEqual(
      expectedIds.sort(),
    );
  });
});
