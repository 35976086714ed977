import type { ChartLine } from '@stuti/types';
import {
  BRACKET_PATTERN,
  collapseSpaces,
  LINE_BREAK_PATTERN,
  removeSectionMarker,
} from './chart-syntax';

/** The sung words of a line. Empty for a line of chords alone. */
export function getLineText(line: ChartLine): string {
  return collapseSpaces(line.segments.map((segment) => segment.text).join(''));
}

function readLyricLine(rawLine: string): string {
  const line = removeSectionMarker(rawLine);
  return collapseSpaces(line.includes('[') ? line.replace(BRACKET_PATTERN, '') : line);
}

export function hasLyrics(body: string): boolean {
  return body.split(LINE_BREAK_PATTERN).some(readLyricLine);
}

/** The non-empty `getLineText` of every line of a body, without the cost of building a chart. */
export function getLyricLines(body: string): string[] {
  return body.split(LINE_BREAK_PATTERN).map(readLyricLine).filter(Boolean);
}
