import type { QueuedEdit } from '@stuti/core/sync/edit-queue';
import { createUserData, type UserData } from '@stuti/core/sync/user-data';
import type { EditReceipt, RefusalCode, UserDataChange } from '@stuti/types';

export interface RefusedEdit extends QueuedEdit {
  code: RefusalCode;
}

export interface SyncState {
  /** The server's data with `pendingEdits` on top. */
  data: UserData;
  pendingEdits: QueuedEdit[];
  refusedEdits: RefusedEdit[];
  /** The device's storage has been read. */
  isLoaded: boolean;
  /** The server has responded at least once on this device. */
  hasSynced: boolean;
  isSyncing: boolean;
  /** The failure of the latest sync, or null. */
  syncError: unknown;
  hasStorageError: boolean;
}

export function createSyncState(accountId: string): SyncState {
  return {
    data: createUserData(accountId),
    pendingEdits: [],
    refusedEdits: [],
    isLoaded: false,
    hasSynced: false,
    isSyncing: false,
    syncError: null,
    hasStorageError: false,
  };
}

/** History is recorded implicitly, so its edits are never reported as unsent or refused. */
export function isDeliberateEdit({ change }: { change: UserDataChange }): boolean {
  return !('kind' in change);
}

export function getSetlistName(data: UserData, change: UserDataChange): string | undefined {
  return 'setlistId' in change ? data.setlists.get(change.setlistId)?.name : undefined;
}

export function getRefusedEdits(edits: QueuedEdit[], receipts: EditReceipt[]): RefusedEdit[] {
  const codes = new Map(receipts.map(({ editId, refusalCode }) => [editId, refusalCode]));
  return edits.filter(isDeliberateEdit).flatMap((edit) => {
    const code = codes.get(edit.id);
    return code ? { ...edit, code } : [];
  });
}
