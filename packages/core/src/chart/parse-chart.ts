import type { Chart, ChartLine, ChartSection, ChartSegment } from '@stuti/types';
import { isChord } from '../music/chord';
import { hasChord } from './chart-chords';
import {
  BRACKET_PATTERN,
  LINE_BREAK_PATTERN,
  readSectionMarker,
  removeSectionMarker,
} from './chart-syntax';
import { parseSectionName } from './section-name';

/**
 * Parses a song body in linear time. Every string is a valid body.
 * A marked section runs to the next marker, and has no lines when it only repeats an earlier one.
 * Before the first marker, each paragraph is a verse.
 */
export function parseChart(body: string): Chart {
  const sections: ChartSection[] = [];
  let section: ChartSection | null = null;
  let hasMarker = false;

  const openSection = (name: string): ChartSection => {
    const newSection = { name, ...parseSectionName(name), lines: [] };
    sections.push(newSection);
    return newSection;
  };

  for (const rawLine of body.split(LINE_BREAK_PATTERN)) {
    let text = rawLine.trim();
    const marker = readSectionMarker(text);
    if (marker) {
      section = openSection(marker.name);
      hasMarker = true;
      text = marker.remainder;
    }
    if (text !== '') {
      section ??= openSection(`verse ${sections.length + 1}`);
      section.lines.push(parseChartLine(text));
    } else if (!hasMarker) {
      section = null;
    }
  }
  return { sections };
}

/** Whether the chart of `body` has a chord. It parses only as far as the first one. */
export function containsChords(body: string): boolean {
  if (!body.includes('[')) return false;
  return body
    .split(LINE_BREAK_PATTERN)
    .some((line) => hasChord(parseChartLine(removeSectionMarker(line))));
}

export function parseChartLine(line: string): ChartLine {
  if (!line.includes('[')) return { segments: [{ text: line }] };
  // Splitting on a pattern with one group alternates text and bracket content.
  const parts = line.split(BRACKET_PATTERN);
  const segments: ChartSegment[] = parts[0] === '' ? [] : [{ text: parts[0] }];
  for (let index = 1; index < parts.length; index += 2) {
    const content = parts[index].trim();
    const text = parts[index + 1];
    segments.push(isChord(content) ? { chord: content, text } : { annotation: content, text });
  }
  return { segments };
}
