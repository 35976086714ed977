import type { FacetListing, Song, SongFilters, ValueCount } from '@stuti/types';
import { TypedFastBitSet } from 'typedfastbitset';
import { createSinglePage } from '../api/paging';
import { normalizeKey } from '../music/key';
import { FACETS, findFacet } from './facets';
import { normalizeTimeSignature } from './time-signature';

const FILTER_NAMES = ['lang', 'year', 'facet', 'key', 'time', 'book'] as const;
type FilterName = (typeof FILTER_NAMES)[number];

export type FilterableSong = Pick<
  Song,
  'language' | 'year' | 'facets' | 'originalKey' | 'timeSignature' | 'books'
>;

export type FilterSnapshot = [name: FilterName, value: string, slots: number[]][];

const NO_SLOTS = new TypedFastBitSet();
const MAX_CACHED_LISTING_COUNT = 200;

function getSongValues(song: FilterableSong): Record<FilterName, (string | number | null)[]> {
  return {
    lang: [song.language],
    year: [song.year],
    facet: song.facets.map((facet) => facet.slug),
    key: [song.originalKey],
    time: [song.timeSignature],
    book: song.books.map((book) => book.name),
  };
}

/** Lists the conditions that a song must all meet, each by having any one of its values. */
function listConditions({
  lang,
  year,
  facet = [],
  key,
  time,
  book,
}: SongFilters): [FilterName, string[]][] {
  const conditions = facet.map((value): [FilterName, string[]] => [
    'facet',
    [findFacet(value)?.slug ?? value],
  ]);
  if (lang?.length) conditions.push(['lang', lang]);
  if (year) conditions.push(['year', [String(year)]]);
  if (key) conditions.push(['key', [normalizeKey(key) ?? key]]);
  if (time) conditions.push(['time', [normalizeTimeSignature(time) ?? time]]);
  if (book) conditions.push(['book', [book]]);
  return conditions;
}

/** One bit set per filter value, so that filtering and counting never visit songs one by one. */
export class FilterIndex {
  private readonly allSlots = new TypedFastBitSet();
  private readonly slotSets = new Map(
    FILTER_NAMES.map((name) => [name, new Map<string, TypedFastBitSet>()]),
  );
  /** Counting takes time in proportion to the catalog, and most callers use the same filters. */
  private readonly cachedListings = new Map<string, FacetListing>();

  constructor(snapshot: FilterSnapshot = []) {
    for (const [name, value, slots] of snapshot) {
      for (const slot of slots) this.addValue(slot, name, value);
    }
  }

  /** Null clears the slot. */
  setSong(slot: number, song: FilterableSong | null): void {
    this.cachedListings.clear();
    if (this.allSlots.has(slot)) {
      this.allSlots.remove(slot);
      this.slotSets.forEach((sets) => sets.forEach((slots) => slots.remove(slot)));
    }
    if (!song) return;
    const values = getSongValues(song);
    for (const name of FILTER_NAMES) {
      for (const value of values[name])
        if (value !== null) this.addValue(slot, name, String(value));
    }
  }

  /** The caller must not change the result. */
  selectSlots(filters: SongFilters): TypedFastBitSet {
    return listConditions(filters).reduce((selectedSlots, [name, values]) => {
      const sets = values.map((value) => this.getSets(name).get(value) ?? NO_SLOTS);
      return selectedSlots.new_intersection(sets.reduce((union, slots) => union.new_union(slots)));
    }, this.allSlots);
  }

  /** The caller must not change the result. */
  getFacets(filters: SongFilters): FacetListing {
    const cacheKey = JSON.stringify(listConditions(filters));
    if (!this.cachedListings.has(cacheKey)) {
      if (this.cachedListings.size >= MAX_CACHED_LISTING_COUNT) this.cachedListings.clear();
      this.cachedListings.set(cacheKey, this.countFacets(filters));
    }
    return this.cachedListings.get(cacheKey)!;
  }

  serialize(): FilterSnapshot {
    return FILTER_NAMES.flatMap((name) =>
      [...this.getSets(name)].map(([value, slots]): FilterSnapshot[number] => [
        name,
        value,
        slots.array(),
      ]),
    );
  }

  private getSets(name: FilterName): Map<string, TypedFastBitSet> {
    return this.slotSets.get(name)!;
  }

  private addValue(slot: number, name: FilterName, value: string): void {
    const sets = this.getSets(name);
    if (!sets.has(value)) sets.set(value, new TypedFastBitSet());
    sets.get(value)!.add(slot);
    this.allSlots.add(slot);
  }

  private countFacets(filters: SongFilters): FacetListing {
    // A song has one language, key and time, so their counts show what switching would give.
    const countAlternatives = (name: FilterName): ValueCount[] =>
      this.countValues(name, { ...filters, [name]: undefined });
    const facetCounts = this.countValues('facet', filters);
    const items = FACETS.flatMap((facet) => {
      const count = facetCounts.find(({ value }) => value === facet.slug);
      return count ? { ...facet, songCount: count.songCount } : [];
    });
    return {
      ...createSinglePage(items),
      keys: countAlternatives('key'),
      timeSignatures: countAlternatives('time'),
      books: countAlternatives('book'),
      languages: countAlternatives('lang'),
    };
  }

  /** Lists the values that have songs, the most frequent first. */
  private countValues(name: FilterName, filters: SongFilters): ValueCount[] {
    const selectedSlots = this.selectSlots(filters);
    return [...this.getSets(name)]
      .map(([value, slots]) => ({ value, songCount: slots.intersection_size(selectedSlots) }))
      .filter(({ songCount }) => songCount > 0)
      .sort(
        (left, right) => right.songCount - left.songCount || (left.value < right.value ? -1 : 1),
      );
  }
}
