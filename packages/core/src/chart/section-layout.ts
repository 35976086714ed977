import type { ChartLine, ChartSection, LyricScript } from '@stuti/types';
import { canRomanize } from '../scripts/romanize';
import { romanizeChart } from '../scripts/romanize-chart';
import { collapseSpaces } from './chart-syntax';
import { splitIntoWords, type ChartWord } from './line-layout';

export interface LineLayout {
  /** The line without its chords. */
  text: string;
  /** Null when the line is drawn as plain `text`. */
  words: ChartWord[] | null;
  /** The Latin reading that goes under the line when both scripts are shown. */
  latinText: string | null;
}

export interface LayoutOptions {
  showsChords: boolean;
  script: LyricScript;
  language: string;
}

/** "N.C.", bar lines and beat slashes, which mean nothing without the chords. */
const PLAYING_MARK_PATTERN = /^(?:N\.?C\.?|[\s|/:.%-]+)$/i;

/** The lines of one section as the screen and the printed page draw them. */
export function layOutSection(
  section: ChartSection,
  { showsChords, script, language }: LayoutOptions,
): LineLayout[] {
  const latinLines =
    script !== 'native' && canRomanize(language)
      ? romanizeChart({ sections: [section] }, language).sections[0].lines
      : section.lines;
  return (script === 'latin' ? latinLines : section.lines).flatMap((line, index) => {
    const text = getPlainText(line);
    const words = showsChords && hasChordRow(line) ? splitIntoWords(line) : null;
    if (words === null && text === '') return [];
    const latinText = script === 'both' ? getPlainText(latinLines[index]) : text;
    return { text, words, latinText: latinText === text ? null : latinText };
  });
}

function hasChordRow(line: ChartLine): boolean {
  return line.segments.some(
    ({ chord, annotation = '' }) => chord !== undefined || PLAYING_MARK_PATTERN.test(annotation),
  );
}

function getPlainText(line: ChartLine): string {
  const parts = line.segments.map(({ annotation, text }) =>
    annotation === undefined || PLAYING_MARK_PATTERN.test(annotation)
      ? text
      : ` ${annotation} ${text}`,
  );
  return collapseSpaces(parts.join(''));
}
