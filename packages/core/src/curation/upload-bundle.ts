import type { FileReport, UploadedFile } from '@stuti/types';

// An upload is a zip of the chosen files. An optional prefix keeps two files of one name apart,
// and marks a file that the device could not send.
const ENTRY_NAME_PATTERN = /^(?:#\d+(file_too_large|unreadable_file)?\/)?([^]*)$/;

export function formatEntryName({ path, problemCode }: UploadedFile, index: number): string {
  return `#${index}${problemCode ?? ''}/${path}`;
}

export function parseEntryName(entryName: string): UploadedFile {
  const [, problemCode, path] = ENTRY_NAME_PATTERN.exec(entryName)!;
  return { path, problemCode: problemCode as UploadedFile['problemCode'] };
}

/** A report without songs, which holds the file's problem if it has one. */
export function createUnreadReport({ path, problemCode }: UploadedFile): FileReport {
  const errors = problemCode ? [{ code: problemCode, message: 'The file was not uploaded.' }] : [];
  return { path, format: null, songs: [], ambiguousSongs: [], skips: [], errors };
}
