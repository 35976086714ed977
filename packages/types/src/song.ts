export const FACET_TYPES = ['occasion', 'theme', 'mood', 'genre'] as const;
export type FacetType = (typeof FACET_TYPES)[number];

export interface Facet {
  id: string;
  type: FacetType;
  /** Stable identifier for URLs and translation keys, such as "good-friday". */
  slug: string;
  name: string;
}

export interface BookEntry {
  name: string;
  /** A string, because hymn books have numbers such as "12a". */
  number: string;
}

/** "permission": an operator, editor or contributor recorded the right to publish. */
export const SONG_RIGHTS = ['public-domain', 'permission', 'unknown'] as const;
export type SongRights = (typeof SONG_RIGHTS)[number];

export type SongStatus = 'published' | 'hidden';

/** The fields that a list row shows. */
export interface SongSummary {
  id: string;
  title: string;
  /** ISO 639-1 code. */
  language: string;
  artists: string[];
  songwriters: string[];
  year: number | null;
  /** ASCII key name, such as "Bb" or "F#m". */
  originalKey: string | null;
  books: BookEntry[];
  hasChords: boolean;
}

export interface Song extends SongSummary {
  altTitles: string[];
  timeSignature: string | null;
  tempoBpm: number | null;
  /** The capo fret that the source's chords were written for. `body` is in the sounding key. */
  capo: number | null;
  /** Bracket chord format with section markers: "{verse 1}\n[G]Sing". */
  body: string;
  /** Lines that a merged duplicate words differently. They are searched, and not drawn. */
  variantLines: string[];
  /** Section names as sung. Empty when the song states no order. */
  order: string[];
  topics: string[];
  facets: Facet[];
  source: string | null;
  rights: SongRights;
  copyright: string | null;
  status: SongStatus;
  updatedAt: string;
}

/** One line of a song file, and the output of every file reader. */
export type SongRecord = Pick<Song, 'title' | 'language' | 'body'> &
  Partial<Omit<Song, 'facets' | 'hasChords' | 'status' | 'updatedAt'>>;

/** Lyrics in their own script, in Latin letters, or both. */
export type LyricScript = 'native' | 'latin' | 'both';
