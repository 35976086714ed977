import type { LanguageDownload, Page, SongChanges } from '@stuti/types';

export interface DownloadApi {
  listLanguages(): Promise<Page<LanguageDownload>>;
  /** Cursor 0 starts a download, and the returned cursor continues or updates it. */
  getChanges(language: string, cursor: number, signal?: AbortSignal): Promise<SongChanges>;
}
