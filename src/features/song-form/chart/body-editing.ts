import { readSectionMarker } from '@stuti/core/chart/chart-syntax';
import { parseChart } from '@stuti/core/chart/parse-chart';
import { parseSectionName } from '@stuti/core/chart/section-name';
import { findChartProblem } from '@stuti/core/submissions/chart-problems';
import { convertPastedText } from '@stuti/formats/convert-pasted-text';
import type { SectionKind } from '@stuti/types';
import { toSongFormValues, type SongFormValues } from '../song-form-values';

function getInsertedText(before: string, after: string): string {
  const maxSharedLength = Math.min(before.length, after.length);
  let prefixLength = 0;
  while (prefixLength < maxSharedLength && before[prefixLength] === after[prefixLength]) {
    prefixLength += 1;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxSharedLength &&
    before.at(-suffixLength - 1) === after.at(-suffixLength - 1)
  ) {
    suffixLength += 1;
  }
  return after.slice(prefixLength, after.length - suffixLength);
}

function isSectionMarker(line: string): boolean {
  const marker = readSectionMarker(line.trim());
  return marker !== null && parseSectionName(marker.name).kind !== 'other';
}

/**
 * Text inputs have no paste event, so several lines that arrive in one change count as a paste.
 * A mistyped bracket is left for its author to fix, where a conversion would have to guess.
 */
export function isConvertiblePaste(before: string, after: string): boolean {
  const lines = getInsertedText(before, after).trim().split('\n');
  return lines.length > 1 && !lines.some(isSectionMarker) && !findChartProblem(after);
}

/** The converted body, and the empty fields that the text states. Null when nothing would change. */
export function convertBody(values: SongFormValues): Partial<SongFormValues> | null {
  const song = convertPastedText(values.body);
  if (song.body === '' || song.body === values.body.trim()) return null;
  const statedFields = Object.entries(toSongFormValues(song)).filter(
    ([name, value]) => value?.length && !String(values[name as keyof SongFormValues] ?? ''),
  );
  return { ...Object.fromEntries(statedFields), body: song.body };
}

/** Opens a section at the line of `cursor`, or after the last line when the cursor is at the end. */
export function insertSectionMarker(body: string, cursor: number, kind: SectionKind): string {
  const isAtEnd = cursor >= body.trimEnd().length;
  const offset = isAtEnd ? body.length : body.slice(0, cursor).lastIndexOf('\n') + 1;
  const textBefore = body.slice(0, offset).trimEnd();
  const verses = parseChart(textBefore).sections.filter((section) => section.kind === 'verse');
  const name = kind === 'verse' ? `verse ${verses.length + 1}` : kind;
  return `${textBefore}\n\n{${name}}\n${body.slice(offset)}`.trimStart();
}
