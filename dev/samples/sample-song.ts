import type { SongRecord } from '@stuti/types';

/** The fields that differ between sample songs. */
export interface SampleSong extends Pick<SongRecord, 'title' | 'body' | 'order'> {
  /** Unique across languages. It is the hymn number and the last group of the song's UUID. */
  hymnNumber: number;
  originalKey: string;
  timeSignature: string;
  tempoBpm: number;
  topics: string[];
}
