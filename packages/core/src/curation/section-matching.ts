import type { ChartLine, ChartSection } from '@stuti/types';
import { getLineText } from '../chart/lyrics';
import { parseChart } from '../chart/parse-chart';
import { resolveSectionOrder } from '../chart/section-order';
import { countSharedShingles, createShingles, getTextSymbols, type Shingles } from './shingles';

/** Shorter than for whole songs, because one respelled word is a large part of a line. */
const LINE_SHINGLE_LENGTH = 5;
export const MIN_SECTION_COVERAGE = 0.45;

export interface SectionProfile {
  section: ChartSection;
  shingles: Shingles;
}

export function getLineShingles(lines: ChartLine[]): Shingles {
  return createShingles(getTextSymbols(lines.map(getLineText).join('\n')), LINE_SHINGLE_LENGTH);
}

export function createSectionProfile(section: ChartSection): SectionProfile {
  return { section, shingles: getLineShingles(section.lines) };
}

/** The candidate that holds the same stanza. A section without words matches by its name. */
export function findMatchingSection(
  { section, shingles }: SectionProfile,
  candidates: SectionProfile[],
): SectionProfile | undefined {
  if (shingles.length === 0) return candidates.find((other) => other.section.name === section.name);
  let bestMatch: SectionProfile | undefined;
  let bestScore = 0;
  for (const candidate of candidates) {
    const sharedCount = countSharedShingles(shingles, candidate.shingles);
    const smallerSize = Math.min(shingles.length, candidate.shingles.length);
    const score = sharedCount / (shingles.length + candidate.shingles.length);
    if (sharedCount < MIN_SECTION_COVERAGE * smallerSize || score <= bestScore) continue;
    [bestMatch, bestScore] = [candidate, score];
  }
  return bestMatch;
}

/** Rewrites an order so that it names the same stanzas in another version of the song. */
export function mapSectionOrder(order: string[], fromBody: string, toBody: string): string[] {
  if (order.length === 0 || fromBody === toBody) return order;
  const chart = parseChart(fromBody);
  const candidates = parseChart(toBody).sections.map(createSectionProfile);
  const matches = chart.sections.map((section) =>
    findMatchingSection(createSectionProfile(section), candidates),
  );
  return resolveSectionOrder(chart, order).flatMap((index) => matches[index]?.section.name ?? []);
}
