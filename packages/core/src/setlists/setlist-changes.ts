import type {
  ItemChange,
  ItemFields,
  SetlistChange,
  SetlistFields,
  SetlistInput,
  SetlistItemInput,
  SetlistPatch,
  SyncedSetlist,
} from '@stuti/types';
import type { SetlistRecord } from '../sync/user-data';
import { assignSortKeys } from './item-order';

// These functions turn an intention into the smallest list of changes. A field that keeps its
// value is left out, so it cannot overwrite an edit from another device.

export type IdGenerator = () => string;

/** The entries of `fields` that are defined and differ from `current`. */
function pickChangedFields<Fields extends object>(
  current: Fields,
  fields: Partial<Fields>,
): Partial<Fields> {
  const changedEntries = Object.entries(fields).filter(
    ([name, value]) =>
      value !== undefined &&
      JSON.stringify(value) !== JSON.stringify(current[name as keyof Fields]),
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}

function getItemFields(item: SetlistItemInput, sortKey: string): ItemFields {
  const { keyOverride = null, note = '', order = [] } = item;
  return { sortKey, keyOverride, note, order };
}

function createAddItemChange(
  setlistId: string,
  itemId: string,
  item: SetlistItemInput,
  sortKey: string,
): ItemChange {
  return {
    type: 'addItem',
    setlistId,
    itemId,
    songId: item.songId,
    fields: getItemFields(item, sortKey),
  };
}

export function planItemUpdate(
  setlist: SyncedSetlist,
  itemId: string,
  newFields: Partial<ItemFields>,
): ItemChange[] {
  const item = setlist.items.find(({ id }) => id === itemId);
  const fields = item ? pickChangedFields<ItemFields>(item, newFields) : newFields;
  if (Object.keys(fields).length === 0) return [];
  return [{ type: 'updateItem', setlistId: setlist.id, itemId, fields }];
}

export function planItemInsertion(
  setlist: SyncedSetlist,
  item: SetlistItemInput & { id: string },
  index = setlist.items.length,
): ItemChange[] {
  const items: { id: string; sortKey?: string }[] = [...setlist.items];
  items.splice(index, 0, { id: item.id });
  return assignSortKeys(items.map(({ sortKey }) => sortKey)).flatMap((sortKey, position) =>
    items[position].id === item.id
      ? createAddItemChange(setlist.id, item.id, item, sortKey)
      : planItemUpdate(setlist, items[position].id, { sortKey }),
  );
}

export function planItemMove(
  setlist: SyncedSetlist,
  itemId: string,
  toIndex: number,
): ItemChange[] {
  const items: { id: string; sortKey?: string }[] = setlist.items.filter(({ id }) => id !== itemId);
  items.splice(toIndex, 0, { id: itemId });
  return assignSortKeys(items.map(({ sortKey }) => sortKey)).flatMap((sortKey, position) =>
    planItemUpdate(setlist, items[position].id, { sortKey }),
  );
}

export function planSetlistCreation(
  setlistId: string,
  input: SetlistInput,
  createId: IdGenerator,
): SetlistChange[] {
  const {
    name,
    serviceDate = null,
    notes = '',
    sharesNotes = false,
    visibility,
    items = [],
  } = input;
  const sortKeys = assignSortKeys(items.map(() => undefined));
  const changes: SetlistChange[] = [
    { type: 'createSetlist', setlistId, fields: { name, serviceDate, notes, sharesNotes } },
    ...items.map((item, index) =>
      createAddItemChange(setlistId, item.id ?? createId(), item, sortKeys[index]),
    ),
  ];
  if (visibility === 'public')
    changes.push({ type: 'updateSetlist', setlistId, fields: { visibility } });
  return changes;
}

function planItemReplacement(
  setlist: SetlistRecord,
  items: SetlistItemInput[],
  createId: IdGenerator,
): ItemChange[] {
  const currentItems = items.map((item) =>
    setlist.items.find(({ id, songId }) => id === item.id && songId === item.songId),
  );
  const usedIds = new Set([
    ...setlist.items.map(({ id }) => id),
    ...(setlist.removedItemIds ?? []),
  ]);
  const sortKeys = assignSortKeys(currentItems.map((item) => item?.sortKey));
  const removals = setlist.items
    .filter((item) => !currentItems.includes(item))
    .map((item): ItemChange => ({ type: 'removeItem', setlistId: setlist.id, itemId: item.id }));
  const upserts = items.flatMap((item, index) => {
    const currentItem = currentItems[index];
    if (currentItem)
      return planItemUpdate(setlist, currentItem.id, getItemFields(item, sortKeys[index]));
    // An item's songId is immutable, and a removed item id is never reused.
    const itemId = item.id && !usedIds.has(item.id) ? item.id : createId();
    return createAddItemChange(setlist.id, itemId, item, sortKeys[index]);
  });
  return [...removals, ...upserts];
}

export function planSetlistPatch(
  setlist: SetlistRecord,
  patch: SetlistPatch,
  createId: IdGenerator,
): SetlistChange[] {
  const { items, ...newFields } = patch;
  const changes: SetlistChange[] = items ? planItemReplacement(setlist, items, createId) : [];
  const fields = pickChangedFields<SetlistFields>(setlist, newFields);
  // Removing the last item makes a setlist private, so a replacement publishes it again.
  if (items && (newFields.visibility ?? setlist.visibility) === 'public')
    fields.visibility = 'public';
  if (Object.keys(fields).length > 0)
    changes.push({ type: 'updateSetlist', setlistId: setlist.id, fields });
  return changes;
}
