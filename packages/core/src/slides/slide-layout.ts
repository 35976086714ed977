import type { LyricScript } from '@stuti/types';
import type { SlideDeck } from './slide-deck';
import {
  canFitParagraphs,
  createParagraphs,
  getBaseFontSize,
  getTextArea,
  type Paragraph,
  type Size,
} from './slide-metrics';
import { wrapTokensEvenly } from './wrap-text';

const SHRINK_FACTOR = 0.98;

/** A lyric line in one script, ready to draw. Lengths are in the unit of the screen's size. */
export interface ParagraphLayout {
  rows: string[];
  /** True for the Latin line under a native one. */
  isSecondary: boolean;
  fontSize: number;
  lineHeight: number;
  marginTop: number;
}

function fitFontSize(paragraphsBySlide: Paragraph[][], fontScale: number, area: Size): number {
  let fontSize = getBaseFontSize(paragraphsBySlide.flat(), area) * fontScale;
  for (const paragraphs of paragraphsBySlide) {
    while (!canFitParagraphs(paragraphs, fontSize, area)) fontSize *= SHRINK_FACTOR;
  }
  return fontSize;
}

/** Lays out each of `deck.slides` at one font size. Both sides of `screen` must be positive. */
export function layOutSlides(
  deck: SlideDeck,
  script: LyricScript,
  screen: Size,
): ParagraphLayout[][] {
  const area = getTextArea(screen.width / screen.height);
  const paragraphsBySlide = deck.slides.map(({ lines }) =>
    lines.flatMap((line) => createParagraphs(line, deck.song.language, script)),
  );
  const fontSize = fitFontSize(paragraphsBySlide, deck.fontScale, area);
  const screenFontSize = fontSize * Math.sqrt(screen.width * screen.height);

  return paragraphsBySlide.map((paragraphs) =>
    paragraphs.map(({ tokens, isSecondary, scale, lineHeight, marginTop }) => ({
      rows: wrapTokensEvenly(tokens, area.width / (fontSize * scale)).map(({ text }) => text),
      isSecondary,
      fontSize: screenFontSize * scale,
      lineHeight: screenFontSize * lineHeight,
      marginTop: screenFontSize * marginTop,
    })),
  );
}
