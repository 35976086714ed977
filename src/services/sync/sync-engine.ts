import { correctEditTime } from '@stuti/core/sync/device-clock';
import { getGuestMergeEdits, type NewEdit, type QueuedEdit } from '@stuti/core/sync/edit-queue';
import { MAX_EDITS_PER_REQUEST } from '@stuti/core/sync/sync-limits';
import type { UserDataChange } from '@stuti/types';
import type { StoreApi } from 'zustand/vanilla';
import { hasErrorCode } from '../api/api-error';
import type { UserDataApi } from '../api/user-data-api';
import { createEditStorage } from './durable-queue';
import { LocalReplica } from './local-replica';
import { loadValues, type StorageLocation } from './record-storage';
import { recoverFromRestore } from './restore-recovery';
import { getSetlistName, type SyncState } from './sync-state';

/** Edits are sent only with a clock offset that was measured this recently. */
const CLOCK_MEASUREMENT_LIFETIME_MS = 120_000;

export interface SyncEngineOptions {
  accountId: string;
  location: StorageLocation;
  /** Null for a guest, whose edits stay on the device. */
  member: { api: Pick<UserDataApi, 'sync'>; guestLocation: StorageLocation } | null;
  getDeviceTime(): number;
  createId(): string;
}

export interface SyncEngine {
  store: StoreApi<SyncState>;
  /** Applies `changes` on the device and queues them. A failure shows in `store`, and never rejects. */
  submitChanges(changes: UserDataChange[]): Promise<void>;
  /** Resolves, to whether it succeeded, when a round that started after the call has ended. */
  syncNow(): Promise<boolean>;
  dismissRefusals(): Promise<void>;
  close(): Promise<void>;
}

export function createSyncEngine(options: SyncEngineOptions): SyncEngine {
  const { accountId, location, member, getDeviceTime, createId } = options;
  const replica = new LocalReplica(location, accountId, member === null);
  const { store } = replica;
  const initialLoad = replica.reload();
  let clockMeasuredAt = -Infinity;
  let lastRound: Promise<unknown> = initialLoad;
  let waitingRound: Promise<boolean> | null = null;

  function createEdit(change: UserDataChange): NewEdit {
    const setlistName = getSetlistName(store.getState().data, change);
    return { id: createId(), deviceTime: getDeviceTime(), change, setlistName };
  }

  /** The edits keep their ids, so a merge that is interrupted and repeated applies them once. */
  async function mergeGuestData(guestLocation: StorageLocation): Promise<void> {
    const guestStorage = createEditStorage(guestLocation);
    const guestQueue = await loadValues(guestStorage);
    if (guestQueue.length === 0) return;
    const isStored = await replica.addEdits(getGuestMergeEdits(guestQueue, getDeviceTime()));
    if (isStored) await guestStorage.remove(guestQueue.map(({ id }) => id));
  }

  /** Sends `queuedEdits` and stores the response. Returns whether the server has more changes. */
  async function exchangeChanges(
    api: Pick<UserDataApi, 'sync'>,
    queuedEdits: QueuedEdit[],
  ): Promise<boolean> {
    const { cursor, clock } = replica.snapshot;
    const sentAt = getDeviceTime();
    const edits = queuedEdits.map((edit) => ({
      id: edit.id,
      updatedAt: correctEditTime(edit, clock, sentAt),
      change: edit.change,
    }));
    const response = await api.sync({ userId: accountId, cursor, edits });
    await replica.applyResponse(response, { sentAt, receivedAt: getDeviceTime() });
    clockMeasuredAt = sentAt;
    return response.hasMore;
  }

  async function exchangeAllChanges(api: Pick<UserDataApi, 'sync'>): Promise<void> {
    let hasMore = true;
    while (!replica.isClosed && (hasMore || store.getState().pendingEdits.length > 0)) {
      const isClockMeasured =
        Math.abs(getDeviceTime() - clockMeasuredAt) < CLOCK_MEASUREMENT_LIFETIME_MS;
      const editCount = isClockMeasured ? MAX_EDITS_PER_REQUEST : 0;
      hasMore = await exchangeChanges(api, store.getState().pendingEdits.slice(0, editCount));
    }
  }

  async function exchangeWithRecovery(api: Pick<UserDataApi, 'sync'>): Promise<void> {
    try {
      await exchangeAllChanges(api);
    } catch (error) {
      if (!hasErrorCode(error, 'cursor_lost')) throw error;
      await replica.applyRecovery(await recoverFromRestore(api, replica.snapshot, createId));
      await exchangeAllChanges(api);
    }
  }

  async function runRound(): Promise<boolean> {
    waitingRound = null;
    await replica.reload();
    if (!member) return true;
    store.setState({ isSyncing: true });
    await mergeGuestData(member.guestLocation).catch(() =>
      store.setState({ hasStorageError: true }),
    );
    const syncError = await exchangeWithRecovery(member.api).then(
      () => null,
      (error: unknown) => error,
    );
    store.setState({ isSyncing: false, syncError });
    return syncError === null;
  }

  return {
    store,
    async submitChanges(changes) {
      if (!store.getState().isLoaded) await initialLoad;
      if (changes.length > 0) await replica.addEdits(changes.map(createEdit));
    },
    syncNow() {
      waitingRound ??= lastRound.then(runRound);
      lastRound = waitingRound;
      return waitingRound;
    },
    dismissRefusals: () => replica.dismissRefusals(),
    close: () => replica.close(),
  };
}
