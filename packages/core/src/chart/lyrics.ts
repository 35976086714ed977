import type { ChartLine } from '@stuti/types';
import {
  BRACKET_PATTERN,
  collapseSpaces,
  LINE_BREAK_PATTERN,
  readSectionMarker,
} from './chart-syntax';

/** The sung words of a line. Empty for a line of chords alone. */
export function getLineText(line: ChartLine): string {
  return collapseSpaces(line.segments.map((segment) => segment.text).join(''));
}

/** The non-empty `getLineText` of every line of a body, without the cost of building a chart. */
export function getLyricLines(body: string): string[] {
  const lyricLines: string[] = [];
  for (const rawLine of body.split(LINE_BREAK_PATTERN)) {
    const trimmedLine = rawLine.trim();
    const line = readSectionMarker(trimmedLine)?.remainder ?? trimmedLine;
    const text = collapseSpaces(line.includes('[') ? line.replace(BRACKET_PATTERN, '') : line);
    if (text !== '') lyricLines.push(text);
  }
  return lyricLines;
}
