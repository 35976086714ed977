import type { FileReport, SongRecord } from '@stuti/types';

export interface ReadSummary {
  fileCount: number;
  songCount: number;
  ambiguousCount: number;
  skipCount: number;
  errorCount: number;
}

interface SongStream {
  songs: AsyncIterable<SongRecord>;
  /** Grows as `songs` is consumed. */
  summary: ReadSummary;
}

/** Flattens reports into their songs, and counts what else they hold. */
export function streamSongs(
  reports: AsyncIterable<FileReport>,
  onReport?: (report: FileReport) => void,
): SongStream {
  const summary = { fileCount: 0, songCount: 0, ambiguousCount: 0, skipCount: 0, errorCount: 0 };
  async function* readSongs(): AsyncGenerator<SongRecord> {
    let previousPath: string | undefined;
    for await (const report of reports) {
      if (report.path !== previousPath) summary.fileCount += 1;
      previousPath = report.path;
      summary.songCount += report.songs.length;
      summary.ambiguousCount += report.ambiguousSongs.length;
      summary.skipCount += report.skips.length;
      summary.errorCount += report.errors.length;
      onReport?.(report);
      yield* report.songs;
    }
  }
  return { songs: readSongs(), summary };
}
