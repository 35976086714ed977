import type { Chart, ChartLine } from '@stuti/types';

/** Writes a chart in the bracket format that `parseChart` reads. */
export function formatChart(chart: Chart): string {
  return chart.sections
    .map((section) => [`{${section.name}}`, ...section.lines.map(formatChartLine)].join('\n'))
    .join('\n\n');
}

export function formatChartLine(line: ChartLine): string {
  return line.segments
    .map(({ chord, annotation, text }) => {
      const content = chord ?? annotation;
      return content === undefined ? text : `[${content}]${text}`;
    })
    .join('');
}
