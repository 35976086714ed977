import { SongFileError } from './song-file-error';

/** Written into every export. A file that states no version has version 1. */
export const FORMAT_VERSION = 1;

export function assertFormatVersion(version: unknown): void {
  if (version === undefined || Number(version) <= FORMAT_VERSION) return;
  const message = `Format version ${version} needs a newer release; this one reads ${FORMAT_VERSION}.`;
  throw new SongFileError('unsupported_version', message);
}
