import type { Setlist, SetlistFields, SetlistItem } from './setlist';
import type { HistoryKind } from './user-data';

// Numeric times in this file are milliseconds since the epoch, on the server's clock.

export interface SyncedItem extends SetlistItem {
  /** A fractional index. Items are ordered by it, and then by `id`. */
  sortKey: string;
}

export interface SyncedSetlist extends Setlist {
  items: SyncedItem[];
}

/** Devices keep it so that they can upload a setlist again after the server's database is restored. */
export interface SetlistMergeMetadata {
  /** The time of the winning edit, by field name or by "<item id>.<field name>". */
  fieldTimes?: Record<string, number>;
  removedItemIds?: string[];
}

export interface SyncedFavorite {
  songId: string;
  isFavorite: boolean;
  updatedAt: number;
}

export interface SyncedHistoryEntry {
  id: string;
  /** A song id, a setlist id or a search query. */
  value: string;
  updatedAt: number;
}

export interface SyncedHistory {
  kind: HistoryKind;
  /** Newest first. */
  entries: SyncedHistoryEntry[];
}

export type ItemFields = Pick<SyncedItem, 'sortKey' | 'keyOverride' | 'note' | 'order'>;

export type ItemChange =
  | { type: 'addItem'; setlistId: string; itemId: string; songId: string; fields: ItemFields }
  | { type: 'updateItem'; setlistId: string; itemId: string; fields: Partial<ItemFields> }
  | { type: 'removeItem'; setlistId: string; itemId: string };

export type SetlistChange =
  | { type: 'createSetlist'; setlistId: string; fields: Omit<SetlistFields, 'visibility'> }
  | { type: 'updateSetlist'; setlistId: string; fields: Partial<SetlistFields> }
  | { type: 'deleteSetlist'; setlistId: string }
  | ItemChange;

export interface FavoriteChange {
  type: 'setFavorite';
  songId: string;
  isFavorite: boolean;
}

export type HistoryChange =
  | { type: 'recordHistory'; kind: HistoryKind; value: string }
  | { type: 'removeHistory'; kind: HistoryKind; value: string }
  | { type: 'clearHistory'; kind: HistoryKind };

export type UserDataChange = SetlistChange | FavoriteChange | HistoryChange;

export interface SyncEdit<Change = UserDataChange> {
  /** Chosen by the client. The server applies each id once. */
  id: string;
  updatedAt: number;
  change: Change;
}

export type RefusalCode =
  | 'invalid_input'
  | 'song_not_found'
  | 'setlist_deleted'
  | 'setlist_id_taken'
  | 'setlist_full'
  | 'setlist_empty'
  | 'item_removed';

export interface EditReceipt {
  editId: string;
  /** The time that the server recorded for the edit. */
  updatedAt: number;
  refusalCode: RefusalCode | null;
}

export interface SyncRequest {
  /** The account that the edits belong to. It must be the caller's. */
  userId: string;
  /** The `cursor` of the last response, or 0 to download everything. */
  cursor: number;
  edits: SyncEdit[];
}

/** The records that changed after a cursor. A record that is absent did not change. */
export interface SyncDelta {
  cursor: number;
  hasMore: boolean;
  setlists: (SyncedSetlist & SetlistMergeMetadata)[];
  deletedSetlistIds: string[];
  favorites: SyncedFavorite[];
  histories: SyncedHistory[];
}

export interface SyncResponse extends SyncDelta {
  serverTime: number;
  receipts: EditReceipt[];
}
