import { importSongs } from '@stuti/server/catalog/import-songs';
import { afterEach, expect, test, vi } from 'vitest';
import { createHttpApi } from '@/services/http/http-api';
import { createFixedTokenProvider } from '../support/sign-in';
import { createTestMember } from '../support/test-member';
import { createTestSong } from '../support/test-song';
import { createSongRecords } from '../support/user-data-fixtures';
import { getActions, restartDevice, syncInOrder } from './engine-fixtures';
import { startRestorableServer } from './restorable-server';
import { SimulatedDevice } from './simulated-device';

const SONGS = createSongRecords(3);
const [FIRST_SONG_ID, SECOND_SONG_ID, THIRD_SONG_ID] = SONGS.map(({ id }) => id);

afterEach(() => vi.useRealTimers());

/** The backup holds the first song as a favorite, and the setlist "Sunday" with two songs. */
async function createBackedUpAccount() {
  const { getServer, takeBackup } = await startRestorableServer();
  await importSongs(getServer().database, SONGS, { permission: 'Test data' });
  const { user, accessToken } = await createTestMember(getServer());
  const getApi = () =>
    createHttpApi(getServer().url, createFixedTokenProvider(accessToken)).userData;
  const items = [{ songId: FIRST_SONG_ID }, { songId: SECOND_SONG_ID }];
  const setlist = await getApi().createSetlist({ name: 'Sunday', items });
  await getApi().addFavorite(FIRST_SONG_ID);

  /** A device that has downloaded the account as it is now. `sync` is a spy on its connection. */
  async function openDevice(options = {}) {
    const sync = vi.fn((request) => getApi().sync(request));
    const device = new SimulatedDevice({ account: { userId: user.id, api: { sync } }, ...options });
    await device.engine.syncNow();
    return Object.assign(device, { sync });
  }

  return { getServer, getApi, setlist, openDevice, restoreBackup: await takeBackup() };
}

test('a device uploads the setlists, favorites and history that the backup lacks', async () => {
  const { getApi, setlist, openDevice, restoreBackup } = await createBackedUpAccount();
  const items = [{ songId: THIRD_SONG_ID, keyOverride: 'Bb', note: 'Slow', order: ['verse 1'] }];
  await getApi().createSetlist({ name: 'Easter', visibility: 'public', items });
  await getApi().updateSetlist(setlist.id, {
    notes: 'Sunrise',
    items: [{ ...setlist.items[1], note: 'Capo 2' }, ...items],
  });
  await getApi().addFavorite(SECOND_SONG_ID);
  await getApi().putHistory([{ kind: 'search', query: 'grace' }]);
  const readAccount = async () => ({
    setlists: await getApi().listSetlists(),
    favorites: await getApi().listFavorites(),
    history: (await getApi().listHistory()).items.map(({ query, at }) => ({ query, at })),
  });
  const expectedAccount = await readAccount();
  const phone = await openDevice();
  await restoreBackup();
  await syncInOrder(phone);
  expect(await readAccount()).toEqual(expectedAccount);
});

test('a setlist and a favorite that were deleted after the backup are deleted again', async () => {
  const { getApi, setlist, openDevice, restoreBackup } = await createBackedUpAccount();
  await getApi().deleteSetlist(setlist.id);
  await getApi().removeFavorite(FIRST_SONG_ID);
  const phone = await openDevice();
  await restoreBackup();
  await syncInOrder(phone);
  expect(await getApi().listSetlists()).toMatchObject({ total: 0 });
  expect(await getApi().listFavorites()).toMatchObject({ total: 0 });
});

test('a lost edit merges with one that another device made after the restore', async () => {
  const { getApi, setlist, openDevice, restoreBackup } = await createBackedUpAccount();
  await getApi().updateSetlist(setlist.id, { name: 'Easter', notes: 'Before the restore' });
  const phone = await openDevice();
  await restoreBackup();
  await getApi().updateSetlist(setlist.id, { notes: 'After the restore' });
  await syncInOrder(phone);
  expect(phone.state.data.setlists.get(setlist.id)).toMatchObject({
    name: 'Easter',
    notes: 'After the restore',
  });
});

