import type {
  Favorite,
  HistoryEntry,
  HistoryEntryInput,
  HistoryKind,
  Page,
  Setlist,
  SetlistInput,
  SetlistPatch,
  SongAlias,
  SyncRequest,
  SyncResponse,
} from '@stuti/types';

/** Screens edit through the sync engine, which calls `sync`, so that they also work offline. */
export interface UserDataApi {
  sync(request: SyncRequest): Promise<SyncResponse>;
  listSetlists(page?: number): Promise<Page<Setlist>>;
  getSetlist(id: string): Promise<Setlist>;
  createSetlist(input: SetlistInput): Promise<Setlist>;
  updateSetlist(id: string, patch: SetlistPatch): Promise<Setlist>;
  deleteSetlist(id: string): Promise<void>;
  listFavorites(): Promise<Page<Favorite>>;
  addFavorite(songId: string): Promise<void>;
  removeFavorite(songId: string): Promise<void>;
  listHistory(kind?: HistoryKind): Promise<Page<HistoryEntry>>;
  /** Merges `entries` into the stored history, and returns the result. */
  putHistory(entries: HistoryEntryInput[]): Promise<Page<HistoryEntry>>;
  /** The other ids under which a user may have saved a song. Needs no token. */
  listSongAliases(songId: string): Promise<Page<SongAlias>>;
}
