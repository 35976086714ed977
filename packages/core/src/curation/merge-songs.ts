import type { BookEntry, Chart, Song } from '@stuti/types';
import { createSong } from '../catalog/create-song';
import { hasChord } from '../chart/chart-chords';
import { formatChart } from '../chart/format-chart';
import { getLineText, getLyricLines } from '../chart/lyrics';
import { parseChart } from '../chart/parse-chart';
import { resolveSectionOrder } from '../chart/section-order';
import { convertToMode, getSemitoneOffset, transposeChart } from '../music/transpose';
import { mergeCharts } from './merge-charts';
import { listTitles } from './titles';
import { compactText, findVariantLines } from './variant-lines';

/** The kept song's wording stays unless the duplicate is fuller by more than this ratio. */
const FULLER_RATIO = 1.1;
const CREDIT_SEPARATOR = '; ';

type ParsedSong = Song & { chart: Chart };

function parseSong(song: Song): ParsedSong {
  return { ...song, chart: parseChart(song.body) };
}

function removeDuplicatesBy<Item>(items: Item[], getKey: (item: Item) => string): Item[] {
  const keys = items.map(getKey);
  return items.filter((_item, index) => keys.indexOf(keys[index]) === index);
}

/** The version with more words under chords or, when neither has chords, with more words. */
function sortByFullness(
  kept: ParsedSong,
  duplicate: ParsedSong,
): [base: ParsedSong, other: ParsedSong] {
  const hasChords = kept.hasChords || duplicate.hasChords;
  const measureWords = ({ chart }: ParsedSong): number => {
    const lines = chart.sections.flatMap((section) => section.lines);
    const texts = new Set((hasChords ? lines.filter(hasChord) : lines).map(getLineText));
    return compactText([...texts].join('')).length;
  };
  const isDuplicateFuller =
    kept.hasChords === duplicate.hasChords
      ? measureWords(duplicate) > FULLER_RATIO * measureWords(kept)
      : duplicate.hasChords;
  return isDuplicateFuller ? [duplicate, kept] : [kept, duplicate];
}

function mergeBodies(base: ParsedSong, other: ParsedSong): Pick<Song, 'body' | 'order'> {
  const baseChart = base.chart;
  let otherChart = other.chart;
  if (other.hasChords && other.originalKey && base.originalKey) {
    const targetKey = convertToMode(base.originalKey, other.originalKey);
    const offset = getSemitoneOffset(other.originalKey, targetKey);
    otherChart = transposeChart(otherChart, other.originalKey, offset);
  }
  const { chart, baseSectionNames, addedSectionNames } = mergeCharts(baseChart, otherChart);
  const mergedBody = formatChart(chart);
  const body = mergedBody === formatChart(baseChart) ? base.body : mergedBody;
  if (base.order.length === 0 || addedSectionNames.length === 0) return { body, order: base.order };
  // A stated order hides the sections that it does not name.
  const baseOrder = resolveSectionOrder(baseChart, base.order).map(
    (index) => baseSectionNames[index],
  );
  return { body, order: [...baseOrder, ...addedSectionNames] };
}

function joinCredits(credits: (string | null)[]): string {
  const parts = credits.flatMap((credit) => credit?.split(CREDIT_SEPARATOR) ?? []);
  return [...new Set(parts)].join(CREDIT_SEPARATOR);
}

/** Sources spell one person's name in many ways, so lists of names are not joined. */
function chooseSongwriters(kept: Song, duplicate: Song): string[] {
  const [keptNames, duplicateNames] = [kept, duplicate].map(({ songwriters }) =>
    songwriters.filter((name) => name.toLowerCase() !== 'unknown'),
  );
  const difference =
    duplicateNames.length - keptNames.length ||
    duplicateNames.join().length - keptNames.join().length;
  return difference > 0 ? duplicateNames : keptNames;
}

function getBookKey({ name, number }: BookEntry): string {
  return `${name}\n${number}`;
}

/** Combines two published versions of a song under the id and the title of `kept`. */
export function mergeSongs(kept: Song, duplicate: Song): Song {
  const [base, other] = sortByFullness(parseSong(kept), parseSong(duplicate));
  const { body, order } = mergeBodies(base, other);
  const titles = removeDuplicatesBy([kept, duplicate].flatMap(listTitles), compactText);
  const lines = [kept, duplicate].flatMap((song) => [
    ...getLyricLines(song.body),
    ...song.variantLines,
  ]);
  const originalKey = base.originalKey ?? other.originalKey;
  const song = createSong({
    ...kept,
    altTitles: titles.slice(1),
    artists: removeDuplicatesBy([...kept.artists, ...duplicate.artists], compactText),
    songwriters: chooseSongwriters(kept, duplicate),
    year: kept.year ?? duplicate.year,
    originalKey,
    capo: [base, other].find((version) => version.capo && version.originalKey === originalKey)
      ?.capo,
    timeSignature: base.timeSignature ?? other.timeSignature,
    tempoBpm: base.tempoBpm ?? other.tempoBpm,
    body,
    order,
    variantLines: findVariantLines(lines, body),
    topics: [...kept.topics, ...duplicate.topics],
    books: removeDuplicatesBy([...kept.books, ...duplicate.books], getBookKey),
    source: joinCredits([kept.source, duplicate.source]),
    copyright: joinCredits([kept.copyright, duplicate.copyright]),
    rights: kept.rights === 'public-domain' ? duplicate.rights : kept.rights,
  });
  return { ...song, updatedAt: kept.updatedAt };
}
