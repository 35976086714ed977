import { FACET_TYPES, type FacetListing, type FacetType, type ValueCount } from '@stuti/types';
import type { SongFilter } from './song-filters';

export type FilterGroup = FacetType | 'key' | 'time' | 'book' | 'lang';
export type FilterOption = SongFilter & ValueCount;

export const CATEGORY_GROUPS: FilterGroup[] = [...FACET_TYPES, 'key', 'time'];

const LISTING_FIELDS = {
  key: 'keys',
  time: 'timeSignatures',
  book: 'books',
  lang: 'languages',
} as const;

function isFacetType(group: FilterGroup): group is FacetType {
  return !(group in LISTING_FIELDS);
}

export function getFilterOptions(listing: FacetListing, group: FilterGroup): FilterOption[] {
  if (!isFacetType(group)) {
    return listing[LISTING_FIELDS[group]].map((count) => ({ ...count, parameter: group }));
  }
  return listing.items
    .filter(({ type }) => type === group)
    .map(({ slug, songCount }) => ({ parameter: 'facet', value: slug, songCount }));
}
