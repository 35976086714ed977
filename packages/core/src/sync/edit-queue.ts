import type { HistoryKind, UserDataChange } from '@stuti/types';
import { applyEdit } from './apply-edit';
import type { DeviceClock, EditTiming } from './device-clock';
import { getHistoryKey, MAX_HISTORY_LENGTH } from './history';
import { cloneUserData, removeMergeMetadata, type UserData } from './user-data';

/** An edit that the server has not acknowledged. */
export interface QueuedEdit extends EditTiming {
  id: string;
  /** An estimate of the server's time that orders the queue. It rises even if a clock is set back. */
  sequence: number;
  change: UserDataChange;
  /** Describes the edit to the user, also after the setlist is deleted. */
  setlistName?: string;
}

export type NewEdit = Pick<QueuedEdit, 'id' | 'deviceTime' | 'change' | 'setlistName'>;

/** A change replaces an earlier one with the same target. Null means that nothing replaces it. */
function getChangeTarget(change: UserDataChange): string | null {
  switch (change.type) {
    case 'updateSetlist':
      return `${change.setlistId}/${Object.keys(change.fields)}`;
    case 'updateItem':
      return `${change.setlistId}/${change.itemId}/${Object.keys(change.fields)}`;
    case 'setFavorite':
      return `favorite/${change.songId}`;
    case 'recordHistory':
    case 'removeHistory':
      return `${change.kind}/${getHistoryKey(change.value)}`;
    case 'clearHistory':
      return change.kind;
    default:
      return null;
  }
}

/** Sorts `edits`, and drops those that later ones make redundant, so a queue stays small offline. */
export function compactQueue(edits: QueuedEdit[]): QueuedEdit[] {
  const seenTargets = new Set<string | null>();
  const freeHistorySlots = new Map<HistoryKind, number>();

  function isNeeded({ change }: QueuedEdit): boolean {
    const target = getChangeTarget(change);
    if (target !== null && seenTargets.has(target)) return false;
    seenTargets.add(target);
    if (!('kind' in change)) return true;
    const freeSlotCount = freeHistorySlots.get(change.kind) ?? MAX_HISTORY_LENGTH;
    if (change.type === 'clearHistory') freeHistorySlots.set(change.kind, 0);
    if (change.type === 'recordHistory') freeHistorySlots.set(change.kind, freeSlotCount - 1);
    return change.type === 'clearHistory' || freeSlotCount > 0;
  }

  const newestFirst = [...edits].sort((left, right) => right.sequence - left.sequence);
  return newestFirst.filter(isNeeded).reverse();
}

/** A guest's queue is the only copy of the data, so a removal is complete once it is compacted. */
export function compactGuestQueue(edits: QueuedEdit[]): QueuedEdit[] {
  return compactQueue(edits).filter(
    ({ change }) =>
      change.type === 'recordHistory' || (change.type === 'setFavorite' && change.isFavorite),
  );
}

/** The edits that merge a guest's favorites and history into an account, oldest first. */
export function getGuestMergeEdits(guestQueue: QueuedEdit[], deviceTime: number): NewEdit[] {
  const edits = compactGuestQueue(guestQueue);
  const historyEdits = edits.filter(({ change }) => change.type === 'recordHistory');
  // Favorites count as added at sign-in, so an old removal in the account cannot drop one.
  const favoriteEdits = edits
    .filter(({ change }) => change.type === 'setFavorite')
    .map((edit, index, { length }) => ({ ...edit, deviceTime: deviceTime - length + index + 1 }));
  return [...historyEdits, ...favoriteEdits];
}

/** Prepares `edits` to follow the last edit of `queue`. */
export function createQueuedEdits(
  edits: NewEdit[],
  queue: QueuedEdit[],
  clock: DeviceClock,
): QueuedEdit[] {
  let sequence = Math.max(queue.at(-1)?.sequence ?? 0, clock.serverTime);
  return edits.map((edit) => {
    sequence = Math.max(sequence + 1, edit.deviceTime + clock.offset);
    return { ...edit, sequence, clockOffset: clock.offset, notBefore: clock.serverTime };
  });
}

/** Returns a copy of `data` as the user sees it, with `edits` on top. */
export function overlayEdits(data: UserData, edits: QueuedEdit[]): UserData {
  const result = cloneUserData(data);
  for (const { id, change, sequence } of edits) {
    // Without edit times, a pending edit wins on the screen until the server has merged it.
    const setlist = 'setlistId' in change && result.setlists.get(change.setlistId);
    if (setlist) result.setlists.set(setlist.id, removeMergeMetadata(setlist));
    applyEdit(result, { id, change, updatedAt: sequence });
  }
  return result;
}
