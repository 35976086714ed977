import type { Chart, ChartLine, ChartSection, SectionKind } from '@stuti/types';
import { hasChord } from '../chart/chart-chords';
import { nameAddedSections } from './name-sections';
import {
  createSectionProfile,
  findMatchingSection,
  getLineShingles,
  MIN_SECTION_COVERAGE,
  type SectionProfile,
} from './section-matching';
import { getCoverage, joinShingles, type Shingles } from './shingles';

const MIN_LINE_COVERAGE = 0.3;
/** A stanza that is shorter than this fraction of its other version has lost lines. */
const TRUNCATED_LENGTH_RATIO = 0.85;
const MIN_OWN_SHINGLE_COUNT = 5;
const KINDS_BEFORE_VERSE: SectionKind[] = ['intro', 'pre-chorus', 'chorus'];

interface MergedChart {
  chart: Chart;
  /** The new name of each section of the base chart. */
  baseSectionNames: string[];
  addedSectionNames: string[];
}

function findMissingLines(profile: SectionProfile, knownShingles: Shingles): ChartLine[] {
  if (getCoverage(profile.shingles, knownShingles) === 1) return [];
  return profile.section.lines.filter((line) => {
    const shingles = getLineShingles([line]);
    return shingles.length > 0 && getCoverage(shingles, knownShingles) < MIN_LINE_COVERAGE;
  });
}

function isTruncated(stanza: SectionProfile, otherVersion: SectionProfile): boolean {
  return stanza.shingles.length < TRUNCATED_LENGTH_RATIO * otherVersion.shingles.length;
}

/** Inserts each missing line after the last line of `base` that `other` has before it. */
function insertLines(base: ChartLine[], other: ChartLine[], missing: ChartLine[]): ChartLine[] {
  const lines = [...base];
  let insertionIndex = 0;
  for (const line of other) {
    if (missing.includes(line)) {
      lines.splice(insertionIndex++, 0, line);
      continue;
    }
    const shingles = getLineShingles([line]);
    const overlapsLine = (baseLine: ChartLine): boolean => {
      const baseShingles = getLineShingles([baseLine]);
      return baseShingles.length === 0 || getCoverage(baseShingles, shingles) >= MIN_LINE_COVERAGE;
    };
    while (insertionIndex < lines.length && overlapsLine(lines[insertionIndex])) insertionIndex++;
  }
  return lines;
}

/** Chooses between two versions of a stanza: the one with chords, completed by the other. */
function mergeStanzas(
  base: SectionProfile,
  other: SectionProfile,
  missing: ChartLine[],
): ChartLine[] {
  const [baseLines, otherLines] = [base.section.lines, other.section.lines];
  if (isTruncated(base, other)) return insertLines(baseLines, otherLines, missing);
  const gainsChords = !baseLines.some(hasChord) && otherLines.some(hasChord);
  return gainsChords && !isTruncated(other, base) ? otherLines : baseLines;
}

/** Stanzas of one song can differ in a few words only, so the words of `sibling` do not count. */
function hasOwnWords(
  { shingles }: SectionProfile,
  sibling: SectionProfile | undefined,
  knownShingles: Shingles,
): boolean {
  const ownShingles = shingles.filter((shingle) => !sibling?.shingles.includes(shingle));
  return (
    ownShingles.length >= MIN_OWN_SHINGLE_COUNT &&
    getCoverage(ownShingles, knownShingles) < MIN_SECTION_COVERAGE
  );
}

function findVerseIndex(sections: ChartSection[], startIndex: number): number {
  let index = startIndex;
  while (KINDS_BEFORE_VERSE.includes(sections[index]?.kind)) index++;
  return index;
}

/** Adds to `base` the sections, lines and chords that only `other` has. Both are in one key. */
export function mergeCharts(base: Chart, other: Chart): MergedChart {
  const sections = base.sections.map((section) => ({ ...section }));
  const baseProfiles = sections.map(createSectionProfile);
  const otherProfiles = other.sections.map(createSectionProfile);
  let knownShingles = joinShingles(baseProfiles.map(({ shingles }) => shingles));
  const added = new Set<ChartSection>();
  let insertionIndex = 0;

  for (const profile of otherProfiles) {
    const { section, shingles } = profile;
    const match = findMatchingSection(profile, baseProfiles);
    const reverseMatch = match && findMatchingSection(match, otherProfiles);
    const missingLines = findMissingLines(profile, knownShingles);
    const hasNewLines = missingLines.length > 1;
    if (match && reverseMatch === profile && (!hasNewLines || isTruncated(match, profile))) {
      match.section.lines = mergeStanzas(match, profile, missingLines);
      insertionIndex = sections.indexOf(match.section) + 1;
    } else if (hasNewLines || hasOwnWords(profile, reverseMatch, knownShingles)) {
      if (section.kind === 'verse') insertionIndex = findVerseIndex(sections, insertionIndex);
      sections.splice(insertionIndex++, 0, section);
      added.add(section);
      knownShingles = joinShingles([knownShingles, shingles]);
    }
  }

  const namedSections = nameAddedSections(sections, added);
  const names = namedSections.map(({ name }) => name);
  return {
    chart: { sections: namedSections },
    baseSectionNames: names.filter((_name, index) => !added.has(sections[index])),
    addedSectionNames: names.filter((_name, index) => added.has(sections[index])),
  };
}
