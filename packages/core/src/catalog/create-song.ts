import type { BookEntry, Song, SongRecord } from '@stuti/types';
import { v5 as createNameUuid } from 'uuid';
import { containsChords, parseChart } from '../chart/parse-chart';
import { inferKey, normalizeKey } from '../music/key';
import { foldDigits } from '../search/fold-text';
import { mapTopicsToFacets } from './facets';
import { normalizeTimeSignature } from './time-signature';

const SONG_ID_NAMESPACE = '6f1d0c52-8b0e-4a57-9d53-3c7e5a41b9e2';

interface CreateSongOptions {
  /** The recorded right to publish. Without it, a song of unknown rights is hidden. */
  permission?: string;
}

function removeDuplicates(names: string[] = []): string[] {
  return [...new Set(names.filter(Boolean))];
}

function normalizeBookEntry({ name, number }: BookEntry): BookEntry {
  return { name, number: foldDigits(number).replace(/^0+(?=\d)/, '') };
}

/**
 * Returns the record's id, or derives one that is the same on every import. A title and a hymn
 * number identify a song. A title alone does not, so without a number the body takes part.
 */
export function getSongId(record: SongRecord): string {
  if (record.id) return record.id.toLowerCase();
  const book = record.books?.find((entry) => entry.number);
  const identity = book ? [book.name, book.number] : [record.body];
  const name = JSON.stringify([record.language, record.source ?? '', record.title, ...identity]);
  return createNameUuid(new TextEncoder().encode(name), SONG_ID_NAMESPACE);
}

/** Fills in the defaults and the derived fields of a valid record. */
export function createSong(record: SongRecord, { permission }: CreateSongOptions = {}): Song {
  const hasChords = containsChords(record.body);
  const statedRights = record.rights ?? 'unknown';
  const rights = statedRights === 'unknown' && permission?.trim() ? 'permission' : statedRights;
  const topics = removeDuplicates(record.topics);
  return {
    id: getSongId(record),
    title: record.title,
    altTitles: removeDuplicates(record.altTitles),
    language: record.language,
    artists: removeDuplicates(record.artists),
    songwriters: removeDuplicates(record.songwriters),
    year: record.year ?? null,
    originalKey:
      normalizeKey(record.originalKey ?? '') ??
      (hasChords ? inferKey(parseChart(record.body)) : null),
    timeSignature: normalizeTimeSignature(record.timeSignature ?? ''),
    tempoBpm: record.tempoBpm ?? null,
    capo: record.capo ?? null,
    body: record.body,
    variantLines: record.variantLines ?? [],
    hasChords,
    order: record.order ?? [],
    topics,
    facets: mapTopicsToFacets(topics),
    books: (record.books ?? []).map(normalizeBookEntry),
    source: record.source || null,
    rights,
    copyright: record.copyright || null,
    status: rights === 'unknown' ? 'hidden' : 'published',
    updatedAt: new Date().toISOString(),
  };
}
