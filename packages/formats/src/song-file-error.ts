import type { FileProblem, FileProblemCode } from '@stuti/types';
import { formatMegabytes } from './limits';

export class SongFileError extends Error {
  constructor(
    readonly code: FileProblemCode,
    message: string,
    readonly line?: number,
  ) {
    super(message);
  }
}

export function assertFileSize(byteCount: number, maxByteCount: number): void {
  if (byteCount <= maxByteCount) return;
  const message = `The size is over the limit of ${formatMegabytes(maxByteCount)}.`;
  throw new SongFileError('file_too_large', message);
}

/** Parser libraries throw their own error types, each of which means a malformed file. */
export function toFileProblem(error: unknown): FileProblem {
  if (error instanceof SongFileError) {
    return { code: error.code, message: error.message, line: error.line };
  }
  return { code: 'malformed_file', message: error instanceof Error ? error.message : `${error}` };
}

export function createUnsupportedError(): SongFileError {
  return new SongFileError('unsupported_format', 'The file is not in a supported song format.');
}