test('an unsent edit of a lost setlist is applied', async () => {
  const { getApi, openDevice, restoreBackup } = await createBackedUpAccount();
  const { id } = await getApi().createSetlist({ name: 'Easter' });
  const phone = await openDevice();
  getActions(phone).updateSetlist(id, { notes: 'Sunrise' });
  await restoreBackup();
  await syncInOrder(phone);
  expect(await getApi().getSetlist(id)).toMatchObject({ name: 'Easter', notes: 'Sunrise' });
});

test.each(['older', 'newer'])(
  'two devices converge on the newer copy when the %s syncs first',
  async (firstCopy) => {
    const { getApi, openDevice, restoreBackup } = await createBackedUpAccount();
    const { id } = await getApi().createSetlist({
      name: 'Draft',
      visibility: 'public',
      items: [{ songId: FIRST_SONG_ID }],
    });
    const tablet = await openDevice();
    const phone = await openDevice();
    // Removing the only item makes the setlist private.
    getActions(phone).removeItem(id, phone.state.data.setlists.get(id).items[0].id);
    getActions(phone).addItem(id, { songId: SECOND_SONG_ID });
    getActions(phone).updateSetlist(id, { name: 'Easter' });
    await syncInOrder(phone);
    await restoreBackup();
    await syncInOrder(firstCopy === 'older' ? tablet : phone, phone, tablet, phone);
    expect(tablet.state.data).toEqual(phone.state.data);
    expect(tablet.state.refusedEdits).toEqual([]);
    expect(await getApi().getSetlist(id)).toMatchObject({
      name: 'Easter',
      visibility: 'private',
      items: [{ songId: SECOND_SONG_ID }],
    });
  },
);

test('an upload that is interrupted by a kill finishes after the restart', async () => {
  const { getApi, openDevice, restoreBackup } = await createBackedUpAccount();
  const items = Array.from({ length: 50 }, () => ({ songId: FIRST_SONG_ID }));
  for (const name of ['Friday', 'Saturday']) await getApi().createSetlist({ name, items });
  const expectedSetlists = await getApi().listSetlists();
  const phone = await openDevice();
  await restoreBackup();
  await phone.sync.withImplementation(
    async (request) => {
      const response = await getApi().sync(request);
      if (request.edits.length > 0) throw new Error('Network request failed.');
      return response;
    },
    () => syncInOrder(phone),
  );
  await restartDevice(phone);
  await syncInOrder(phone);
  expect(await getApi().listSetlists()).toEqual(expectedSetlists);
});

test("a cursor ahead of the restored server's clock skips no change", async () => {
  const { getApi, openDevice, restoreBackup } = await createBackedUpAccount();
  vi.setSystemTime(Date.now() + 10 * 60_000);
  await getApi().addFavorite(SECOND_SONG_ID);
  const phone = await openDevice();
  vi.useRealTimers();
  await restoreBackup();
  await getApi().addFavorite(THIRD_SONG_ID);
  await syncInOrder(phone);
  await restartDevice(phone);
  expect(phone.state.data.favorites.size).toBe(3);
});

test('a favorite whose song the backup lacks is shown as refused', async () => {
  const { getServer, getApi, openDevice, restoreBackup } = await createBackedUpAccount();
  const songId = await createTestSong(getServer().database);
  await getApi().addFavorite(songId);
  const phone = await openDevice();
  await restoreBackup();
  await syncInOrder(phone);
  expect(phone.state.refusedEdits).toMatchObject([{ code: 'song_not_found', change: { songId } }]);
  expect(phone.state.data.favorites.get(songId).isFavorite).toBe(false);
});

test('without a restore, a device that outlasts the revision log uploads nothing', async () => {
  const { getServer, getApi, setlist, openDevice } = await createBackedUpAccount();
  const phone = await openDevice();
  await getApi().deleteSetlist(setlist.id);
  await getServer().database.query('DELETE FROM revision_log');
  await getApi().addFavorite(SECOND_SONG_ID);
  phone.sync.mockClear();
  await syncInOrder(phone);
  expect(phone.sync.mock.calls).toMatchObject([[{ edits: [] }]]);
});
