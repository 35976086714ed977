import type { Token } from './tokenize';

const MIN_RUN_LENGTH = 4;
/** A longer line is a whole stanza written as a paragraph. */
const MAX_LINE_LENGTH = 100;

/**
 * Text copied from web pages and word processors has a blank line after every line.
 * Removes those blank lines, and keeps the wider gaps between stanzas.
 */
export function removeDoubleSpacing(tokens: Token[]): Token[] {
  const isBlank = (index: number): boolean => (tokens[index]?.type ?? 'blank') === 'blank';
  const isSingleLine = (index: number): boolean =>
    !isBlank(index) && isBlank(index - 1) && isBlank(index + 1) && !isParagraph(tokens[index]);
  const lineIndexes = tokens.flatMap((_, index) => (isBlank(index) ? [] : index));
  const isDoubleSpaced = lineIndexes.length >= MIN_RUN_LENGTH && lineIndexes.every(isSingleLine);
  // A partly double-spaced text is detected by a run of lyric lines.
  const isInRun = (index: number): boolean =>
    isSingleLine(index) && (isDoubleSpaced || tokens[index].type === 'lyrics');

  const spacerIndexes = new Set<number>();
  for (const startIndex of lineIndexes.filter((index) => isInRun(index) && !isInRun(index - 2))) {
    const runSpacers: number[] = [];
    for (let index = startIndex; isInRun(index + 2); index += 2) runSpacers.push(index + 1);
    if (isDoubleSpaced || runSpacers.length + 1 >= MIN_RUN_LENGTH) {
      runSpacers.forEach((index) => spacerIndexes.add(index));
    }
  }
  return tokens.filter((_, index) => !spacerIndexes.has(index));
}

function isParagraph(token: Token): boolean {
  return token.type === 'lyrics' && token.text.replace(/\[[^[\]]*\]/g, '').length > MAX_LINE_LENGTH;
}
