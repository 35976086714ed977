import type { ItemChange, RefusalCode, SetlistChange, SyncEdit } from '@stuti/types';
import { sortItems } from '../setlists/item-order';
import { MAX_ITEM_COUNT } from '../setlists/setlist-limits';
import type { SetlistRecord, UserData } from './user-data';

type ChangeOf<Type> = Extract<SetlistChange, { type: Type }>;
type MergeResult = SetlistRecord | RefusalCode;

/** Keeps the `fields` that have no later edit, and records `updatedAt` for them. */
function resolveFields<Fields extends object>(
  setlist: SetlistRecord,
  keyPrefix: string,
  fields: Fields,
  updatedAt: number,
): { winningFields: Partial<Fields>; fieldTimes: Record<string, number> } {
  const fieldTimes = { ...setlist.fieldTimes };
  const winningEntries = Object.entries(fields).filter(
    ([name, value]) => value !== undefined && updatedAt >= (fieldTimes[keyPrefix + name] ?? 0),
  );
  for (const [name] of winningEntries) fieldTimes[keyPrefix + name] = updatedAt;
  return { winningFields: Object.fromEntries(winningEntries) as Partial<Fields>, fieldTimes };
}

function updateFields(
  setlist: SetlistRecord,
  change: ChangeOf<'updateSetlist'>,
  updatedAt: number,
): MergeResult {
  const { winningFields, fieldTimes } = resolveFields(setlist, '', change.fields, updatedAt);
  if (winningFields.visibility === 'public' && setlist.items.length === 0) return 'setlist_empty';
  return { ...setlist, ...winningFields, fieldTimes };
}

function hasItem(setlist: SetlistRecord, itemId: string): boolean {
  return setlist.items.some(({ id }) => id === itemId);
}

function addItem(
  setlist: SetlistRecord,
  { itemId, songId, fields }: ChangeOf<'addItem'>,
): MergeResult {
  if (hasItem(setlist, itemId) || setlist.removedItemIds?.includes(itemId)) return setlist;
  if (setlist.items.length >= MAX_ITEM_COUNT) return 'setlist_full';
  const item = { id: itemId, songId, position: setlist.items.length, ...fields };
  return { ...setlist, items: sortItems([...setlist.items, item]) };
}

function updateItem(
  setlist: SetlistRecord,
  { itemId, fields }: ChangeOf<'updateItem'>,
  updatedAt: number,
): MergeResult {
  if (!hasItem(setlist, itemId)) return 'item_removed';
  const { winningFields, fieldTimes } = resolveFields(setlist, `${itemId}.`, fields, updatedAt);
  const items = setlist.items.map((item) =>
    item.id === itemId ? { ...item, ...winningFields } : item,
  );
  return { ...setlist, items: sortItems(items), fieldTimes };
}

/** An unknown item gets a tombstone too: after a restore, its removal can arrive before it. */
function removeItem(
  setlist: SetlistRecord,
  { itemId }: ChangeOf<'removeItem'>,
  updatedAt: number,
): MergeResult {
  if (setlist.removedItemIds?.includes(itemId)) return setlist;
  const items = sortItems(setlist.items.filter(({ id }) => id !== itemId));
  const fieldTimes = Object.fromEntries(
    Object.entries(setlist.fieldTimes ?? {}).filter(([key]) => !key.startsWith(itemId)),
  );
  // A public setlist needs at least one item.
  const isUnpublished = items.length === 0 && setlist.visibility === 'public';
  if (isUnpublished) fieldTimes.visibility = Math.max(fieldTimes.visibility ?? 0, updatedAt);
  return {
    ...setlist,
    items,
    visibility: isUnpublished ? 'private' : setlist.visibility,
    fieldTimes,
    removedItemIds: [...(setlist.removedItemIds ?? []), itemId],
  };
}

function mergeChange(
  setlist: SetlistRecord,
  change: ChangeOf<'updateSetlist'> | ItemChange,
  updatedAt: number,
): MergeResult {
  switch (change.type) {
    case 'updateSetlist':
      return updateFields(setlist, change, updatedAt);
    case 'addItem':
      return addItem(setlist, change);
    case 'updateItem':
      return updateItem(setlist, change, updatedAt);
    case 'removeItem':
      return removeItem(setlist, change, updatedAt);
  }
}

function createSetlist(
  data: UserData,
  { setlistId, fields }: ChangeOf<'createSetlist'>,
  updatedAt: number,
): RefusalCode | null {
  if (data.deletedSetlistIds.has(setlistId)) return 'setlist_deleted';
  if (data.setlists.has(setlistId)) return null;
  data.setlists.set(setlistId, {
    id: setlistId,
    ownerId: data.ownerId,
    ...fields,
    visibility: 'private',
    language: null,
    copiedFromId: null,
    copyCount: 0,
    reportCount: 0,
    updatedAt: new Date(updatedAt).toISOString(),
    items: [],
  });
  return null;
}

/** The latest edit of each field wins. A deletion wins over every edit, whatever its time. */
export function applySetlistEdit(
  data: UserData,
  { change, updatedAt }: SyncEdit<SetlistChange>,
): RefusalCode | null {
  if (change.type === 'createSetlist') return createSetlist(data, change, updatedAt);
  if (change.type === 'deleteSetlist') {
    data.setlists.delete(change.setlistId);
    data.deletedSetlistIds.add(change.setlistId);
    return null;
  }
  const setlist = data.setlists.get(change.setlistId);
  if (!setlist) return change.type === 'removeItem' ? null : 'setlist_deleted';
  const result = mergeChange(setlist, change, updatedAt);
  if (typeof result === 'string') return result;
  const latestTime = Math.max(updatedAt, Date.parse(setlist.updatedAt));
  data.setlists.set(setlist.id, { ...result, updatedAt: new Date(latestTime).toISOString() });
  return null;
}
