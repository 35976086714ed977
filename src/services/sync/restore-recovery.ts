import { createQueuedEdits } from '@stuti/core/sync/edit-queue';
import { planRecoveryEdits } from '@stuti/core/sync/recovery-edits';
import { MAX_EDITS_PER_REQUEST } from '@stuti/core/sync/sync-limits';
import {
  createUserData,
  getChangedRecords,
  replaceRecords,
  type RecordSet,
  type UserData,
} from '@stuti/core/sync/user-data';
import type { EditReceipt, SyncEdit } from '@stuti/types';
import type { UserDataApi } from '../api/user-data-api';
import type { Snapshot } from './snapshot-storage';
import { getRefusedEdits, getSetlistName, type RefusedEdit } from './sync-state';

type SyncApi = Pick<UserDataApi, 'sync'>;

/** The server's data as of `cursor`, in memory only. */
interface ServerCopy {
  data: UserData;
  cursor: number;
}

export interface Recovery {
  /** They replace the device's records. */
  records: RecordSet;
  cursor: number;
  refusedEdits: RefusedEdit[];
}

/** Sends all `edits`, and downloads every change after the copy's cursor. */
async function syncServerCopy(
  api: SyncApi,
  serverCopy: ServerCopy,
  edits: SyncEdit[],
): Promise<ServerCopy & { receipts: EditReceipt[] }> {
  const unsentEdits = [...edits];
  const receipts: EditReceipt[] = [];
  let { data, cursor } = serverCopy;
  let hasMore = true;
  while (hasMore || unsentEdits.length > 0) {
    const batch = unsentEdits.splice(0, MAX_EDITS_PER_REQUEST);
    const response = await api.sync({ userId: data.ownerId, cursor, edits: batch });
    data = replaceRecords(data, response);
    cursor = response.cursor;
    hasMore = response.hasMore;
    receipts.push(...response.receipts);
  }
  return { data, cursor, receipts };
}

function findRefusedEdits(
  { data, clock }: Snapshot,
  edits: SyncEdit[],
  receipts: EditReceipt[],
): RefusedEdit[] {
  const describedEdits = edits.map(({ id, change, updatedAt }) => ({
    id,
    change,
    deviceTime: updatedAt - clock.offset,
    setlistName: getSetlistName(data, change),
  }));
  // A record that another device has deleted since is not a loss.
  const lossReceipts = receipts.filter(
    ({ refusalCode }) => refusalCode !== 'setlist_deleted' && refusalCode !== 'item_removed',
  );
  return getRefusedEdits(createQueuedEdits(describedEdits, [], clock), lossReceipts);
}

function getRecoveredRecords(deviceData: UserData, serverData: UserData): RecordSet {
  const records = getChangedRecords(deviceData, serverData);
  // The server has no record of a refused favorite, and would refuse its removal as well.
  const removedFavorites = [...deviceData.favorites.values()]
    .filter(({ songId }) => !serverData.favorites.has(songId))
    .map((favorite) => ({ ...favorite, isFavorite: false }));
  return { ...records, favorites: [...records.favorites, ...removedFavorites] };
}

/**
 * Uploads what a restored database lacks of `snapshot`, and downloads the merged result. It changes
 * nothing on the device, so the next sync repeats an interrupted recovery.
 */
export async function recoverFromRestore(
  api: SyncApi,
  snapshot: Snapshot,
  createId: () => string,
): Promise<Recovery> {
  const emptyCopy = { data: createUserData(snapshot.data.ownerId), cursor: 0 };
  const restoredCopy = await syncServerCopy(api, emptyCopy, []);
  const edits = planRecoveryEdits(snapshot.data, restoredCopy.data).map((edit) => ({
    ...edit,
    id: createId(),
  }));
  const { data, cursor, receipts } = await syncServerCopy(api, restoredCopy, edits);
  return {
    records: getRecoveredRecords(snapshot.data, data),
    cursor,
    refusedEdits: findRefusedEdits(snapshot, edits, receipts),
  };
}
