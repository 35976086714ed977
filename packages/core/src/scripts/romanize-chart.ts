import type { Chart, ChartLine } from '@stuti/types';
import { romanizeFragments, romanizeText } from './romanize';

function romanizeLine({ segments }: ChartLine, language: string): ChartLine {
  const texts = romanizeFragments(
    segments.map(({ text }) => text),
    language,
  );
  return {
    segments: segments.map((segment, index) => ({
      ...segment,
      text: texts[index],
      ...(segment.annotation && { annotation: romanizeText(segment.annotation, language) }),
    })),
  };
}

/** Returns `chart` in Latin letters, with the same sections, lines, segments and chords. */
export function romanizeChart(chart: Chart, language: string): Chart {
  return {
    ...chart,
    sections: chart.sections.map((section) => ({
      ...section,
      lines: section.lines.map((line) => romanizeLine(line, language)),
    })),
  };
}
