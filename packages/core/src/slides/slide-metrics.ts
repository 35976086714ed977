// Lengths are in screen units: one unit is the square root of the screen's area. Layout then
// depends on the aspect ratio alone, so every 16:9 resolution has the same line breaks.
import type { LyricScript } from '@stuti/types';
import { canRomanize, romanizeText } from '../scripts/romanize';
import { estimateTextWidth } from './text-width';
import { tokenizeText, wrapTokens, type TextToken } from './wrap-text';

/** The margin above and below the lyrics, as a share of the height. The credit line sits in it. */
export const VERTICAL_MARGIN_RATIO = 0.09;
// Text may draw into the side margins, so they also absorb the error of the width estimate.
const HORIZONTAL_MARGIN_RATIO = 0.05;

const MAX_FONT_SIZE = 0.08;
const MIN_FONT_SIZE = 0.048;
const MAX_WRAPPED_FONT_SIZE = 0.07;
// The longer half of a line that wraps between words is about this share of the line.
const WRAPPED_WIDTH_RATIO = 0.6;
// Keeps the widest line clear of floating-point error at the edge of the text area.
const UNWRAPPED_FILL_RATIO = 0.995;

const ROMANIZATION_SCALE = 0.75;
const LATIN_LINE_HEIGHT = 1.3;
// Stacked Telugu and Kannada conjuncts with their vowel signs span up to 1.4 em.
const INDIC_LINE_HEIGHT = 1.5;
const LINE_GAP = 0.2;
const SCRIPT_PAIR_GAP = 0.45;
const NON_LATIN_PATTERN = /[^\u0020-\u036f\u2000-\u206f]/;

export interface Size {
  width: number;
  height: number;
}

/** A lyric line in one script. `scale`, `lineHeight` and `marginTop` multiply the font size. */
export interface Paragraph {
  tokens: TextToken[];
  unwrappedWidth: number;
  isSecondary: boolean;
  scale: number;
  lineHeight: number;
  marginTop: number;
}

function createParagraph(text: string, isSecondary = false): Paragraph {
  const scale = isSecondary ? ROMANIZATION_SCALE : 1;
  return {
    tokens: tokenizeText(text),
    unwrappedWidth: estimateTextWidth(text) * scale,
    isSecondary,
    scale,
    lineHeight: (NON_LATIN_PATTERN.test(text) ? INDIC_LINE_HEIGHT : LATIN_LINE_HEIGHT) * scale,
    marginTop: isSecondary ? 0 : LINE_GAP,
  };
}

/** Returns one paragraph for a lyric line, or two when it is shown in both scripts. */
export function createParagraphs(line: string, language: string, script: LyricScript): Paragraph[] {
  const needsLatin = script !== 'native' && canRomanize(language);
  const latinLine = needsLatin ? romanizeText(line, language) : line;
  if (script === 'both' && latinLine !== line) {
    return [
      { ...createParagraph(line), marginTop: SCRIPT_PAIR_GAP },
      createParagraph(latinLine, true),
    ];
  }
  return [createParagraph(latinLine)];
}

export function getTextArea(aspectRatio: number): Size {
  const screenWidth = Math.sqrt(aspectRatio);
  return {
    width: screenWidth * (1 - 2 * HORIZONTAL_MARGIN_RATIO),
    height: (1 - 2 * VERTICAL_MARGIN_RATIO) / screenWidth,
  };
}

/** The font size at a `fontScale` of 1: the longest line takes one row, or two if that is too small. */
export function getBaseFontSize(songParagraphs: Paragraph[], area: Size): number {
  const maxWidth = Math.max(...songParagraphs.map(({ unwrappedWidth }) => unwrappedWidth));
  const unwrappedFontSize = (area.width / maxWidth) * UNWRAPPED_FILL_RATIO;
  if (unwrappedFontSize >= MIN_FONT_SIZE) return Math.min(unwrappedFontSize, MAX_FONT_SIZE);
  const wrappedFontSize = unwrappedFontSize / WRAPPED_WIDTH_RATIO;
  return Math.min(Math.max(wrappedFontSize, MIN_FONT_SIZE), MAX_WRAPPED_FONT_SIZE);
}

export function canFitParagraphs(paragraphs: Paragraph[], fontSize: number, area: Size): boolean {
  let height = 0;
  for (const { tokens, scale, lineHeight, marginTop } of paragraphs) {
    const maxWidth = area.width / (fontSize * scale);
    const rows = wrapTokens(tokens, maxWidth);
    if (rows.some(({ width }) => width > maxWidth)) return false;
    height += (rows.length * lineHeight + marginTop) * fontSize;
  }
  return height <= area.height;
}
