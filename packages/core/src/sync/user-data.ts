import type {
  HistoryKind,
  SetlistMergeMetadata,
  SyncDelta,
  SyncedFavorite,
  SyncedHistory,
  SyncedSetlist,
} from '@stuti/types';

export type SetlistRecord = SyncedSetlist & SetlistMergeMetadata;

/** The optional members are merge metadata, which only the server keeps. */
export interface HistoryRecord extends SyncedHistory {
  tombstones?: { value: string; updatedAt: number }[];
  clearedAt?: number;
}

/** One user's records. The merge rules mutate these collections, and never a record. */
export interface UserData {
  ownerId: string;
  setlists: Map<string, SetlistRecord>;
  deletedSetlistIds: Set<string>;
  favorites: Map<string, SyncedFavorite>;
  histories: Map<HistoryKind, HistoryRecord>;
}

export interface RecordSet extends Omit<SyncDelta, 'cursor' | 'hasMore'> {
  setlists: SetlistRecord[];
  histories: HistoryRecord[];
}

export function createUserData(ownerId: string): UserData {
  return {
    ownerId,
    setlists: new Map(),
    deletedSetlistIds: new Set(),
    favorites: new Map(),
    histories: new Map(),
  };
}

export function cloneUserData(data: UserData): UserData {
  return {
    ownerId: data.ownerId,
    setlists: new Map(data.setlists),
    deletedSetlistIds: new Set(data.deletedSetlistIds),
    favorites: new Map(data.favorites),
    histories: new Map(data.histories),
  };
}

/** Returns a copy of `data` in which `records` replace the records with the same keys. */
export function replaceRecords(data: UserData, records: RecordSet): UserData {
  const result = cloneUserData(data);
  for (const setlist of records.setlists) result.setlists.set(setlist.id, setlist);
  for (const favorite of records.favorites) result.favorites.set(favorite.songId, favorite);
  for (const history of records.histories) result.histories.set(history.kind, history);
  for (const setlistId of records.deletedSetlistIds) {
    result.setlists.delete(setlistId);
    result.deletedSetlistIds.add(setlistId);
  }
  return result;
}

function getChangedValues<Key, Value>(before: Map<Key, Value>, after: Map<Key, Value>): Value[] {
  return [...after].filter(([key, value]) => before.get(key) !== value).map(([, value]) => value);
}

export function getChangedRecords(before: UserData, after: UserData): RecordSet {
  return {
    setlists: getChangedValues(before.setlists, after.setlists),
    deletedSetlistIds: [...after.deletedSetlistIds].filter(
      (id) => !before.deletedSetlistIds.has(id),
    ),
    favorites: getChangedValues(before.favorites, after.favorites),
    histories: getChangedValues(before.histories, after.histories),
  };
}

export function removeMergeMetadata(record: SetlistRecord): SyncedSetlist {
  const { fieldTimes, removedItemIds, ...setlist } = record;
  return setlist;
}
