import { getFavorites } from '@stuti/core/sync/favorites';
import { expect, test } from 'vitest';
import {
  advanceTime,
  createAccount,
  getActions,
  restartDevice,
  SONG_IDS,
  syncInOrder,
} from './engine-fixtures';
import { SimulatedDevice } from './simulated-device';

const [first, second, third, fourth] = SONG_IDS;
const getSongIds = (records) => records.map(({ songId }) => songId);
const createFavorite = (songId, isFavorite = true) => ({ type: 'setFavorite', songId, isFavorite });

test('a move on one device and an addition on another both survive', async () => {
  const { setlist, openDevice, getStoredSetlist } = await createAccount();
  const [phone, tablet] = [await openDevice(), await openDevice()];
  getActions(phone).moveItem(setlist.id, setlist.items[2].id, 0);
  getActions(tablet).addItem(setlist.id, { songId: fourth });
  await syncInOrder(tablet, phone);
  expect(getSongIds((await getStoredSetlist()).items)).toEqual([third, first, second, fourth]);
});

test('edits to different fields of one item both survive', async () => {
  const { setlist, openDevice, getStoredSetlist } = await createAccount();
  const [phone, tablet] = [await openDevice(), await openDevice()];
  getActions(phone).updateItem(setlist.id, setlist.items[0].id, { note: 'Slow' });
  getActions(tablet).updateItem(setlist.id, setlist.items[0].id, { keyOverride: 'Bb' });
  await syncInOrder(phone, tablet);
  expect((await getStoredSetlist()).items[0]).toMatchObject({ note: 'Slow', keyOverride: 'Bb' });
});

test('an item can move between two items that were appended at the same position', async () => {
  const { setlist, openDevice, getStoredSetlist } = await createAccount();
  const [phone, tablet] = [await openDevice(), await openDevice()];
  getActions(phone).addItem(setlist.id, { songId: fourth });
  getActions(tablet).addItem(setlist.id, { songId: fourth });
  await syncInOrder(tablet, phone);
  getActions(phone).moveItem(setlist.id, setlist.items[0].id, 3);
  await syncInOrder(phone);
  expect(getSongIds((await getStoredSetlist()).items)).toEqual([
    second,
    third,
    fourth,
    first,
    fourth,
  ]);
});

test('a REST patch that repeats the items does not undo an earlier offline edit', async () => {
  const { api, setlist, openDevice, getStoredSetlist } = await createAccount();
  const phone = await openDevice();
  getActions(phone).updateItem(setlist.id, setlist.items[0].id, { note: 'Slow' });
  advanceTime(60_000);
  await api.updateSetlist(setlist.id, { ...setlist, name: 'Easter' });
  await syncInOrder(phone);
  expect(await getStoredSetlist()).toMatchObject({
    name: 'Easter',
    items: [{ note: 'Slow' }, {}, {}],
  });
});

test('removing the last item makes a public setlist private', async () => {
  const { api, setlist, openDevice, getStoredSetlist } = await createAccount();
  await api.updateSetlist(setlist.id, { visibility: 'public' });
  const phone = await openDevice();
  for (const { id } of setlist.items) getActions(phone).removeItem(setlist.id, id);
  await syncInOrder(phone);
  expect(await getStoredSetlist()).toMatchObject({ visibility: 'private', items: [] });
});

test('a 51st item is refused, and the edit behind it still applies', async () => {
  const { api, setlist, openDevice, getStoredSetlist } = await createAccount();
  const phone = await openDevice();
  await api.updateSetlist(setlist.id, { items: Array(50).fill({ songId: first }) });
  getActions(phone).addItem(setlist.id, { songId: fourth });
  getActions(phone).updateSetlist(setlist.id, { name: 'Vigil' });
  await syncInOrder(phone);
  expect(phone.state).toMatchObject({ pendingEdits: [], refusedEdits: [{ code: 'setlist_full' }] });
  expect(await getStoredSetlist()).toMatchObject({ name: 'Vigil' });
});

test('the text of an edit to a deleted setlist is kept across a restart', async () => {
  const { api, setlist, openDevice } = await createAccount();
  const phone = await openDevice();
  await api.deleteSetlist(setlist.id);
  getActions(phone).updateSetlist(setlist.id, { notes: 'Bring the capo' });
  await syncInOrder(phone);
  await restartDevice(phone);
  expect(phone.state.refusedEdits).toMatchObject([
    {
      code: 'setlist_deleted',
      setlistName: 'Sunday',
      change: { fields: { notes: 'Bring the capo' } },
    },
  ]);
});

test("a guest's favorites join the account, even one that the account removed later", async () => {
  const { api, openDevice } = await createAccount();
  const guest = new SimulatedDevice();
  await guest.engine.submitChanges([createFavorite(first), createFavorite(second)]);
  advanceTime(60_000);
  await api.addFavorite(first);
  await api.removeFavorite(second);
  advanceTime(60_000);
  await openDevice({ storedValues: guest.storage.values });
  expect(getSongIds((await api.listFavorites()).items)).toEqual([second, first]);
});

test("a guest's removals do not touch the account", async () => {
  const { api, openDevice } = await createAccount();
  await api.addFavorite(first);
  await api.putHistory([{ kind: 'song', refId: first }]);
  advanceTime(60_000);
  const guest = new SimulatedDevice();
  await guest.engine.submitChanges([
    createFavorite(first),
    createFavorite(first, false),
    { type: 'clearHistory', kind: 'song' },
  ]);
  await openDevice({ storedValues: guest.storage.values });
  expect([await api.listFavorites(), await api.listHistory()]).toMatchObject([
    { total: 1 },
    { total: 1 },
  ]);
});

test('the next guest sees none of the data that was merged', async () => {
  const { openDevice } = await createAccount();
  const guest = new SimulatedDevice();
  await guest.engine.submitChanges([createFavorite(first)]);
  await openDevice({ storedValues: guest.storage.values });
  await restartDevice(guest);
  expect(getFavorites(guest.state.data.favorites.values())).toEqual([]);
});
