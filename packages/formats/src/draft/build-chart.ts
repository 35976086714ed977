import { MAX_SONG_CAPO } from '@stuti/core/catalog/song-record-schema';
import { formatChart } from '@stuti/core/chart/format-chart';
import { parseChartLine } from '@stuti/core/chart/parse-chart';
import { parseSectionName } from '@stuti/core/chart/section-name';
import { getWrittenOrder, parseOrderText } from '@stuti/core/chart/section-order';
import { inferKey, normalizeKey } from '@stuti/core/music/key';
import { getSemitoneOffset, transposeChart, transposeKey } from '@stuti/core/music/transpose';
import type { Chart, Song } from '@stuti/types';
import { SongFileError } from '../song-file-error';
import { cleanLine } from './clean-line';
import type { FieldValues } from './draft-fields';
import { nameSections, type NamedSection } from './name-sections';
import { readSectionCode } from './section-label';
import type { DraftSection } from './song-draft';

type SongChart = Pick<Song, 'body' | 'order' | 'originalKey' | 'capo'>;

/** Matching repeats to their sections takes quadratic time. */
const MAX_SECTION_COUNT = 500;

/** Builds the body in the sounding key, with the order in which its sections are sung. */
export function buildChart(draftSections: DraftSection[], values: FieldValues): SongChart {
  const statedKey = normalizeKey(
    (values.key ?? values.recordedKey)?.[0].replace(/[[\]]/g, '') ?? '',
  );
  const capo = readCapo(values.capo?.[0] ?? '');
  if (values.formatVersion) {
    const chart = createChart(
      draftSections.map(({ name, lines }) => ({ name: name ?? 'verse', lines })),
    );
    return {
      body: formatChart(chart),
      order: values.sungSection ?? [],
      originalKey: statedKey,
      capo,
    };
  }

  if (draftSections.length > MAX_SECTION_COUNT) {
    throw new SongFileError('invalid_song', `A song has at most ${MAX_SECTION_COUNT} sections.`);
  }
  const writtenChart = createChart(nameSections(cleanSections(draftSections)));
  const { chart, key } = removeCapo(writtenChart, statedKey, capo ?? 0);
  const statedOrder = readOrder(values.order?.[0] ?? '', chart);
  return {
    body: formatChart({ sections: chart.sections.filter(({ lines }) => lines.length > 0) }),
    order: statedOrder.length > 0 ? statedOrder : getOrderOfRepeats(chart),
    originalKey: key,
    capo,
  };
}

function readCapo(text: string): number | null {
  const fret = Number(/-?\d+/.exec(text)?.[0]);
  return fret >= 1 && fret <= MAX_SONG_CAPO ? fret : null;
}

function cleanSections(sections: DraftSection[]): DraftSection[] {
  return sections
    .map(({ name, lines }) => ({ name, lines: lines.map(cleanLine).filter(Boolean) }))
    .filter(({ name, lines }) => name !== null || lines.length > 0);
}

function createChart(sections: NamedSection[]): Chart {
  return {
    sections: sections.map(({ name, lines }) => ({
      name,
      ...parseSectionName(name),
      lines: lines.map(parseChartLine),
    })),
  };
}

/** With a capo, a file's chords are shapes. Its key is that of the shapes, or the sounding one. */
function removeCapo(
  chart: Chart,
  statedKey: string | null,
  capo: number,
): { chart: Chart; key: string | null } {
  const inferredKey = capo > 0 ? inferKey(chart) : null;
  if (!inferredKey) return { chart, key: statedKey };
  const statesShapeKey =
    statedKey !== null && getSemitoneOffset(transposeKey(inferredKey, capo), statedKey) !== 0;
  const shapeKey = statesShapeKey ? statedKey : inferredKey;
  return { chart: transposeChart(chart, shapeKey, capo), key: transposeKey(shapeKey, capo) };
}

/** Reads "V1 C V2 C", "v1a v1b c" or "Verse 1, Chorus x2". Unknown names are left out. */
function readOrder(text: string, chart: Chart): string[] {
  const tokens = text.replace(/([a-z]{3}) (?=\d)/gi, '$1').split(/[\s,;]+/, MAX_SECTION_COUNT);
  const order: string[] = [];
  for (const token of tokens.filter(Boolean)) {
    const repeatCount = Number(/^\(?x(\d)\)?$/i.exec(token)?.[1] ?? 0);
    const isLaterPart = /\d[b-z]$/i.test(token);
    for (let count = 1; count < repeatCount; count += 1) order.push(...order.slice(-1));
    if (repeatCount === 0 && !isLaterPart) order.push(...findSectionName(token, chart));
  }
  return order;
}

function findSectionName(token: string, chart: Chart): string[] {
  // "O" is "other" in OpenLyrics, and "outro" in OnSong and VideoPsalm.
  const spellings = [readSectionCode(token).replace(/ /g, ''), token.replace(/^o(\d*)$/i, 'e$1')];
  return parseOrderText(spellings.join(' '), chart).order.slice(0, 1);
}

/** The order as written, when a label without lines calls for an earlier section again. */
function getOrderOfRepeats(chart: Chart): string[] {
  const order = getWrittenOrder(chart);
  const hasRepeats = new Set(order).size < order.length;
  return hasRepeats ? order.map((index) => chart.sections[index].name) : [];
}
