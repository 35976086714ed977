import type { Chart, ChartSection, SectionKind } from '@stuti/types';
import { parseSectionName } from './section-name';

interface ParsedOrder {
  /** Section names, as stored in a song's or setlist item's `order`. */
  order: string[];
  /** Typed words that name no section of the chart. */
  unknownTokens: string[];
}

const ABBREVIATIONS: Record<Exclude<SectionKind, 'other'>, string> = {
  verse: 'V',
  chorus: 'C',
  'pre-chorus': 'P',
  bridge: 'B',
  intro: 'I',
  interlude: 'INT',
  ending: 'E',
};

/** @example getSectionAbbreviation({ name: 'verse 1' }) // 'V1' */
export function getSectionAbbreviation({ name }: Pick<ChartSection, 'name'>): string {
  const { kind, number } = parseSectionName(name);
  if (kind === 'other') return name.replace(/[\s,]/g, '').toUpperCase();
  return `${ABBREVIATIONS[kind]}${number ?? ''}`;
}

/** Reads an order as people type it: "C V1 C", "c, v1, c" or "chorus verse 1". */
export function parseOrderText(text: string, chart: Chart): ParsedOrder {
  const parsedOrder: ParsedOrder = { order: [], unknownTokens: [] };
  const joinedText = text.replace(/\b(verse|chorus|bridge) (?=\d)/gi, '$1');
  for (const token of joinedText.split(/[\s,]+/).filter(Boolean)) {
    const [sectionIndex] = findSectionIndexes(chart, token);
    if (sectionIndex === undefined) parsedOrder.unknownTokens.push(token);
    else parsedOrder.order.push(chart.sections[sectionIndex].name);
  }
  return parsedOrder;
}

/**
 * Indexes into `chart.sections`, as sung. Sections without lines are never returned.
 * Unknown names are skipped. With no known name, the chorus returns after each verse.
 */
export function resolveSectionOrder(chart: Chart, order: string[]): number[] {
  const useCounts = new Map<number, number>();
  const sectionIndexes = order.flatMap((name) => {
    const candidates = findSectionIndexes(chart, name);
    if (candidates.length === 0) return [];
    // A section written out twice may differ the second time, so each use takes the next copy.
    const useCount = useCounts.get(candidates[0]) ?? 0;
    useCounts.set(candidates[0], useCount + 1);
    return candidates[Math.min(useCount, candidates.length - 1)];
  });
  return sectionIndexes.length > 0 ? sectionIndexes : getDefaultOrder(chart);
}

/** The order for a page: as sung when `order` is given, else as written, with no added repeats. */
export function getReadingOrder(chart: Chart, order: string[]): number[] {
  return order.length > 0 ? resolveSectionOrder(chart, order) : getWrittenOrder(chart);
}

/** The sections as written. A marker without lines stands for the section of that name. */
export function getWrittenOrder(chart: Chart): number[] {
  return chart.sections.flatMap((section, index) =>
    section.lines.length > 0 ? index : findSectionIndexes(chart, section.name).slice(0, 1),
  );
}

function findSectionIndexes({ sections }: Chart, name: string): number[] {
  const findIndexes = (isMatch: (section: ChartSection) => boolean): number[] =>
    sections.flatMap((section, index) =>
      section.lines.length > 0 && isMatch(section) ? index : [],
    );
  const { kind, number } = parseSectionName(name);
  if (kind === 'other') {
    const abbreviation = getSectionAbbreviation({ name });
    return findIndexes(
      (section) => section.kind === 'other' && getSectionAbbreviation(section) === abbreviation,
    );
  }
  const exactIndexes = findIndexes((section) => section.kind === kind && section.number === number);
  if (exactIndexes.length > 0) return exactIndexes;
  // "chorus" and "chorus 1" name the same section.
  return findIndexes((section) => section.kind === kind && (section.number ?? 1) === (number ?? 1));
}

function getDefaultOrder(chart: Chart): number[] {
  const writtenOrder = getWrittenOrder(chart);
  const sections = writtenOrder.map((index) => chart.sections[index]);
  const chorusNames = sections.filter(({ kind }) => kind === 'chorus').map(({ name }) => name);
  const hasWrittenRepeats = new Set(chorusNames).size < chorusNames.length;
  if (chorusNames.length === 0 || hasWrittenRepeats) return writtenOrder;

  const kinds = sections.map(({ kind }) => kind);
  const [refrainStart, refrainEnd] = findRefrainRange(kinds);
  const refrain = writtenOrder.slice(refrainStart, refrainEnd);
  return writtenOrder.flatMap((sectionIndex, position) => {
    const needsRefrain = kinds[position] === 'verse' && !isRefrainKind(kinds[position + 1]);
    return needsRefrain ? [sectionIndex, ...refrain] : sectionIndex;
  });
}

/** The positions of the sections that return after a verse; the end is exclusive. */
function findRefrainRange(kinds: SectionKind[]): [number, number] {
  let start = kinds.indexOf('chorus');
  let end = start + 1;
  // A song that opens with its pallavi returns to the pallavi alone, without the anupallavi.
  if (!kinds.slice(0, start).includes('verse')) return [start, end];
  while (kinds[start - 1] === 'pre-chorus') start -= 1;
  while (kinds[end] === 'chorus') end += 1;
  return [start, end];
}

function isRefrainKind(kind: SectionKind | undefined): boolean {
  return kind === 'chorus' || kind === 'pre-chorus';
}
