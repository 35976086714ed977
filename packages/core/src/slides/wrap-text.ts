import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { estimateTextWidth } from './text-width';

/** A longer run without spaces may break between graphemes. All widths here are in ems. */
const MAX_UNBROKEN_WIDTH = 14;
const BALANCE_PRECISION = 0.1;
const PHRASE_END_PATTERN = /[-–—|।॥;:,.!?]$/;
const MIN_PHRASE_WIDTH_RATIO = 0.5;
const SPACE_WIDTH = estimateTextWidth(' ');

/** The text between two possible line breaks. */
export interface TextToken {
  text: string;
  width: number;
  followsSpace: boolean;
}

interface TextRow {
  text: string;
  width: number;
}

export function tokenizeText(text: string): TextToken[] {
  // A danda, dash or repeat count that stands alone stays on the row of the word before it.
  return text.split(/ (?![-–—|।॥;:,.!?()\d]+(?: |$))/).flatMap((word) => {
    const isOverlong = estimateTextWidth(word) > MAX_UNBROKEN_WIDTH;
    const pieces = isOverlong ? Array.from(splitGraphemes(word)) : [word];
    return pieces.map((piece, index) => ({
      text: piece,
      width: estimateTextWidth(piece),
      followsSpace: index === 0,
    }));
  });
}

/** Fills each row in turn. A row exceeds `maxWidth` only when a single token does. */
export function wrapTokens(tokens: TextToken[], maxWidth: number): TextRow[] {
  const rows: TextRow[] = [];
  for (const { text, width, followsSpace } of tokens) {
    const row = rows[rows.length - 1];
    const addedWidth = width + (followsSpace ? SPACE_WIDTH : 0);
    if (row && row.width + addedWidth <= maxWidth) {
      row.text += followsSpace ? ` ${text}` : text;
      row.width += addedWidth;
    } else {
      rows.push({ text, width });
    }
  }
  return rows;
}

/** Returns the most even pair of rows that breaks after punctuation, if there is a usable one. */
function wrapAtPhraseEnd(tokens: TextToken[], maxWidth: number): TextRow[] | undefined {
  let bestRows: TextRow[] | undefined;
  let bestWidth = maxWidth;
  tokens.slice(0, -1).forEach(({ text }, index) => {
    if (!PHRASE_END_PATTERN.test(text)) return;
    const phrases = [tokens.slice(0, index + 1), tokens.slice(index + 1)];
    const rows = phrases.flatMap((phrase) => wrapTokens(phrase, Infinity));
    const longerWidth = Math.max(rows[0].width, rows[1].width);
    const isBalanced = rows.every(({ width }) => width >= longerWidth * MIN_PHRASE_WIDTH_RATIO);
    if (!isBalanced || longerWidth > bestWidth) return;
    bestRows = rows;
    bestWidth = longerWidth;
  });
  return bestRows;
}

/** Returns as many rows as `wrapTokens`, of similar widths, so that no word is left alone. */
export function wrapTokensEvenly(tokens: TextToken[], maxWidth: number): TextRow[] {
  const rowCount = wrapTokens(tokens, maxWidth).length;
  const phraseRows = rowCount === 2 && wrapAtPhraseEnd(tokens, maxWidth);
  if (phraseRows) return phraseRows;
  let lowerBound = 0;
  let upperBound = maxWidth;
  while (upperBound - lowerBound > BALANCE_PRECISION) {
    const width = (lowerBound + upperBound) / 2;
    if (wrapTokens(tokens, width).length > rowCount) lowerBound = width;
    else upperBound = width;
  }
  return wrapTokens(tokens, upperBound);
}
