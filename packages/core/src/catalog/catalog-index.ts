import {
  SONG_PAGE_SIZE,
  type BookEntry,
  type FacetListing,
  type Page,
  type SongFilters,
  type SongQuery,
} from '@stuti/types';
import { HymnNumberIndex } from '../search/hymn-number-index';
import type { SearchableText, SearchFieldName } from '../search/search-fields';
import type { MatchedWords } from '../search/snippet';
import { SongTextIndex, type SongTextSnapshot } from '../search/song-text-index';
import { FilterIndex, type FilterableSong, type FilterSnapshot } from './filter-index';
import { rankSongs, type CatalogParts, type RankedSong } from './rank-songs';
import { createCatalogEntry, getComparator, type CatalogEntry } from './song-order';

/** Increase this when sound codes, terms or the snapshot's layout change; devices then reindex. */
export const CATALOG_SNAPSHOT_VERSION = 1;

export type IndexableSong = { id: string } & SearchableText & FilterableSong;

export interface SongHit {
  id: string;
  match?: { field: SearchFieldName; words: MatchedWords };
  book?: BookEntry;
}

export interface CatalogSnapshot {
  entries: (CatalogEntry | null)[];
  filters: FilterSnapshot;
  texts: SongTextSnapshot;
}

/**
 * Searches, filters, sorts and counts published songs in memory, on the server and on devices.
 * It answers with ids; the caller loads those songs from its own storage.
 */
export class CatalogIndex {
  private readonly parts: CatalogParts;
  private readonly slotsById = new Map<string, number>();
  private readonly freeSlots: number[] = [];
  /** Slots in each order that was requested since the latest change. */
  private readonly sortedSlots = new Map<string, number[]>();

  constructor(snapshot?: CatalogSnapshot) {
    this.parts = {
      entries: snapshot?.entries ?? [],
      filters: new FilterIndex(snapshot?.filters),
      numbers: new HymnNumberIndex(),
      texts: new SongTextIndex(snapshot?.texts),
    };
    this.parts.entries.forEach((entry, slot) => {
      if (entry) this.slotsById.set(entry.id, slot);
      else this.freeSlots.push(slot);
      this.parts.numbers.addSong(slot, entry?.books ?? []);
    });
  }

  setSong(song: IndexableSong): void {
    const slot = this.slotsById.get(song.id) ?? this.freeSlots.pop() ?? this.parts.entries.length;
    this.slotsById.set(song.id, slot);
    this.writeSlot(slot, song);
  }

  removeSong(id: string): void {
    const slot = this.slotsById.get(id);
    if (slot === undefined) return;
    this.slotsById.delete(id);
    this.freeSlots.push(slot);
    this.writeSlot(slot, null);
  }

  findSongs(query: SongQuery): Page<SongHit> {
    const page = query.page ?? 1;
    const end = page * SONG_PAGE_SIZE;
    const { songs, total } = query.q?.trim()
      ? this.searchSongs(query, end)
      : this.browseSongs(query, end);
    return { items: songs.map((song) => this.createHit(song)), total, page };
  }

  getFacets(filters: SongFilters): FacetListing {
    return this.parts.filters.getFacets(filters);
  }

  serialize(): CatalogSnapshot {
    const { entries, filters, texts } = this.parts;
    return { entries: [...entries], filters: filters.serialize(), texts: texts.serialize() };
  }

  private writeSlot(slot: number, song: IndexableSong | null): void {
    this.parts.numbers.removeSong(slot, this.parts.entries[slot]?.books ?? []);
    this.parts.numbers.addSong(slot, song?.books ?? []);
    this.parts.entries[slot] = song && createCatalogEntry(song);
    this.parts.filters.setSong(slot, song);
    this.parts.texts.setSong(slot, song);
    this.sortedSlots.clear();
  }

  private createSlotComparator(query: SongQuery): (left: number, right: number) => number {
    const { entries } = this.parts;
    const compareEntries = getComparator(query);
    return (left, right) => compareEntries(entries[left]!, entries[right]!);
  }

  private searchSongs(query: SongQuery, end: number): { songs: RankedSong[]; total: number } {
    const songs = rankSongs(this.parts, query);
    if (query.sort) {
      const compareSlots = this.createSlotComparator(query);
      songs.sort((left, right) => compareSlots(left.slot, right.slot));
    }
    return { songs: songs.slice(end - SONG_PAGE_SIZE, end), total: songs.length };
  }

  private browseSongs(query: SongQuery, end: number): { songs: RankedSong[]; total: number } {
    const allowedSlots = this.parts.filters.selectSlots(query);
    const total = allowedSlots.size();
    const sortedSlots = total > end - SONG_PAGE_SIZE ? this.getSortedSlots(query) : [];
    const songs: RankedSong[] = [];
    for (let index = 0, position = 0; index < sortedSlots.length && position < end; index++) {
      const slot = sortedSlots[index];
      if (allowedSlots.has(slot) && position++ >= end - SONG_PAGE_SIZE) songs.push({ slot });
    }
    return { songs, total };
  }

  private getSortedSlots({ sort = 'title', book }: SongQuery): number[] {
    const order = { sort, book: sort === 'number' ? book : undefined };
    const cacheKey = JSON.stringify(order);
    if (!this.sortedSlots.has(cacheKey)) {
      const slots = this.parts.filters.selectSlots(order).array();
      this.sortedSlots.set(cacheKey, slots.sort(this.createSlotComparator(order)));
    }
    return this.sortedSlots.get(cacheKey)!;
  }

  private createHit({ slot, match, book }: RankedSong): SongHit {
    return {
      id: this.parts.entries[slot]!.id,
      match: match && { field: match.field, words: this.parts.texts.locateWords(match) },
      book,
    };
  }
}
