import {
  INITIAL_CLOCK,
  updateClock,
  type DeviceClock,
  type RoundTrip,
} from '@stuti/core/sync/device-clock';
import {
  compactGuestQueue,
  compactQueue,
  createQueuedEdits,
  overlayEdits,
  type NewEdit,
  type QueuedEdit,
} from '@stuti/core/sync/edit-queue';
import { createUserData, replaceRecords, type RecordSet } from '@stuti/core/sync/user-data';
import type { SyncResponse } from '@stuti/types';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createTaskQueue } from '../util/task-queue';
import { createEditStorage, DurableQueue } from './durable-queue';
import { createRecordStorage, type StorageLocation } from './record-storage';
import type { Recovery } from './restore-recovery';
import { createSnapshotStorage, type Snapshot, type SnapshotStorage } from './snapshot-storage';
import { createSyncState, getRefusedEdits, type RefusedEdit, type SyncState } from './sync-state';

type StorageOperation = 'load' | 'saveEdits' | 'saveSnapshot';

function sortBySequence(edits: RefusedEdit[]): RefusedEdit[] {
  return [...edits].sort((left, right) => left.sequence - right.sequence);
}

/** One account's data on this device. It keeps working from memory when storage fails. */
export class LocalReplica {
  readonly store: StoreApi<SyncState>;
  snapshot: Snapshot;
  isClosed = false;
  private readonly queue: DurableQueue<QueuedEdit>;
  private readonly refusals: DurableQueue<RefusedEdit>;
  private readonly snapshotStorage: SnapshotStorage;
  private readonly failedOperations = new Set<StorageOperation>();
  private readonly enqueueTask = createTaskQueue();

  constructor(location: StorageLocation, accountId: string, isGuest: boolean) {
    this.store = createStore(() => createSyncState(accountId));
    this.snapshot = { data: createUserData(accountId), cursor: 0, clock: INITIAL_CLOCK };
    this.queue = new DurableQueue(
      createEditStorage(location),
      isGuest ? compactGuestQueue : compactQueue,
    );
    this.refusals = new DurableQueue(createRecordStorage(location, 'refusal'), sortBySequence);
    this.snapshotStorage = createSnapshotStorage(location, accountId);
  }

  /** Reads storage, which another browser tab may have changed, and repeats failed writes. */
  reload(): Promise<void> {
    return this.runExclusively(async () => {
      await this.accessStorage('load', async () => {
        // The reverse of the write order, so an edit is always in the queue or in the snapshot.
        const edits = await this.queue.loadSavedEdits();
        const refusedEdits = await this.refusals.loadSavedEdits();
        const knownCursor = this.store.getState().hasSynced ? this.snapshot.cursor : -1;
        this.snapshot = (await this.snapshotStorage.loadNewer(knownCursor)) ?? this.snapshot;
        this.queue.replaceSavedEdits(edits);
        this.refusals.replaceSavedEdits(refusedEdits);
      });
      this.publishState();
      await this.flushEdits();
    });
  }

  /** Shows `edits` at once. Resolves to whether they are stored. */
  async addEdits(newEdits: NewEdit[]): Promise<boolean> {
    const edits = createQueuedEdits(newEdits, this.queue.edits, this.snapshot.clock);
    this.queue.add(edits);
    this.publishState();
    await this.runExclusively(() => this.flushEdits());
    return !this.isClosed && !this.failedOperations.has('saveEdits');
  }

  applyResponse(response: SyncResponse, roundTrip: RoundTrip): Promise<void> {
    return this.runExclusively(async () => {
      const clock = updateClock(this.snapshot.clock, response, roundTrip);
      await this.updateSnapshot(response, response.cursor, clock);
      // An edit's result may be on a later page, so the edit stays queued until the last one.
      if (!response.hasMore) {
        this.refusals.add(getRefusedEdits(this.queue.edits, response.receipts));
        this.queue.remove(response.receipts.map(({ editId }) => editId));
      }
      await this.flushEdits();
      this.publishState();
    });
  }

  applyRecovery({ records, cursor, refusedEdits }: Recovery): Promise<void> {
    return this.runExclusively(async () => {
      // Refusals go first, because the new snapshot lacks what they describe.
      this.refusals.add(refusedEdits);
      await this.flushEdits();
      await this.updateSnapshot(records, cursor, this.snapshot.clock);
      this.publishState();
    });
  }

  dismissRefusals(): Promise<void> {
    this.refusals.remove(this.store.getState().refusedEdits.map(({ id }) => id));
    this.publishState();
    return this.runExclusively(() => this.flushEdits());
  }

  /** Resolves when the last storage access has ended. None starts afterwards. */
  async close(): Promise<void> {
    this.isClosed = true;
    await this.enqueueTask(() => Promise.resolve());
  }

  private async updateSnapshot(
    records: RecordSet,
    cursor: number,
    clock: DeviceClock,
  ): Promise<void> {
    const previous = this.snapshot;
    const next =
      cursor > previous.cursor
        ? { data: replaceRecords(previous.data, records), cursor, clock }
        : { ...previous, clock };
    await this.accessStorage('saveSnapshot', () => this.snapshotStorage.save(previous, next));
    this.snapshot = next;
  }

  private publishState(): void {
    this.store.setState({
      data: overlayEdits(this.snapshot.data, this.queue.edits),
      pendingEdits: this.queue.edits,
      refusedEdits: this.refusals.edits,
      isLoaded: true,
      hasSynced: this.snapshot.clock.serverTime > 0,
    });
  }

  private flushEdits(): Promise<void> {
    return this.accessStorage('saveEdits', async () => {
      // A refusal is stored before its edit leaves the queue, so the user always learns of it.
      await this.refusals.flush();
      await this.queue.flush();
    });
  }

  private async accessStorage(
    operation: StorageOperation,
    access: () => Promise<void>,
  ): Promise<void> {
    await access().then(
      () => this.failedOperations.delete(operation),
      () => this.failedOperations.add(operation),
    );
    this.store.setState({ hasStorageError: this.failedOperations.size > 0 });
  }

  private runExclusively(task: () => Promise<void>): Promise<void> {
    return this.isClosed ? Promise.resolve() : this.enqueueTask(task);
  }
}
