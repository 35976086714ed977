import path from 'node:path';
import type { FileReport } from '@stuti/types';
import type { ImportCounts } from '../catalog/import-songs';
import type { MergeSummary } from '../curation/duplicates/import-and-merge';
import type { ReadSummary } from '../song-files/read-summary';
import { formatConflict, formatCount, formatProblems } from '../song-files/report-messages';

const ERASE_LINE = '\r\x1b[K';
const LOG_INTERVAL_MS = 2000;

let lastProgressTime = -Infinity;

/** npm runs a script in the project's root, whichever directory the command was typed in. */
export function resolveTypedPath(typedPath: string): string {
  const directory = process.env.INIT_CWD ?? process.cwd();
  return directory === process.cwd() ? typedPath : path.resolve(directory, typedPath);
}

/** Rewrites one line on a terminal. A log file gets a line every few seconds. */
export function printProgress(message: string): void {
  if (process.stderr.isTTY) {
    process.stderr.write(ERASE_LINE + message);
  } else if (performance.now() - lastProgressTime >= LOG_INTERVAL_MS) {
    lastProgressTime = performance.now();
    console.error(message);
  }
}

export function clearProgress(): void {
  if (process.stderr.isTTY) process.stderr.write(ERASE_LINE);
}

export function printProblems(report: FileReport): void {
  for (const line of formatProblems(report)) {
    clearProgress();
    console.error(line);
  }
}

export function formatReadSummary(summary: ReadSummary): string {
  const { songCount, fileCount, skipCount, errorCount, ambiguousCount } = summary;
  const totals = `Read ${formatCount(songCount, 'song')} from ${formatCount(fileCount, 'file')}: ${skipCount} skipped, ${formatCount(errorCount + ambiguousCount, 'error')}.`;
  if (ambiguousCount === 0) return totals;
  return `${totals}\nLeft out ${formatCount(ambiguousCount, 'song')} of unclear language. Run the command on those files with --language <code>.`;
}

export function formatImportCounts({ added, updated, unchanged }: ImportCounts): string {
  return Object.entries({ added, updated, unchanged })
    .map(([outcome, count]) => `${count.toLocaleString('en')} ${outcome}`)
    .join(', ');
}

export function printMergeSummary(summary: MergeSummary): void {
  const { mergedCount, hiddenCopyCount, pendingPairCount, conflicts } = summary;
  for (const { id, title, conflict } of conflicts)
    console.error(formatConflict(id, title, conflict));
  if (mergedCount > 0) {
    console.log(`Merged ${formatCount(mergedCount, 'duplicate')}. Their ids open the kept songs.`);
  }
  if (hiddenCopyCount > 0) {
    console.log(
      `${formatCount(hiddenCopyCount, 'song')} hidden from the app, because an editor hid a song with the same words.`,
    );
  }
  if (pendingPairCount > 0) {
    console.log(
      `Editors have ${formatCount(pendingPairCount, 'doubtful pair')} to review at /editor/duplicates.`,
    );
  }
}

export function getExitCode({ songCount, errorCount, ambiguousCount }: ReadSummary): number {
  return songCount > 0 && errorCount + ambiguousCount === 0 ? 0 : 1;
}
