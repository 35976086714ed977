import type { Song } from '@stuti/types';
import { getLyricLines } from '../chart/lyrics';
import { createShingles, getTextSymbols, type Shingles } from './shingles';

export type SongText = Pick<Song, 'title' | 'altTitles' | 'language' | 'body'>;

/** A song with the derived values that comparisons need, each computed on first use. */
export class SongProfile<Source extends SongText = Song> {
  readonly lyrics: string;
  private cachedSymbols?: Uint8Array;
  private cachedShingles?: Shingles;

  constructor(readonly song: Source) {
    this.lyrics = getLyricLines(song.body).join('\n');
  }

  get symbols(): Uint8Array {
    return (this.cachedSymbols ??= getTextSymbols(this.lyrics));
  }

  get shingles(): Shingles {
    return (this.cachedShingles ??= createShingles(this.symbols));
  }
}
