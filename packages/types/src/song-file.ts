import type { SongRecord } from './song';

export type SongFormat =
  | 'json-lines'
  | 'chordpro'
  | 'onsong'
  | 'chords-over-lyrics'
  | 'plain-text'
  | 'openlyrics'
  | 'opensong'
  | 'songselect'
  | 'videopsalm'
  | 'openlp';

export const EXPORT_FORMATS = ['jsonl', 'chordpro', 'openlyrics'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const EXPORT_FORMAT_NAMES: Record<ExportFormat, string> = {
  chordpro: 'ChordPro',
  openlyrics: 'OpenLyrics',
  jsonl: 'JSON Lines',
};

/** The input holds no song, so nothing is lost by skipping it. */
export const FILE_SKIP_CODES = ['no_lyrics', 'unsupported_format'] as const;

export type FileProblemCode =
  | (typeof FILE_SKIP_CODES)[number]
  | 'file_too_large'
  | 'archive_too_large'
  | 'nested_archive'
  | 'unreadable_file'
  | 'malformed_file'
  | 'unsupported_version'
  | 'invalid_song';

export interface FileProblem {
  code: FileProblemCode;
  /** Technical English. Screens translate `code` instead. */
  message: string;
  /** One-based. Absent for formats without lines, and for problems of a whole file. */
  line?: number;
  title?: string;
}

/** A valid song that can be imported once a person names its language. */
export interface AmbiguousSong {
  song: Omit<SongRecord, 'language'>;
  /** ISO 639-1 codes, likeliest first. Empty when the text suggests no language. */
  candidates: string[];
  line?: number;
}

export interface FileReport {
  /** The file's name, or "archive.zip/entry.cho" for an entry of an archive. */
  path: string;
  format: SongFormat | null;
  /** The file was written by this app. */
  isExport?: boolean;
  songs: SongRecord[];
  ambiguousSongs: AmbiguousSong[];
  skips: FileProblem[];
  errors: FileProblem[];
}
