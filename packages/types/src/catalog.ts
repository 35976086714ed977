import type { BookEntry, Facet, SongSummary } from './song';

export const SEARCH_SCOPES = ['all', 'title', 'lyrics', 'songwriter', 'artist', 'year'] as const;
export type SearchScope = (typeof SEARCH_SCOPES)[number];

/** "number" orders by hymn number and needs the `book` filter. */
export const SONG_SORTS = ['title', 'year', 'number'] as const;
export type SongSort = (typeof SONG_SORTS)[number];

export const SONG_PAGE_SIZE = 30;

/** Query parameters of `GET /songs`. A song must have every `facet` and any one `lang`. */
export interface SongQuery {
  q?: string;
  scope?: SearchScope;
  lang?: string[];
  year?: number;
  /** Facet ids or slugs. */
  facet?: string[];
  key?: string;
  time?: string;
  book?: string;
  sort?: SongSort;
  page?: number;
}

export type SongFilters = Pick<SongQuery, 'lang' | 'year' | 'facet' | 'key' | 'time' | 'book'>;

/** UTF-16 offsets; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export interface Snippet {
  text: string;
  ranges: TextRange[];
}

export interface SongResult extends SongSummary {
  snippet?: Snippet;
  titleRanges?: TextRange[];
  /** The entry that matched a hymn number query. */
  matchedBook?: BookEntry;
}

export interface FacetCount extends Facet {
  songCount: number;
}

export interface ValueCount {
  value: string;
  songCount: number;
}

/** Response of `GET /facets`: the facet list, and the other values that songs can be filtered by. */
export interface FacetListing {
  items: FacetCount[];
  total: number;
  page: number;
  keys: ValueCount[];
  timeSignatures: ValueCount[];
  books: ValueCount[];
  languages: ValueCount[];
}
