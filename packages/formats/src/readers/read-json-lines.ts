import type { FileReport } from '@stuti/types';
import { addProblem, createReport, validateSong } from '../file-report';
import { assertFormatVersion } from '../format-version';
import { MAX_TEXT_BYTES } from '../limits';
import { assertFileSize, SongFileError } from '../song-file-error';

const LINE_BREAK_PATTERN = /\r{0,2}\n|\r(?=\{)/;
/** npm prints these lines to stdout, so they start a file saved with `npm run catalog … >`. */
const NPM_BANNER_PATTERN = /^\s*> (?:stuti@|tsx )/;
const ONE_VALUE_PATTERN = /^\s*(?:\[\s*\{|\{ *\r?\n\s*")/;
const NO_BREAK_SPACE_PATTERN = /\u00a0|(?<!\\)\\u00a0/gi;
const SONG_ROW_PATTERN = /^\s*(?:\[\s*)?\{\s*"/;

export function isJsonLines(text: string, fileName: string): boolean {
  return (
    /\.(?:jsonl|ndjson)$/i.test(fileName) ||
    NPM_BANNER_PATTERN.test(text) ||
    (isJson(text) && /"body"\s*:/.test(text))
  );
}

export function isStreamable(sample: string, fileName: string): boolean {
  return isJsonLines(sample, fileName) && !ONE_VALUE_PATTERN.test(sample);
}

export function isJson(text: string): boolean {
  return SONG_ROW_PATTERN.test(text);
}

/** Reads JSON Lines, and also the same songs after an editor reformatted them as one JSON value. */
export function readJsonLines(text: string, filePath: string): FileReport {
  const report = createReport(filePath, 'json-lines');
  if (text.trim() === '') throw new SongFileError('no_lyrics', 'The file is empty.');
  if (ONE_VALUE_PATTERN.test(text))
    [parseJson(text)].flat().forEach((row) => addRow(report, () => row));
  else addLines(report, text.split(LINE_BREAK_PATTERN), 1);
  return report;
}

/** Yields one report per chunk, so that a file of any size takes constant memory. */
export async function* streamJsonLines(
  chunks: AsyncIterable<string>,
  filePath: string,
): AsyncGenerator<FileReport> {
  let lineNumber = 1;
  let unfinishedLine = '';
  const readLines = (lines: string[]): FileReport => {
    const report = createReport(filePath, 'json-lines');
    addLines(report, lines, lineNumber);
    lineNumber += lines.length;
    return report;
  };
  for await (const chunk of chunks) {
    const lines = (unfinishedLine + chunk).split(LINE_BREAK_PATTERN);
    // The rest of an oversized row is dropped, since the row is refused anyway.
    unfinishedLine = lines.pop()!.slice(0, MAX_TEXT_BYTES + 1);
    yield readLines(lines);
  }
  yield readLines([unfinishedLine]);
}

function addLines(report: FileReport, lines: string[], firstLineNumber: number): void {
  lines.forEach((line, index) => {
    if (line.trim() === '' || NPM_BANNER_PATTERN.test(line)) return;
    const parseRow = (): unknown => {
      assertFileSize(line.length, MAX_TEXT_BYTES);
      return parseJson(line.trim());
    };
    addRow(report, parseRow, firstLineNumber + index);
  });
}

function addRow(report: FileReport, parseRow: () => unknown, line?: number): void {
  let title: string | undefined;
  try {
    const row = parseRow();
    if (typeof row !== 'object' || row === null || Array.isArray(row)) {
      throw new SongFileError('invalid_song', 'The row must be a JSON object.');
    }
    if ('title' in row && typeof row.title === 'string') title = row.title;
    if ('formatVersion' in row) assertFormatVersion(row.formatVersion);
    if ('formatVersion' in row && 'id' in row) report.isExport = true;
    report.songs.push(validateSong(row));
  } catch (error) {
    addProblem(report, error, { line, title });
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.replace(NO_BREAK_SPACE_PATTERN, ' '));
  } catch (error) {
    throw new SongFileError('malformed_file', `Invalid JSON: ${(error as SyntaxError).message}`);
  }
}
