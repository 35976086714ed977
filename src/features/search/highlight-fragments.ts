import type { TextRange } from '@stuti/types';

/** Splits `text` at the edges of `ranges`. Fragments at odd indexes are inside a range. */
export function splitAtRanges(text: string, ranges: TextRange[]): string[] {
  const fragments: string[] = [];
  let offset = 0;
  for (const range of [...ranges].sort((left, right) => left.start - right.start)) {
    if (range.end <= offset) continue;
    const start = Math.max(range.start, offset);
    fragments.push(text.slice(offset, start), text.slice(start, range.end));
    offset = range.end;
  }
  return [...fragments, text.slice(offset)];
}
