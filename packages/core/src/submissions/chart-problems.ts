import { BRACKET_PATTERN, LINE_BREAK_PATTERN } from '../chart/chart-syntax';
import { parseSectionName } from '../chart/section-name';

export type ChartProblemCode =
  'emptyBracket' | 'unclosedBracket' | 'unopenedBracket' | 'incompleteMarker';

export interface ChartProblem {
  code: ChartProblemCode;
  /** Starts at 1. */
  lineNumber: number;
  lineText: string;
}

/** Braces also surround repeated lyrics, even across lines, so only a section's name counts. */
function isIncompleteMarker(line: string): boolean {
  if (/^\{\s*\}$/.test(line)) return true;
  const hasOneBrace = line.includes('{') !== line.includes('}');
  return (
    hasOneBrace &&
    /^\{?[^{}\d]/.test(line) &&
    parseSectionName(line.replace(/[{}]/g, '').trim()).kind !== 'other'
  );
}

function findLineProblem(line: string): ChartProblemCode | null {
  const lyrics = line.replace(BRACKET_PATTERN, '-');
  if (/\[\s*\]/.test(lyrics)) return 'emptyBracket';
  if (lyrics.includes('[')) return 'unclosedBracket';
  if (lyrics.includes(']')) return 'unopenedBracket';
  return isIncompleteMarker(line) ? 'incompleteMarker' : null;
}

/** Finds the first typing mistake that `parseChart` would silently read as lyrics. */
export function findChartProblem(body: string): ChartProblem | null {
  for (const [index, line] of body.split(LINE_BREAK_PATTERN).entries()) {
    const lineText = line.trim();
    const code = findLineProblem(lineText);
    if (code) return { code, lineNumber: index + 1, lineText };
  }
  return null;
}
