import { randomUUID } from 'node:crypto';
import { setImmediate as flushMicrotasks } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createAccount, getActions, restartDevice, SONG_IDS, syncInOrder } from './engine-fixtures';
import { SimulatedDevice } from './simulated-device';

const ANDROID_VALUE_LIMIT_BYTES = 2_000_000;

test("two tabs keep each other's unsent edits", async () => {
  const { setlist, openDevice } = await createAccount();
  const firstTab = await openDevice();
  const secondTab = await openDevice({ storedValues: firstTab.storage.values });
  getActions(firstTab).updateSetlist(setlist.id, { name: 'Easter' });
  getActions(secondTab).updateSetlist(setlist.id, { notes: 'Sunrise' });
  await restartDevice(firstTab);
  expect(firstTab.state.data.setlists.get(setlist.id)).toMatchObject({
    name: 'Easter',
    notes: 'Sunrise',
  });
});

test('a failed write is reported, and the edit still reaches the server', async () => {
  const { setlist, openDevice, getStoredSetlist } = await createAccount();
  const phone = await openDevice();
  phone.storage.isFull = true;
  getActions(phone).updateSetlist(setlist.id, { name: 'Easter' });
  await syncInOrder(phone);
  expect(phone.state.hasStorageError).toBe(true);
  expect(await getStoredSetlist()).toMatchObject({ name: 'Easter' });
});

test('storage catches up on a missed download once it has space again', async () => {
  const { api, setlist, openDevice } = await createAccount();
  const phone = await openDevice();
  phone.storage.isFull = true;
  await api.updateSetlist(setlist.id, { name: 'Easter' });
  await syncInOrder(phone);
  phone.storage.isFull = false;
  await syncInOrder(phone);
  expect(phone.state.hasStorageError).toBe(false);
  await restartDevice(phone);
  expect(phone.state.data.setlists.get(setlist.id)).toMatchObject({ name: 'Easter' });
});

test('a corrupt cached record is downloaded again', async () => {
  const { setlist, openDevice } = await createAccount();
  const phone = await openDevice();
  const key = [...phone.storage.values.keys()].find((candidate) => candidate.endsWith(setlist.id));
  phone.storage.values.set(key, '{"setlists":[{"na');
  await restartDevice(phone);
  await syncInOrder(phone);
  await restartDevice(phone);
  expect(phone.state.data.setlists.get(setlist.id)).toEqual(setlist);
});

test('a response that arrives after sign-out is not stored', async () => {
  const { api, openDevice } = await createAccount();
  const phone = await openDevice();
  await api.addFavorite(SONG_IDS[0]);
  phone.sync.mockImplementationOnce(async (request) => {
    await phone.engine.close();
    phone.storage.values.clear();
    return api.sync(request);
  });
  await syncInOrder(phone);
  expect(phone.storage.values.size).toBe(0);
});

test('typing in one field queues one edit', async () => {
  const { setlist, openDevice } = await createAccount();
  const phone = await openDevice();
  for (const notes of ['C', 'Ca', 'Cap', 'Capo']) {
    getActions(phone).updateSetlist(setlist.id, { notes });
    await flushMicrotasks();
  }
  await restartDevice(phone);
  expect(phone.state.pendingEdits).toMatchObject([{ change: { fields: { notes: 'Capo' } } }]);
});

test("a guest's storage stops growing at 100 history entries", async () => {
  const guest = new SimulatedDevice();
  for (let count = 0; count < 150; count += 1) {
    await guest.engine.submitChanges([
      { type: 'recordHistory', kind: 'song', value: randomUUID() },
    ]);
  }
  expect(guest.storage.values.size).toBe(100);
});

test("30,000 favorites are stored in values under Android's size limit", async () => {
  const { api, openDevice } = await createAccount();
  const phone = await openDevice();
  const favorites = Array.from({ length: 30_000 }, () => ({
    songId: randomUUID(),
    isFavorite: true,
    updatedAt: Date.now(),
  }));
  await api.addFavorite(SONG_IDS[0]);
  phone.sync.mockImplementationOnce(async (request) => ({
    ...(await api.sync(request)),
    favorites,
  }));
  await syncInOrder(phone);
  await restartDevice(phone);
  const valueSizes = [...phone.storage.values.values()].map((value) => value.length);
  expect(phone.state.data.favorites.size).toBe(30_000);
  expect(Math.max(...valueSizes)).toBeLessThan(ANDROID_VALUE_LIMIT_BYTES);
});
