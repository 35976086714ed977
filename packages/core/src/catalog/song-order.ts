import type { BookEntry, Song, SongQuery } from '@stuti/types';
import { foldText } from '../search/fold-text';
import { compareHymnNumbers } from '../search/hymn-number';
import { getScriptId } from '../search/indic-letters';

/** What the catalog index keeps of each song, for ordering and for hymn numbers. */
export interface CatalogEntry {
  id: string;
  sortTitle: string;
  scriptId: number;
  year: number | null;
  books: BookEntry[];
}

type EntryComparator = (left: CatalogEntry, right: CatalogEntry) => number;

const UNKNOWN_YEAR = 9999;

export function createCatalogEntry({
  id,
  title,
  body,
  year,
  books,
}: Pick<Song, 'id' | 'title' | 'body' | 'year' | 'books'>): CatalogEntry {
  const sortTitle = foldText(title)
    .split(/[\s!-/:-@[-_{-¿\u2010-\u2027]+/)
    .filter(Boolean)
    .join(' ');
  return { id, sortTitle, scriptId: getScriptId(title) || getScriptId(body), year, books };
}

// Code point order is alphabetical in Indic scripts, and the same on the server and on phones.
function compareText(left: string, right: string): number {
  return left < right ? -1 : Number(left > right);
}

export const compareByTitle: EntryComparator = (left, right) =>
  compareText(left.sortTitle, right.sortTitle) || compareText(left.id, right.id);

const compareByYear: EntryComparator = (left, right) =>
  (left.year ?? UNKNOWN_YEAR) - (right.year ?? UNKNOWN_YEAR) || compareByTitle(left, right);

export function getComparator({ sort, book }: SongQuery): EntryComparator {
  if (sort === 'year') return compareByYear;
  if (sort !== 'number' || !book) return compareByTitle;
  const getNumber = ({ books }: CatalogEntry): string =>
    books.find(({ name }) => name === book)?.number ?? '';
  return (left, right) =>
    compareHymnNumbers(getNumber(left), getNumber(right)) || compareByTitle(left, right);
}
