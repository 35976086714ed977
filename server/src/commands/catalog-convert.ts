import { once } from 'node:events';
import type { ReadOptions } from '@stuti/formats/file-report';
import { readSongPaths } from '@stuti/formats/read-song-paths';
import { writeJsonLine } from '@stuti/formats/writers/write-json-line';
import { streamSongs } from '../song-files/read-summary';
import {
  formatReadSummary,
  getExitCode,
  printProblems,
  resolveTypedPath,
} from './catalog-terminal';

export async function runConvert(paths: string[], options: ReadOptions): Promise<void> {
  const reports = readSongPaths(paths.map(resolveTypedPath), options);
  const { songs, summary } = streamSongs(reports, printProblems);
  for await (const song of songs) {
    if (!process.stdout.write(writeJsonLine(song))) await once(process.stdout, 'drain');
  }
  console.error(formatReadSummary(summary));
  process.exitCode = getExitCode(summary);
}
