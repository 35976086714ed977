import type { Song, SongRecord, SongSummary } from './song';
import type { FileProblem, SongFormat } from './song-file';
import type { SongDraft } from './submissions';

export type RevisionKind =
  | 'import'
  | 'contribution'
  | 'correction'
  | 'edit'
  | 'hide'
  | 'restore'
  | 'revert'
  | 'merge'
  | 'unmerge';

export interface RevisionOptions {
  kind: RevisionKind;
  /** Null for a change that a command or a rule made. */
  editorId: string | null;
}

export interface SongRevision {
  kind: RevisionKind;
  editorName: string | null;
  /** The song after the change. Its `updatedAt` identifies the revision. */
  song: Song;
  previousSong: Song | null;
}

export interface EditorSong {
  song: Song;
  /** The recorded right to publish. */
  permission: string | null;
  /** The duplicates that were merged into the song, oldest first. */
  mergedSongs: SongSummary[];
}

export interface SongChangeRequest {
  baseUpdatedAt: string;
}

export interface SongEditRequest extends SongChangeRequest {
  songDraft: Partial<SongDraft>;
}

export interface SongRestoreRequest extends SongChangeRequest {
  /** Required when the song's rights are unknown. */
  permission?: string;
}

export interface SongRevertRequest extends SongChangeRequest {
  revisionUpdatedAt: string;
}

export interface HiddenSongQuery {
  q?: string;
  page?: number;
}

export type HiddenSong = SongSummary & Pick<Song, 'rights'>;

/** Why two similar songs were not merged automatically. */
export type DoubtReason =
  'partial_match' | 'language' | 'title' | 'chorus' | 'chords' | 'book' | 'edited' | 'size';

/** Why the changed file of a merged duplicate was not applied to the kept song. */
export type UpdateConflict = DoubtReason | 'rights';

export interface DuplicatePair {
  id: string;
  reason: DoubtReason;
  /** The first song was in the catalog before the second. */
  songs: [Song, Song];
}

export interface UploadedFile {
  path: string;
  bytes?: Uint8Array;
  /** Why the device sends no bytes. */
  problemCode?: 'file_too_large' | 'unreadable_file';
}

export type ImportStatus = 'preview' | 'importing' | 'imported' | 'undoing' | 'undone';

/** The outcomes of the entries whose songs are hidden after the import, whatever it wrote. */
export const HIDDEN_OUTCOMES = ['needs_permission', 'hidden_by_editor'] as const;

/** When a batch is undone, each entry that wrote a song becomes "undone" or "retained". */
export const IMPORT_ENTRY_OUTCOMES = [
  'added',
  'merged',
  'updated',
  'unchanged',
  ...HIDDEN_OUTCOMES,
  'conflict',
  'undone',
  'retained',
] as const;
export type ImportEntryOutcome = (typeof IMPORT_ENTRY_OUTCOMES)[number];

/** The songs of a batch whose text fits the same languages. */
export interface LanguageQuestion {
  /** Sorted ISO 639-1 codes. Empty when the text suggests no language. */
  candidates: string[];
  songCount: number;
  /** Null until every song of the group has the same language. */
  language: string | null;
  unansweredCount: number;
}

/** Names either a group, by its `candidates`, or one entry. */
export interface LanguageAnswer {
  language: string;
  candidates?: string[];
  entryIndex?: number;
}

export interface ImportBatch {
  id: string;
  name: string;
  status: ImportStatus;
  permission: string | null;
  editorName: string | null;
  createdAt: string;
  fileCount: number;
  songCount: number;
}

export interface ImportBatchDetail extends ImportBatch {
  problemCount: number;
  unknownRightsCount: number;
  outcomeCounts: Partial<Record<ImportEntryOutcome, number>>;
  languageQuestions: LanguageQuestion[];
}

/** One song or one problem of an uploaded file. */
export interface ImportEntry {
  /** The zero-based position in the batch. */
  index: number;
  path: string;
  format: SongFormat | null;
  title: string | null;
  language: string | null;
  /** Not null when the file leaves the song's language open. */
  candidates: string[] | null;
  hasUnknownRights: boolean;
  problem: FileProblem | null;
  outcome: ImportEntryOutcome | null;
  /** Not null when the outcome is "conflict". */
  conflict: UpdateConflict | null;
  songId: string | null;
}

export interface ImportEntryDetail extends ImportEntry {
  /** The song as it was read. Null for a problem, and once the song is imported. */
  record: Omit<SongRecord, 'language'> | null;
}

export const IMPORT_ENTRY_FILTERS = [
  'all',
  'problems',
  'ambiguous',
  'hidden',
  'conflict',
  'merged',
  'retained',
] as const;
export type ImportEntryFilter = (typeof IMPORT_ENTRY_FILTERS)[number];

export interface ImportEntryQuery {
  filter?: ImportEntryFilter;
  page?: number;
}

export interface ExportPage {
  songs: SongRecord[];
  /** An estimate, from 0 to 1. */
  progress: number;
  /** The cursor of the next page. Null on the last page. */
  nextCursor: string | null;
}
