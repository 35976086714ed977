import type {
  DuplicatePair,
  EditorSong,
  ExportPage,
  HiddenSong,
  HiddenSongQuery,
  ImportBatch,
  ImportBatchDetail,
  ImportEntry,
  ImportEntryDetail,
  ImportEntryQuery,
  LanguageAnswer,
  Page,
  SongChangeRequest,
  SongEditRequest,
  SongRestoreRequest,
  SongRevertRequest,
  SongRevision,
  UploadedFile,
} from '@stuti/types';

export interface SongEditingApi {
  /** Finds hidden songs too. A merged id gives the kept song. */
  getSong(songId: string): Promise<EditorSong>;
  editSong(songId: string, request: SongEditRequest): Promise<EditorSong>;
  hideSong(songId: string, request: SongChangeRequest): Promise<EditorSong>;
  restoreSong(songId: string, request: SongRestoreRequest): Promise<EditorSong>;
  /** Also separates the songs that were merged in after that revision. */
  revertSong(songId: string, request: SongRevertRequest): Promise<EditorSong>;
  separateSong(songId: string, duplicateId: string): Promise<EditorSong>;
  listRevisions(songId: string, page?: number): Promise<Page<SongRevision>>;
  listHiddenSongs(query?: HiddenSongQuery): Promise<Page<HiddenSong>>;
  exportSongs(cursor?: string): Promise<ExportPage>;
}

export interface DuplicateApi {
  listPairs(page?: number): Promise<Page<DuplicatePair>>;
  mergePair(pairId: string, keptSongId: string): Promise<EditorSong>;
  /** Keeps the songs apart, in later imports too. */
  dismissPair(pairId: string): Promise<void>;
}

export interface ImportApi {
  listBatches(page?: number): Promise<Page<ImportBatch>>;
  createBatch(name: string): Promise<ImportBatchDetail>;
  getBatch(batchId: string): Promise<ImportBatchDetail>;
  deleteBatch(batchId: string): Promise<void>;
  addFiles(
    batchId: string,
    files: UploadedFile[],
    signal?: AbortSignal,
  ): Promise<ImportBatchDetail>;
  listEntries(batchId: string, query?: ImportEntryQuery): Promise<Page<ImportEntry>>;
  getEntry(batchId: string, index: number): Promise<ImportEntryDetail>;
  setLanguage(batchId: string, answer: LanguageAnswer): Promise<ImportBatchDetail>;
  /** Imports the next songs. Repeat it while the status is "importing". */
  runImportStep(batchId: string, permission?: string): Promise<ImportBatchDetail>;
  /** Undoes the next songs. Repeat it while the status is "undoing". */
  runUndoStep(batchId: string): Promise<ImportBatchDetail>;
}

/** Every call needs an editor. */
export type CurationApi = SongEditingApi & DuplicateApi & ImportApi;
