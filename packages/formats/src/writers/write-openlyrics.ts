import { parseChart } from '@stuti/core/chart/parse-chart';
import { resolveSectionOrder } from '@stuti/core/chart/section-order';
import type { ChartSection, ChartSegment, SectionKind, SongRecord } from '@stuti/types';
import type { DraftField } from '../draft/song-draft';
import { listCustomFields, listFields } from './export-fields';

const NAMESPACE = 'http://openlyrics.info/namespace/2009/song';
const LETTERS_BY_KIND: Record<SectionKind, string> = {
  verse: 'v',
  chorus: 'c',
  'pre-chorus': 'p',
  bridge: 'b',
  intro: 'i',
  interlude: 'o',
  ending: 'e',
  other: 'o',
};
const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };
const ILLEGAL_XML_PATTERN = /[\0-\x08\v\f\x0e-\x1f\ufffe\uffff]/g;

/** Writes version 0.8, which more programs read than 0.9, and which takes any chord symbol. */
export function writeOpenLyrics(song: SongRecord, modifiedDate = new Date()): string {
  const chart = parseChart(song.body);
  const codes = assignVerseCodes(chart.sections);
  const sungCodes = song.order?.length
    ? resolveSectionOrder(chart, song.order).map((index) => codes[index])
    : [];
  const sectionFields = chart.sections.map(({ name }, index): DraftField => [
    `stuti_section_${codes[index]}`,
    name,
  ]);
  const verses = chart.sections.flatMap((section, index) =>
    writeVerse(section, codes[index], song.language),
  );
  const attributes = `xmlns="${NAMESPACE}" version="0.8" createdIn="Stuti" modifiedIn="Stuti" modifiedDate="${modifiedDate.toISOString()}"`;
  const content = [
    ...wrapLines('properties', writeProperties(song, sungCodes, sectionFields)),
    ...wrapLines('lyrics', verses),
  ];
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    ...wrapLines('song', content, attributes),
    '',
  ].join('\n');
}

/** Verse names must be unique, so a chorus that is written twice takes the next free number. */
function assignVerseCodes(sections: ChartSection[]): string[] {
  const codes = new Set<string>();
  for (const { kind, number } of sections) {
    const letter = LETTERS_BY_KIND[kind];
    let code = letter + (number || (kind === 'verse' ? 1 : ''));
    for (let nextNumber = 2; codes.has(code); nextNumber += 1) code = letter + nextNumber;
    codes.add(code);
  }
  return [...codes];
}

function writeProperties(
  song: SongRecord,
  sungCodes: string[],
  sectionFields: DraftField[],
): string[] {
  const comments = [
    ...listCustomFields(song),
    ...listFields({ stuti_artist: song.artists, stuti_time: song.timeSignature }),
    ...sectionFields,
  ].map(([name, value]) => `${name}: ${value}`);
  const songbooks = (song.books ?? []).map(
    ({ name, number }) =>
      `<songbook name="${escapeXml(name)}"${number && ` entry="${escapeXml(number)}"`}/>`,
  );
  return [
    ...wrapLines('titles', writeElements({ title: [song.title, ...(song.altTitles ?? [])] })),
    ...wrapLines('authors', writeElements({ author: song.songwriters })),
    ...writeElements({
      copyright: song.copyright,
      released: song.year,
      key: song.originalKey,
      verseOrder: sungCodes.join(' '),
    }),
    ...(song.tempoBpm ? [`<tempo type="bpm">${song.tempoBpm}</tempo>`] : []),
    ...wrapLines('songbooks', songbooks),
    ...wrapLines('themes', writeElements({ theme: song.topics })),
    ...wrapLines('comments', writeElements({ comment: comments })),
  ];
}

function writeVerse({ lines }: ChartSection, code: string, language: string): string[] {
  const content = lines.map(({ segments }) => segments.map(writeSegment).join('')).join('<br/>');
  return wrapLines(
    'verse',
    [`<lines>${content}</lines>`],
    `name="${code}" lang="${escapeXml(language)}"`,
  );
}

function writeSegment({ chord, annotation, text }: ChartSegment): string {
  if (chord) return `<chord name="${escapeXml(chord)}"/>${escapeXml(text)}`;
  return (annotation ? `<comment>${escapeXml(annotation)}</comment>` : '') + escapeXml(text);
}

function writeElements(valuesByName: Parameters<typeof listFields>[0]): string[] {
  return listFields(valuesByName).map(([name, value]) => `<${name}>${escapeXml(value)}</${name}>`);
}

/** Indents `lines` inside an element. With no lines there is no element. */
function wrapLines(name: string, lines: string[], attributes = ''): string[] {
  if (lines.length === 0) return [];
  const startTag = attributes ? `<${name} ${attributes}>` : `<${name}>`;
  return [startTag, ...lines.map((line) => `  ${line}`), `</${name}>`];
}

function escapeXml(text: string): string {
  return text
    .replace(ILLEGAL_XML_PATTERN, '')
    .replace(/[&<>"]/g, (character) => ENTITIES[character]);
}
