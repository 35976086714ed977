import type { Chart, ChartSection, LyricScript, Song } from '@stuti/types';
import { getLineText } from '../chart/lyrics';
import { parseChart } from '../chart/parse-chart';
import {
  canFitParagraphs,
  createParagraphs,
  getBaseFontSize,
  getTextArea,
  type Paragraph,
} from './slide-metrics';

export const MIN_FONT_SCALE = 0.6;
export const MAX_FONT_SCALE = 1.6;
/** Every device splits sections for this shape, so a slide index means the same on all of them. */
export const REFERENCE_ASPECT_RATIO = 16 / 9;

const MAX_LINES_PER_SLIDE = 6;
const REFERENCE_AREA = getTextArea(REFERENCE_ASPECT_RATIO);
// What remains of an instrumental line without its chords, such as "| | x2".
const UNSUNG_LINE_PATTERN = /^[\s|/\-–—.,:()*%\dx×]*$/i;

export interface SlideStyle {
  script: LyricScript;
  fontScale: number;
}

export interface Slide {
  sectionIndex: number;
  slideIndex: number;
  /** Index of the first of `lines` among the section's sung lines. */
  lineIndex: number;
  lines: string[];
}

export interface SlideDeck {
  song: Song;
  chart: Chart;
  fontScale: number;
  /** In written order, and never empty. A section without sung words has no slide. */
  slides: Slide[];
}

function getSungLines(section: ChartSection): string[] {
  return section.lines.map(getLineText).filter((line) => !UNSUNG_LINE_PATTERN.test(line));
}

/** Sections of chords alone, such as an intro. */
export function getInstrumentalSectionIndexes({ sections }: Chart): number[] {
  return sections.flatMap((section, index) =>
    section.lines.length > 0 && getSungLines(section).length === 0 ? index : [],
  );
}

/** An instrumental gains a section that holds its title, so that every song has a slide. */
function parseSlideChart({ body, title }: Song): Chart {
  const { sections } = parseChart(body);
  if (sections.some((section) => getSungLines(section).length > 0)) return { sections };
  const lines = [{ segments: [{ text: `♪ ${title}` }] }];
  return { sections: [...sections, { name: title, kind: 'other', number: null, lines }] };
}

/** Returns [start, end) ranges of nearly equal length, each at most `maxLength` long. */
function divideEvenly(itemCount: number, maxLength: number): [number, number][] {
  const rangeCount = Math.ceil(itemCount / maxLength);
  const getStart = (index: number): number => Math.ceil((index * itemCount) / rangeCount);
  return Array.from({ length: rangeCount }, (_, index) => [getStart(index), getStart(index + 1)]);
}

function findSlideRanges(paragraphsByLine: Paragraph[][], fontSize: number): [number, number][] {
  const canFitRange = (range: [number, number]): boolean =>
    canFitParagraphs(paragraphsByLine.slice(...range).flat(), fontSize, REFERENCE_AREA);
  for (let lineCount = MAX_LINES_PER_SLIDE; lineCount > 1; lineCount -= 1) {
    const ranges = divideEvenly(paragraphsByLine.length, lineCount);
    if (ranges.every(canFitRange)) return ranges;
  }
  return divideEvenly(paragraphsByLine.length, 1);
}

/** Splits a song into slides at line ends. Larger text, or two scripts, gives more slides. */
export function createSlideDeck(song: Song, style: SlideStyle): SlideDeck {
  const chart = parseSlideChart(song);
  const fontScale = Math.min(Math.max(style.fontScale, MIN_FONT_SCALE), MAX_FONT_SCALE);
  const linesBySection = chart.sections.map(getSungLines);
  const paragraphsBySection = linesBySection.map((lines) =>
    lines.map((line) => createParagraphs(line, song.language, style.script)),
  );
  const fontSize = getBaseFontSize(paragraphsBySection.flat(2), REFERENCE_AREA) * fontScale;
  const slides = linesBySection.flatMap((lines, sectionIndex) =>
    findSlideRanges(paragraphsBySection[sectionIndex], fontSize).map(
      ([start, end], slideIndex) => ({
        sectionIndex,
        slideIndex,
        lineIndex: start,
        lines: lines.slice(start, end),
      }),
    ),
  );
  return { song, chart, fontScale, slides };
}

export function getSectionSlides({ slides }: SlideDeck, sectionIndex: number): Slide[] {
  return slides.filter((slide) => slide.sectionIndex === sectionIndex);
}

export function getSungSectionIndexes({ slides }: SlideDeck): number[] {
  return slides
    .filter(({ slideIndex }) => slideIndex === 0)
    .map(({ sectionIndex }) => sectionIndex);
}

/** Returns the nearest slide when the indexes name an intro, or another revision of the song. */
export function findSlide(deck: SlideDeck, sectionIndex: number, slideIndex: number): Slide {
  const sectionSlides = getSectionSlides(deck, sectionIndex);
  return (
    sectionSlides[Math.min(slideIndex, sectionSlides.length - 1)] ??
    deck.slides.find((slide) => slide.sectionIndex > sectionIndex) ??
    deck.slides[deck.slides.length - 1]
  );
}
