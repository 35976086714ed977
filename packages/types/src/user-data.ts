export interface Favorite {
  songId: string;
  createdAt: string;
}

export const HISTORY_KINDS = ['song', 'search', 'setlist'] as const;
export type HistoryKind = (typeof HISTORY_KINDS)[number];

/** A search has `query`; a song or a setlist has `refId`. */
export interface HistoryEntry {
  id: string;
  kind: HistoryKind;
  refId: string | null;
  query: string | null;
  at: string;
}

export type HistoryEntryInput = Pick<HistoryEntry, 'kind'> & Partial<HistoryEntry>;

/** The id of a song that was merged into another. A user's records may still name it. */
export interface SongAlias {
  id: string;
}
