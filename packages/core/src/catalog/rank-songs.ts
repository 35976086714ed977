import type { BookEntry, SongQuery } from '@stuti/types';
import type { TypedFastBitSet } from 'typedfastbitset';
import { parseHymnNumberQuery, type HymnNumberQuery } from '../search/hymn-number';
import type { HymnNumberIndex } from '../search/hymn-number-index';
import { SEARCH_FIELD_NAMES, type SearchFieldName } from '../search/search-fields';
import { parseSearchQuery } from '../search/search-query';
import type { FieldMatch, SongTextIndex } from '../search/song-text-index';
import { parseSongYear } from './catalog-field-schemas';
import type { FilterIndex } from './filter-index';
import { compareByTitle, type CatalogEntry } from './song-order';

/** A query in an Indic script prefers songs in that script to the same sounds in another. */
const OTHER_SCRIPT_PENALTY = 12;

export interface CatalogParts {
  /** By slot. Null marks a free slot. */
  entries: (CatalogEntry | null)[];
  filters: FilterIndex;
  numbers: HymnNumberIndex;
  texts: SongTextIndex;
}

export interface RankedSong {
  slot: number;
  match?: FieldMatch;
  book?: BookEntry;
}

function rankByText(
  { entries, texts }: CatalogParts,
  text: string,
  fields: readonly SearchFieldName[],
  allowedSlots: TypedFastBitSet,
): RankedSong[] {
  const query = parseSearchQuery(text);
  if (!query) return [];
  let matches = texts.findMatches(query, fields, allowedSlots);
  if (matches.length === 0 && fields.length > 1 && query.words.length > 1) {
    matches = texts.findTitleAndCreditMatches(query, allowedSlots);
  }
  const getRank = ({ slot, rank }: FieldMatch): number =>
    query.scriptId && query.scriptId !== entries[slot]!.scriptId
      ? rank + OTHER_SCRIPT_PENALTY
      : rank;
  return matches
    .sort(
      (left, right) =>
        getRank(left) - getRank(right) || compareByTitle(entries[left.slot]!, entries[right.slot]!),
    )
    .map((match) => ({ slot: match.slot, match }));
}

function rankByNumber(
  { entries, numbers }: CatalogParts,
  query: HymnNumberQuery,
  allowedSlots: TypedFastBitSet,
): RankedSong[] {
  return numbers
    .findSongGroups(query)
    .flatMap((songs) =>
      songs
        .filter(({ slot }) => allowedSlots.has(slot))
        .sort((left, right) => compareByTitle(entries[left.slot]!, entries[right.slot]!)),
    );
}

function rankByYear(
  { entries, filters }: CatalogParts,
  text: string,
  allowedSlots: TypedFastBitSet,
): RankedSong[] {
  const year = parseSongYear(text);
  if (year === null) return [];
  const slots = filters.selectSlots({ year }).new_intersection(allowedSlots).array();
  return slots
    .sort((left, right) => compareByTitle(entries[left]!, entries[right]!))
    .map((slot) => ({ slot }));
}

function rankInAllScopes(
  parts: CatalogParts,
  text: string,
  allowedSlots: TypedFastBitSet,
): RankedSong[] {
  const numberQuery = parseHymnNumberQuery(text);
  if (!numberQuery) return rankByText(parts, text, SEARCH_FIELD_NAMES, allowedSlots);
  // A number alone is not searched in lyrics, where digits are repeat marks.
  const fields = numberQuery.bookText ? SEARCH_FIELD_NAMES : (['title'] as const);
  return [
    ...rankByNumber(parts, numberQuery, allowedSlots),
    ...rankByYear(parts, text, allowedSlots),
    ...rankByText(parts, text, fields, allowedSlots),
  ];
}

/** Lists the songs that match `q` and pass the filters, best first, each once. */
export function rankSongs(parts: CatalogParts, query: SongQuery): RankedSong[] {
  const { q: text = '', scope = 'all' } = query;
  const allowedSlots = parts.filters.selectSlots(query);
  if (scope === 'year') return rankByYear(parts, text, allowedSlots);
  const songs =
    scope === 'all'
      ? rankInAllScopes(parts, text, allowedSlots)
      : rankByText(parts, text, [scope], allowedSlots);
  const seenSlots = new Set<number>();
  return songs.filter(({ slot }) => !seenSlots.has(slot) && seenSlots.add(slot));
}
