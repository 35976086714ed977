import { importSongPaths } from '../song-files/import-song-paths';
import { formatCount } from '../song-files/report-messages';
import { runWithDatabase } from './run-with-database';
import {
  clearProgress,
  formatImportCounts,
  formatReadSummary,
  getExitCode,
  printMergeSummary,
  printProblems,
  printProgress,
  resolveTypedPath,
} from './catalog-terminal';

export function runImport(
  paths: string[],
  options: { permission?: string; language?: string },
): Promise<void> {
  return runWithDatabase(async (database) => {
    const summary = await importSongPaths(database, paths.map(resolveTypedPath), {
      ...options,
      onReport: printProblems,
      onProgress: (counts) => printProgress(`Importing: ${formatImportCounts(counts)}`),
    });
    clearProgress();
    console.log(formatReadSummary(summary));
    console.log(`Catalog: ${formatImportCounts(summary)}.`);
    printMergeSummary(summary);
    if (summary.hidden > 0) {
      console.log(
        `${formatCount(summary.hidden, 'song')} hidden from the app, because the rights are unknown.`,
      );
      console.log(
        'To publish them, run the command again with --permission "<who allowed it, and when>".',
      );
    }
    process.exitCode = getExitCode(summary);
  });
}
