import type { Song } from './song';

/** A language that a device can keep whole. */
export interface LanguageDownload {
  language: string;
  songCount: number;
  /** An estimate of the compressed size of the whole language. */
  byteCount: number;
  /** A device whose cursor is lower has changes to fetch. */
  latestCursor: number;
}

/** One page of the change feed. Apply `removedIds` first, then `songs`. */
export interface SongChanges<Item = Song> {
  songs: Item[];
  removedIds: string[];
  /** Send it with the next request. */
  cursor: number;
  hasMore: boolean;
}
