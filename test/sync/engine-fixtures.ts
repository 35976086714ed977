import { randomUUID } from 'node:crypto';
import { setImmediate as flushMicrotasks } from 'node:timers/promises';
import { onTestFinished, vi } from 'vitest';
import { createSetlistActions } from '@/services/sync/setlist-actions';
import { createSongRecords } from '../support/user-data-fixtures';
import { createMemoryMember } from './memory-member';
import { SimulatedDevice } from './simulated-device';

const SONGS = createSongRecords(4);
export const SONG_IDS = SONGS.map(({ id }) => id);

export function advanceTime(durationMs: number) {
  vi.setSystemTime(Date.now() + durationMs);
}

export function getActions(device: SimulatedDevice) {
  return createSetlistActions(device.engine, randomUUID);
}

export async function restartDevice(device: SimulatedDevice) {
  await flushMicrotasks();
  device.restart();
  await flushMicrotasks();
}

export async function syncInOrder(...devices: SimulatedDevice[]) {
  for (const device of devices) await device.engine.syncNow();
}

/** A member whose setlist "Sunday" holds the first three songs. Time moves only by `advanceTime`. */
export async function createAccount() {
  vi.useFakeTimers({ toFake: ['Date'] });
  onTestFinished(() => void vi.useRealTimers());
  const { userId, api } = createMemoryMember(SONGS);
  const items = SONG_IDS.slice(0, 3).map((songId) => ({ songId }));
  const setlist = await api.createSetlist({ name: 'Sunday', items });

  /** A device that has synced once. `sync` is a spy on its connection. */
  async function openDevice(options = {}) {
    const sync = vi.fn(api.sync);
    const device = new SimulatedDevice({ account: { userId, api: { sync } }, ...options });
    await device.engine.syncNow();
    return Object.assign(device, { sync });
  }

  return { userId, api, setlist, openDevice, getStoredSetlist: () => api.getSetlist(setlist.id) };
}
