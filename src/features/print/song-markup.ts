import type { ChartWord } from '@stuti/core/chart/line-layout';
import { parseChart } from '@stuti/core/chart/parse-chart';
import { layOutSection, type LineLayout } from '@stuti/core/chart/section-layout';
import { getReadingOrder } from '@stuti/core/chart/section-order';
import {
  createChordDisplay,
  getOriginalKey,
  type ChordDisplay,
} from '@stuti/core/music/chord-display';
import type { Chart } from '@stuti/types';
import escapeHtml from 'escape-html';
import { joinDetails } from '@/i18n/join-details';
import { detectScript } from '@/theme/script';
import {
  formatAuthors,
  formatKeySummary,
  formatOrderLabel,
  formatRhythm,
  formatRights,
  formatSectionLabel,
  type SongTranslator,
} from '../song/song-labels';
import { getDisplayTitles } from '../song/song-titles';
import type { PrintItem, PrintOptions } from './print-types';

export interface MarkupOptions extends PrintOptions {
  t: SongTranslator;
}

export function renderParagraph(className: string, text: string | null | undefined): string {
  return text ? `<p class="${className}">${escapeHtml(text)}</p>` : '';
}

/** `position` numbers the song within a setlist. */
export function renderSong(
  item: PrintItem,
  position: number | null,
  options: MarkupOptions,
): string {
  const chart = parseChart(item.song.body);
  const display = item.display ?? createItemDisplay(item, chart, options);
  const [firstSection = '', ...laterSections] = renderSections(item, chart, display, options);
  const heading = renderHeading(item, position, display, options);
  const script = options.script === 'latin' ? 'latin' : detectScript(item.song.body);
  return `<article class="script-${script}">
<div class="unbroken">${heading}${firstSection}</div>${laterSections.join('')}</article>`;
}

function createItemDisplay(
  { song, keyOverride = null }: PrintItem,
  chart: Chart,
  { preference }: PrintOptions,
): ChordDisplay | null {
  const originalKey = getOriginalKey(song, chart) ?? keyOverride;
  return originalKey
    ? createChordDisplay({ originalKey, targetKey: keyOverride, preference })
    : null;
}

function renderHeading(
  { song, order = [], note }: PrintItem,
  position: number | null,
  display: ChordDisplay | null,
  { showsChords, script, t }: MarkupOptions,
): string {
  const { title, latinTitle } = getDisplayTitles(song, script);
  const playingDetails = [
    display && formatKeySummary(display, t),
    formatRhythm(song, t),
    formatOrderLabel(order.length > 0 ? order : song.order, t),
  ];
  return [
    `<h2>${position === null ? '' : `${position}. `}${escapeHtml(title)}</h2>`,
    renderParagraph('latin', latinTitle),
    renderParagraph('credit', joinDetails([formatAuthors(song, t), formatRights(song, t)])),
    // A lyric sheet goes to the congregation, so it leaves out what is meant for the band.
    renderParagraph('details', showsChords ? joinDetails(playingDetails) : null),
    renderParagraph('details', showsChords ? note : null),
  ].join('');
}

function renderSections(
  { song, order = [] }: PrintItem,
  chart: Chart,
  display: ChordDisplay | null,
  options: MarkupOptions,
): string[] {
  const sectionIndexes = getReadingOrder(chart, order);
  return sectionIndexes.flatMap((sectionIndex, position) => {
    const section = chart.sections[sectionIndex];
    const lines = layOutSection(section, { ...options, language: song.language });
    if (lines.length === 0) return [];
    // A repeat is cued by its first line, which keeps most songs on one page.
    const isCued = sectionIndexes.indexOf(sectionIndex) < position && lines.length > 1;
    const body = isCued
      ? renderParagraph('lyric', `${lines[0].text} …`)
      : lines.map((line) => renderLine(line, display)).join('');
    const label = escapeHtml(formatSectionLabel(section, options.t));
    return `<section class="${section.kind}"><h3>${label}</h3>${body}</section>`;
  });
}

function renderLine({ text, words, latinText }: LineLayout, display: ChordDisplay | null): string {
  const lyric = words
    ? `<p>${words.map((word) => renderWord(word, display)).join(' ')}</p>`
    : renderParagraph('lyric', text);
  return lyric + renderParagraph('latin', latinText);
}

function renderWord(word: ChartWord, display: ChordDisplay | null): string {
  const segments = word.map(({ chord, annotation, text }) => {
    const chordMarkup = chord ? `<b>${escapeHtml(display?.getLabel(chord) ?? chord)}</b>` : '';
    const annotationMarkup = annotation ? `<small>${escapeHtml(annotation)}</small>` : '';
    return `<span class="segment">${chordMarkup}${annotationMarkup}${escapeHtml(text) || '&nbsp;'}</span>`;
  });
  return `<span class="word">${segments.join('')}</span>`;
}
