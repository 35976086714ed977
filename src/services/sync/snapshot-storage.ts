import type { DeviceClock } from '@stuti/core/sync/device-clock';
import {
  createUserData,
  getChangedRecords,
  replaceRecords,
  type RecordSet,
  type UserData,
} from '@stuti/core/sync/user-data';
import { createRecordStorage, loadValues, type StorageLocation } from './record-storage';

/** The server's data as of `cursor`. */
export interface Snapshot {
  data: UserData;
  cursor: number;
  clock: DeviceClock;
}

export interface SnapshotStorage {
  /** Returns null unless the stored snapshot is readable and past `cursor`. */
  loadNewer(cursor: number): Promise<Snapshot | null>;
  save(previous: Snapshot, next: Snapshot): Promise<void>;
}

type Checkpoint = Omit<Snapshot, 'data'>;
type Shard = Partial<RecordSet>;

/** One shard per setlist and history list. Favorites are grouped by their id's first digit. */
function createShards(records: RecordSet, data: UserData): [string, Shard][] {
  const shards = new Map<string, Shard>();
  for (const setlist of records.setlists) shards.set(setlist.id, { setlists: [setlist] });
  for (const id of records.deletedSetlistIds) shards.set(id, { deletedSetlistIds: [id] });
  for (const history of records.histories)
    shards.set(`history-${history.kind}`, { histories: [history] });
  for (const digit of new Set(records.favorites.map(({ songId }) => songId[0]))) {
    const favorites = [...data.favorites.values()].filter(({ songId }) => songId[0] === digit);
    shards.set(`favorites-${digit}`, { favorites });
  }
  return [...shards];
}

function joinShards(shards: Shard[]): RecordSet {
  return {
    setlists: shards.flatMap((shard) => shard.setlists ?? []),
    deletedSetlistIds: shards.flatMap((shard) => shard.deletedSetlistIds ?? []),
    favorites: shards.flatMap((shard) => shard.favorites ?? []),
    histories: shards.flatMap((shard) => shard.histories ?? []),
  };
}

export function createSnapshotStorage(location: StorageLocation, ownerId: string): SnapshotStorage {
  const checkpointStorage = createRecordStorage<Checkpoint>(location, 'checkpoint');
  const shardStorage = createRecordStorage<Shard>(location, 'shard');
  return {
    async loadNewer(cursor) {
      const [checkpoint] = await loadValues(checkpointStorage);
      if (!checkpoint || checkpoint.cursor <= cursor) return null;
      const shards = [...(await shardStorage.loadAll()).values()];
      if (!shards.every((shard) => shard !== undefined)) return null;
      return { ...checkpoint, data: replaceRecords(createUserData(ownerId), joinShards(shards)) };
    },

    async save(previous, { data, ...checkpoint }) {
      const storedCursor = (await loadValues(checkpointStorage))[0]?.cursor ?? 0;
      // Another browser tab has already stored newer data.
      if (storedCursor > checkpoint.cursor) return;
      // Storage falls behind memory when a write fails, and then needs every record.
      const storedData = storedCursor < previous.cursor ? createUserData(ownerId) : previous.data;
      await shardStorage.save(createShards(getChangedRecords(storedData, data), data));
      // The cursor goes last, so an interrupted write is repaired by the next download.
      await checkpointStorage.save([['latest', checkpoint]]);
    },
  };
}
