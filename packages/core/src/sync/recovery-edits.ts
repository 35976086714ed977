import type { SetlistChange, SyncEdit } from '@stuti/types';
import type { SetlistRecord, UserData } from './user-data';

export type RecoveryEdit = Omit<SyncEdit, 'id'>;

/** Creations and deletions merge alike at any time. This one sorts them before the field edits. */
const STRUCTURE_TIME = 0;

function listStructureChanges(setlist: SetlistRecord): SetlistChange[] {
  const { id: setlistId, name, serviceDate, notes, sharesNotes, removedItemIds = [] } = setlist;
  return [
    { type: 'createSetlist', setlistId, fields: { name, serviceDate, notes, sharesNotes } },
    ...removedItemIds.map((itemId): SetlistChange => ({ type: 'removeItem', setlistId, itemId })),
    ...setlist.items.map(({ id: itemId, songId, position, ...fields }): SetlistChange => ({
      type: 'addItem',
      setlistId,
      itemId,
      songId,
      fields,
    })),
  ];
}

/** One edit for each field that was changed after its creation, with the time of that change. */
function listFieldEdits({ fieldTimes = {}, ...setlist }: SetlistRecord): RecoveryEdit[] {
  const setlistId = setlist.id;
  const changesByKey = new Map<string, SetlistChange>();
  for (const [name, value] of Object.entries(setlist)) {
    changesByKey.set(name, { type: 'updateSetlist', setlistId, fields: { [name]: value } });
  }
  for (const { id: itemId, ...item } of setlist.items) {
    for (const [name, value] of Object.entries(item)) {
      const fields = { [name]: value };
      changesByKey.set(`${itemId}.${name}`, { type: 'updateItem', setlistId, itemId, fields });
    }
  }
  return [...changesByKey]
    .filter(([key]) => key in fieldTimes)
    .map(([key, change]) => ({ change, updatedAt: fieldTimes[key] }));
}

function listSetlistEdits(setlist: SetlistRecord): RecoveryEdit[] {
  return [
    ...listStructureChanges(setlist).map((change) => ({ change, updatedAt: STRUCTURE_TIME })),
    ...listFieldEdits(setlist),
    // An edit of no field restores the setlist's own `updatedAt`.
    {
      change: { type: 'updateSetlist', setlistId: setlist.id, fields: {} },
      updatedAt: Date.parse(setlist.updatedAt),
    },
  ];
}

/** For each record of `data`, the edits that recreate it. */
function listEditsByRecord(data: UserData): RecoveryEdit[][] {
  const deletions = [...data.deletedSetlistIds].map((setlistId): RecoveryEdit[] => [
    { change: { type: 'deleteSetlist', setlistId }, updatedAt: STRUCTURE_TIME },
  ]);
  const favorites = [...data.favorites.values()].map(
    ({ songId, isFavorite, updatedAt }): RecoveryEdit[] => [
      { change: { type: 'setFavorite', songId, isFavorite }, updatedAt },
    ],
  );
  const historyEntries = [...data.histories.values()].flatMap(({ kind, entries }) =>
    entries.map(({ value, updatedAt }): RecoveryEdit[] => [
      { change: { type: 'recordHistory', kind, value }, updatedAt },
    ]),
  );
  const setlists = [...data.setlists.values()].map(listSetlistEdits);
  return [...deletions, ...setlists, ...favorites, ...historyEntries];
}

/**
 * The edits that give `serverData` what it lacks of `deviceData`, oldest first, as the server
 * requires. They keep their original times, so later edits and deletions still win over them.
 */
export function planRecoveryEdits(deviceData: UserData, serverData: UserData): RecoveryEdit[] {
  const serverEdits = new Set(
    listEditsByRecord(serverData)
      .flat()
      .map((edit) => JSON.stringify(edit)),
  );
  return listEditsByRecord(deviceData)
    .filter((edits) => edits.some((edit) => !serverEdits.has(JSON.stringify(edit))))
    .flat()
    .sort((left, right) => left.updatedAt - right.updatedAt);
}
