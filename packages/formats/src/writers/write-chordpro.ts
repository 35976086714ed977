import { formatChartLine } from '@stuti/core/chart/format-chart';
import { parseChart } from '@stuti/core/chart/parse-chart';
import type { ChartLine, ChartSection, SongRecord } from '@stuti/types';
import { listCustomFields, listFields } from './export-fields';

export function writeChordPro(song: SongRecord): string {
  const standardFields = listFields({
    title: song.title,
    subtitle: song.altTitles,
    artist: song.artists,
    lyricist: song.songwriters,
    year: song.year,
    key: song.originalKey,
    time: song.timeSignature,
    tempo: song.tempoBpm,
    copyright: song.copyright,
    tag: song.topics,
  });
  const customFields = listFields({
    language: song.language,
    stuti_book: song.books?.map(({ name, number }) => `${name} #${number}`),
  }).concat(listCustomFields(song));
  const header = [
    ...standardFields.map(([name, value]) => `{${name}: ${value}}`),
    ...customFields.map(([name, value]) => `{meta: ${name} ${value}}`),
  ];
  return `${[header.join('\n'), ...parseChart(song.body).sections.map(writeSection)].join('\n\n')}\n`;
}

function writeSection({ name, kind, lines }: ChartSection): string {
  // These three environments are the ones that every ChordPro program knows.
  const environment = kind === 'chorus' || kind === 'bridge' ? kind : 'verse';
  const label = name.replace(/^[a-z]/, (letter) => letter.toUpperCase());
  return [
    `{start_of_${environment}: ${label}}`,
    ...lines.map(writeLine),
    `{end_of_${environment}}`,
  ].join('\n');
}

function writeLine({ segments }: ChartLine): string {
  return formatChartLine({
    segments: segments.map((segment) =>
      segment.annotation ? { ...segment, annotation: `*${segment.annotation}` } : segment,
    ),
  });
}
