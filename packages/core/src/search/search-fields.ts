import type { Song } from '@stuti/types';
import { getLyricLines } from '../chart/lyrics';
import type { TermOptions } from './extract-terms';

export const SEARCH_FIELD_NAMES = ['title', 'lyrics', 'songwriter', 'artist'] as const;
export type SearchFieldName = (typeof SEARCH_FIELD_NAMES)[number];

export type SearchableText = Pick<
  Song,
  'title' | 'altTitles' | 'body' | 'variantLines' | 'songwriters' | 'artists'
>;

interface SearchField {
  getLines(song: SearchableText): string[];
  termOptions: TermOptions;
  candidateLimit: number;
  /** Matching stops at this many results, counting the better ones of earlier fields. */
  maxResultCount: number;
  /** Added to the cost of a match. It stays below VARIANT_COST, so exact words beat a near title. */
  rankPenalty: number;
}

const NAME_FIELD = {
  termOptions: { hashBits: 12, gramLength: 3, maxPrefixLength: 6 },
  candidateLimit: 1000,
  maxResultCount: 1000,
  rankPenalty: 5,
};

export const SEARCH_FIELDS: Record<SearchFieldName, SearchField> = {
  title: {
    getLines: (song) => [song.title, ...song.altTitles],
    termOptions: { hashBits: 14, gramLength: 4, maxPrefixLength: 7 },
    candidateLimit: 300,
    maxResultCount: 300,
    rankPenalty: 0,
  },
  lyrics: {
    getLines: (song) => [...getLyricLines(song.body), ...song.variantLines],
    termOptions: { hashBits: 16, gramLength: 5, maxPrefixLength: 0 },
    candidateLimit: 300,
    maxResultCount: 150,
    rankPenalty: 7,
  },
  songwriter: { ...NAME_FIELD, getLines: (song) => song.songwriters },
  artist: { ...NAME_FIELD, getLines: (song) => song.artists },
};
