import type { BookEntry } from '@stuti/types';
import { createBookNameMatcher, type HymnNumberQuery } from './hymn-number';

// The number itself, then its lettered variants, then the numbers that one more digit gives.
const NUMBER_SUFFIXES = ['', ...'abcdefghijklmnopqrstuvwxyz0123456789'];

interface NumberedSong {
  slot: number;
  book: BookEntry;
}

export class HymnNumberIndex {
  private readonly songsByNumber = new Map<string, NumberedSong[]>();

  addSong(slot: number, books: BookEntry[]): void {
    for (const book of books) {
      const number = book.number.toLowerCase();
      if (!this.songsByNumber.has(number)) this.songsByNumber.set(number, []);
      this.songsByNumber.get(number)!.push({ slot, book });
    }
  }

  removeSong(slot: number, books: BookEntry[]): void {
    for (const book of books) {
      const number = book.number.toLowerCase();
      this.songsByNumber.set(
        number,
        this.listSongs(number).filter((song) => song.slot !== slot),
      );
    }
  }

  /** Returns one group of songs per number, best first: "11" gives 11, 11a, 110, 111 and so on. */
  findSongGroups({ number, bookText }: HymnNumberQuery): NumberedSong[][] {
    const isNamedBook = createBookNameMatcher(bookText);
    return NUMBER_SUFFIXES.map((suffix) =>
      this.listSongs(number + suffix).filter(({ book }) => isNamedBook(book.name)),
    );
  }

  private listSongs(number: string): NumberedSong[] {
    return this.songsByNumber.get(number) ?? [];
  }
}
