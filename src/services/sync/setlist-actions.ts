import {
  planItemInsertion,
  planItemMove,
  planItemUpdate,
  planSetlistCreation,
  planSetlistPatch,
  type IdGenerator,
} from '@stuti/core/setlists/setlist-changes';
import type {
  ItemFields,
  SetlistChange,
  SetlistFields,
  SetlistInput,
  SetlistItemInput,
  SyncedSetlist,
} from '@stuti/types';
import type { SyncEngine } from './sync-engine';

/** Each action shows on the device at once, and is queued for the server. */
export interface SetlistActions {
  /** Returns the id of the new setlist. */
  createSetlist(input: SetlistInput): string;
  updateSetlist(setlistId: string, fields: Partial<SetlistFields>): void;
  deleteSetlist(setlistId: string): void;
  /** Appends the item unless `index` is given. It gets a new id, because a removed id never returns. */
  addItem(setlistId: string, item: SetlistItemInput, index?: number): void;
  updateItem(setlistId: string, itemId: string, fields: Partial<ItemFields>): void;
  moveItem(setlistId: string, itemId: string, toIndex: number): void;
  removeItem(setlistId: string, itemId: string): void;
}

export function createSetlistActions(
  { store, submitChanges }: Pick<SyncEngine, 'store' | 'submitChanges'>,
  createId: IdGenerator,
): SetlistActions {
  function editSetlist(
    setlistId: string,
    planChanges: (setlist: SyncedSetlist) => SetlistChange[],
  ): void {
    const setlist = store.getState().data.setlists.get(setlistId);
    if (setlist) void submitChanges(planChanges(setlist));
  }

  return {
    createSetlist(input) {
      const setlistId = createId();
      void submitChanges(planSetlistCreation(setlistId, input, createId));
      return setlistId;
    },
    updateSetlist: (setlistId, fields) =>
      editSetlist(setlistId, (setlist) => planSetlistPatch(setlist, fields, createId)),
    deleteSetlist: (setlistId) =>
      void submitChanges([
        { type: 'deleteSetlist', setlistId },
        { type: 'removeHistory', kind: 'setlist', value: setlistId },
      ]),
    addItem: (setlistId, item, index) =>
      editSetlist(setlistId, (setlist) =>
        planItemInsertion(setlist, { ...item, id: createId() }, index),
      ),
    updateItem: (setlistId, itemId, fields) =>
      editSetlist(setlistId, (setlist) => planItemUpdate(setlist, itemId, fields)),
    moveItem: (setlistId, itemId, toIndex) =>
      editSetlist(setlistId, (setlist) => planItemMove(setlist, itemId, toIndex)),
    removeItem: (setlistId, itemId) =>
      void submitChanges([{ type: 'removeItem', setlistId, itemId }]),
  };
}
