import type { Song } from '@stuti/types';
import { getLyricLines } from '../chart/lyrics';
import { createShingles, getTextSymbols, type Shingles } from './shingles';

export type SongText = Pick<Song, 'title' | 'altTitles' | 'language' | 'body'>;

/** A song with the derived values that comparisons need, each computed once. */
export class SongProfile<Source extends SongText = Song> {
  readonly lyrics: string;
  readonly symbols: number[];
  private cachedShingles?: Shingles;

  constructor(readonly song: Source) {
    this.lyrics = getLyricLines(song.body).join('\n');
    this.symbols = getTextSymbols(this.lyrics);
  }

  /** Lazy, because most imported songs have no candidate to be compared with. */
  get shingles(): Shingles {
    return (this.cachedShingles ??= createShingles(this.symbols));
  }
}
