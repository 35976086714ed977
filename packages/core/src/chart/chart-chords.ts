import type { Chart, ChartLine, ChartSegment } from '@stuti/types';

export function hasChord(line: ChartLine): boolean {
  return line.segments.some((segment) => segment.chord !== undefined);
}

/** Every chord occurrence, in reading order. */
export function getChordSymbols(chart: Chart): string[] {
  const symbols: string[] = [];
  for (const section of chart.sections) {
    for (const line of section.lines) {
      for (const { chord } of line.segments) {
        if (chord !== undefined) symbols.push(chord);
      }
    }
  }
  return symbols;
}

/** Replaces each chord, calling `convertSymbol` once per distinct symbol. */
export function mapChords(chart: Chart, convertSymbol: (symbol: string) => string): Chart {
  const convertedSymbols = new Map<string, string>();
  for (const symbol of new Set(getChordSymbols(chart))) {
    convertedSymbols.set(symbol, convertSymbol(symbol));
  }
  const convertSegment = (segment: ChartSegment): ChartSegment =>
    segment.chord === undefined
      ? segment
      : { chord: convertedSymbols.get(segment.chord), text: segment.text };
  const convertLine = (line: ChartLine): ChartLine =>
    hasChord(line) ? { segments: line.segments.map(convertSegment) } : line;
  return {
    sections: chart.sections.map((section) => ({
      ...section,
      lines: section.lines.map(convertLine),
    })),
  };
}
