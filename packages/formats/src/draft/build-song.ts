import { parseSongYear } from '@stuti/core/catalog/catalog-field-schemas';
import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '@stuti/core/catalog/song-record-schema';
import { normalizeTimeSignature } from '@stuti/core/catalog/time-signature';
import type { BookEntry, SongRecord, SongRights } from '@stuti/types';
import { assertFormatVersion } from '../format-version';
import { buildChart } from './build-chart';
import { splitList, splitNames } from './credits';
import { groupFields, type FieldValues } from './draft-fields';
import type { SongDraft } from './song-draft';

/** A song as its file states it. `title` and `language` may be missing, and nothing is validated. */
export type ParsedSong = Partial<SongRecord> & Pick<SongRecord, 'body'>;

const PUBLIC_DOMAIN_PATTERN = /^(?:© ?)?public domain\.?$/i;
const UNNAMED_BOOK = 'Hymnal';

/** Applies the rules that all formats share. Values that the file lacks are left out. */
export function buildSong(draft: SongDraft): ParsedSong {
  const values = groupFields(draft.fields);
  assertFormatVersion(values.formatVersion?.[0]);
  const [title, ...otherTitles] = values.title ?? [];
  const copyright = values.copyright?.join('; ');
  const isPublicDomain = PUBLIC_DOMAIN_PATTERN.test(copyright ?? '');
  const statedRights = values.rights?.[0] as SongRights | undefined;
  const { body, ...chartFields } = buildChart(draft.sections, values);
  const metadata = omitEmptyValues({
    id: values.id?.[0],
    title,
    altTitles: removeDuplicates([...otherTitles, ...(values.altTitle ?? [])]).filter(
      (altTitle) => altTitle !== title,
    ),
    language: values.language?.[0],
    ...readLists(values),
    year: parseSongYear(/\d{4}/.exec(values.year?.[0] ?? '')?.[0] ?? ''),
    timeSignature: normalizeTimeSignature(values.time?.[0] ?? ''),
    tempoBpm: readTempo(values.tempo?.[0] ?? ''),
    books: [...(draft.books ?? []), ...readBooks(values)],
    source: values.source?.[0],
    rights: statedRights ?? (isPublicDomain ? 'public-domain' : undefined),
    copyright,
    variantLines: values.variantLine,
    ...chartFields,
  });
  return { ...metadata, body };
}

function readLists(values: FieldValues): Pick<SongRecord, 'artists' | 'songwriters' | 'topics'> {
  const { artist = [], songwriter = [], topic = [] } = values;
  // An export has one item per field; other programs pack several into one.
  if (values.formatVersion) return { artists: artist, songwriters: songwriter, topics: topic };
  return {
    artists: removeDuplicates(artist.flatMap((text) => splitList(text, /[;|]/))),
    songwriters: removeDuplicates(songwriter.flatMap(splitNames)),
    topics: removeDuplicates(topic.flatMap(splitTopics)),
  };
}

/** OpenSong puts a group before its topics: "God: Assurance/Grace". */
function splitTopics(text: string): string[] {
  return text.split(';').flatMap((group) => splitList(group.replace(/^[^:]*:/, ''), /[,/|]/));
}

function readTempo(text: string): number | undefined {
  const tempoBpm = Number(/\d+/.exec(text)?.[0]);
  return tempoBpm >= MIN_TEMPO_BPM && tempoBpm <= MAX_TEMPO_BPM ? tempoBpm : undefined;
}

function readBooks({ book = [], number = [], bookEntry }: FieldValues): BookEntry[] {
  if (bookEntry) {
    return bookEntry.map((entry) => {
      const separatorIndex = entry.lastIndexOf('#');
      return {
        name: entry.slice(0, separatorIndex).trim(),
        number: entry.slice(separatorIndex + 1),
      };
    });
  }
  if (book.length === 0) return number.flatMap(readHymnNumber);
  const names = book.flatMap((text) => splitList(text, /[,;]/));
  return names.map((name, index) => ({ name, number: number[index] ?? '' }));
}

/** OpenSong has one field for a number, which people often type after the name of its book. */
function readHymnNumber(text: string): BookEntry[] {
  const match = /\b\d{1,6}[a-z]?$/i.exec(text);
  if (!match) return [];
  const name = text
    .slice(0, match.index)
    .replace(/[#:,] ?$/, '')
    .trim();
  return [{ name: name || UNNAMED_BOOK, number: match[0] }];
}

function removeDuplicates(items: string[]): string[] {
  return [...new Set(items)];
}

function omitEmptyValues(song: Partial<SongRecord>): Partial<SongRecord> {
  return Object.fromEntries(
    Object.entries(song).filter(([, value]) => (Array.isArray(value) ? value.length > 0 : value)),
  );
}
