import { listEdits } from './list-edits';

export interface DiffFragment {
  text: string;
  isChanged: boolean;
}

/** Consecutive lines that were removed, added or replaced. */
export interface DiffHunk {
  /** The number of the first line in the earlier body, starting at 1. */
  lineNumber: number;
  removedLines: DiffFragment[][];
  addedLines: DiffFragment[][];
}

/** Whole words are compared, because a highlight inside an Indic word would break its shaping. */
function markChangedWords(line: string, otherLine: string): DiffFragment[] {
  const words = line.split(/( )/);
  const edits = listEdits(words, otherLine.split(/( )/));
  return words.map((text, index) => ({
    text,
    isChanged: edits.some(({ start, end }) => index >= start && index < end),
  }));
}

/** Words are marked only when the lines on both sides pair up. */
function markLines(lines: string[], otherLines: string[]): DiffFragment[][] {
  if (lines.length !== otherLines.length) return lines.map((text) => [{ text, isChanged: false }]);
  return lines.map((line, index) => markChangedWords(line, otherLines[index]));
}

export function diffBodies(before: string, after: string): DiffHunk[] {
  const lines = before.split('\n');
  return listEdits(lines, after.split('\n')).map(({ start, end, items }) => ({
    lineNumber: start + 1,
    removedLines: markLines(lines.slice(start, end), items),
    addedLines: markLines(items, lines.slice(start, end)),
  }));
}
