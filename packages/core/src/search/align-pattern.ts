import type { TextRange } from '@stuti/types';
import { MINOR_TYPO_COST, SPELLING_SKIP_COSTS } from './edit-costs';
import { MAX_PATTERN_LENGTH, type Pattern } from './search-query';
import { isSeparator, PLAIN_LETTER_CODES } from './sound-codes';

const UNFINISHED_WORD_COST = 3;
/** Indian languages join words, so a query may start inside one. */
const COMPOUND_WORD_COST = 11;
const INSIDE_WORD_COST = 30;

// A cell packs a cost above the offset where its alignment starts, so one minimum selects both.
const COST_SHIFT = 18;
const START_MASK = (1 << COST_SHIFT) - 1;
export const MAX_TEXT_SOUND_COUNT = START_MASK;

export interface Alignment extends TextRange {
  cost: number;
}

function createStartCell(pattern: Pattern, text: Uint8Array, start: number): number {
  if (start === 0 || isSeparator(text[start - 1])) return start;
  const cost =
    pattern.textSkipCosts === SPELLING_SKIP_COSTS ? INSIDE_WORD_COST : COMPOUND_WORD_COST;
  return (cost << COST_SHIFT) | start;
}

// The latest three columns of the matrix. They are reused, because a query aligns many windows.
const COLUMNS = [0, 1, 2].map(() => new Int32Array(MAX_PATTERN_LENGTH + 1));

function fillFirstColumn(column: Int32Array, querySkipCosts: number[], startCell: number): void {
  column[0] = startCell;
  for (let row = 0; row < querySkipCosts.length; row++) {
    column[row + 1] = column[row] + (querySkipCosts[row] << COST_SHIFT);
  }
}

/**
 * Aligns the whole pattern with parts of a window of `text`, by weighted Damerau-Levenshtein
 * distance. Returns the best alignment for each end offset that costs at most `maxCost`.
 */
export function alignPattern(
  pattern: Pattern,
  text: Uint8Array,
  window: TextRange,
  maxCost: number,
): Alignment[] {
  const { substitutionCosts, querySkipCosts, textSkipCosts } = pattern;
  const rowCount = querySkipCosts.length;
  const swapCost = MINOR_TYPO_COST << COST_SHIFT;
  const inactiveCell = (Math.floor(maxCost) + 1) << COST_SHIFT;
  const alignments: Alignment[] = [];
  let [beforePrevious, previous, current] = COLUMNS;
  fillFirstColumn(previous, querySkipCosts, createStartCell(pattern, text, window.start));
  let previousLetter = 0;
  // Ukkonen's cut-off: rows far past the last one within `maxCost` cannot be within it either.
  let lastActiveRow = rowCount;

  for (let index = window.start; index < window.end; index++) {
    const sound = text[index];
    const previousSound = index > window.start ? text[index - 1] : 0xff;
    const letter = PLAIN_LETTER_CODES[sound];
    const skipCost =
      letter === previousLetter ? textSkipCosts.repeated : textSkipCosts.bySound[sound];
    current[0] = createStartCell(pattern, text, index + 1);
    const reachableRowCount = lastActiveRow + 2;
    lastActiveRow = 0;
    let row = 0;
    for (; row < rowCount && (row < reachableRowCount || row === lastActiveRow); row++) {
      const costs = substitutionCosts[row];
      let cell = Math.min(
        previous[row] + (costs[sound] << COST_SHIFT),
        previous[row + 1] + (skipCost << COST_SHIFT),
        current[row] + (querySkipCosts[row] << COST_SHIFT),
      );
      if (costs[previousSound] === 0 && row > 0 && substitutionCosts[row - 1][sound] === 0) {
        cell = Math.min(cell, beforePrevious[row - 1] + swapCost);
      }
      current[row + 1] = cell;
      if (cell < inactiveCell) lastActiveRow = row + 1;
    }
    for (; row < rowCount; row++) current[row + 1] = inactiveCell;
    if (!isSeparator(sound)) {
      previousLetter = letter;
      const isWordEnd = index + 1 === text.length || isSeparator(text[index + 1]);
      const cost = (current[rowCount] >> COST_SHIFT) + (isWordEnd ? 0 : UNFINISHED_WORD_COST);
      const start = current[rowCount] & START_MASK;
      if (cost <= maxCost && start <= index) alignments.push({ start, end: index + 1, cost });
    }
    const reusedColumn = beforePrevious;
    beforePrevious = previous;
    previous = current;
    current = reusedColumn;
  }
  return alignments;
}
