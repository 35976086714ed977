import { expect, test, vi } from 'vitest';
import { advanceTime, createAccount, getActions, syncInOrder } from './engine-fixtures';
import { YEAR_MS } from './schedule';
import { SimulatedDevice } from './simulated-device';

const HOUR_MS = 3_600_000;

async function renameInOrder(setlistId, renames) {
  for (const [device, name] of renames) {
    advanceTime(HOUR_MS);
    getActions(device).updateSetlist(setlistId, { name });
  }
  advanceTime(HOUR_MS);
}

test('a clock that is a year fast does not make an earlier edit win', async () => {
  const { setlist, openDevice, getStoredSetlist } = await createAccount();
  const [phone, tablet] = [await openDevice({ clockErrorMs: YEAR_MS }), await openDevice()];
  await renameInOrder(setlist.id, [
    [phone, 'Earlier'],
    [tablet, 'Later'],
  ]);
  await syncInOrder(tablet, phone);
  expect(await getStoredSetlist()).toMatchObject({ name: 'Later' });
});

test.each([YEAR_MS, -YEAR_MS])(
  'an edit keeps its time when a clock error of %i ms is corrected before it is sent',
  async (clockErrorMs) => {
    const { setlist, openDevice, getStoredSetlist } = await createAccount();
    const phone = await openDevice({ clockErrorMs });
    advanceTime(HOUR_MS);
    const updatedAt = new Date().toISOString();
    getActions(phone).updateSetlist(setlist.id, { name: 'Easter' });
    advanceTime(HOUR_MS);
    phone.clockErrorMs = 0;
    await syncInOrder(phone);
    expect(await getStoredSetlist()).toMatchObject({ name: 'Easter', updatedAt });
  },
);

test("a device's edits keep their order when its clock is set back between them", async () => {
  const { setlist, openDevice, getStoredSetlist } = await createAccount();
  const phone = await openDevice();
  await renameInOrder(setlist.id, [[phone, 'Earlier']]);
  phone.clockErrorMs = -YEAR_MS;
  await renameInOrder(setlist.id, [[phone, 'Later']]);
  await syncInOrder(phone);
  expect(await getStoredSetlist()).toMatchObject({ name: 'Later' });
});

test('text typed after a lost reply wins, though the clock estimate then improves', async () => {
  const { userId, api, setlist, getStoredSetlist } = await createAccount();
  const sendSlowly = (request) => {
    advanceTime(10_000);
    return api.sync(request);
  };
  const loseReply = (request) =>
    sendSlowly(request).then(() => Promise.reject(new Error('Timeout.')));
  const sync = vi.fn(api.sync).mockImplementationOnce(sendSlowly);
  const phone = new SimulatedDevice({ account: { userId, api: { sync } }, clockErrorMs: YEAR_MS });
  await syncInOrder(phone);

  getActions(phone).updateSetlist(setlist.id, { name: 'East' });
  sync.mockImplementationOnce((request) => {
    advanceTime(500);
    getActions(phone).updateSetlist(setlist.id, { name: 'Easter' });
    return loseReply(request);
  });
  await syncInOrder(phone);
  advanceTime(HOUR_MS);
  await syncInOrder(phone);
  expect(await getStoredSetlist()).toMatchObject({ name: 'Easter' });
});
