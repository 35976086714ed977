import type { ChartSection } from '@stuti/types';
import { parseSectionName } from '../chart/section-name';

function renameSection(section: ChartSection, name: string): ChartSection {
  return { ...section, name, ...parseSectionName(name) };
}

/** A repeated marker of the original chart keeps naming the same verse. */
function renumberVerses(sections: ChartSection[], added: Set<ChartSection>): ChartSection[] {
  const numbers = new Map<string | ChartSection, number>();
  return sections.map((section) => {
    if (section.kind !== 'verse') return section;
    const identity = added.has(section) ? section : section.name;
    if (!numbers.has(identity)) numbers.set(identity, numbers.size + 1);
    return renameSection(section, `verse ${numbers.get(identity)}`);
  });
}

/** Gives each added section a name of its own. Verses are numbered by their position. */
export function nameAddedSections(
  sections: ChartSection[],
  added: Set<ChartSection>,
): ChartSection[] {
  const getStem = ({ kind, name }: ChartSection): string => (kind === 'other' ? name : kind);
  const usedNames = new Set(
    sections
      .filter((section) => !added.has(section))
      .map((section) => `${getStem(section)} ${section.number ?? 1}`),
  );
  const hasAddedVerse = [...added].some(({ kind }) => kind === 'verse');
  return (hasAddedVerse ? renumberVerses(sections, added) : sections).map((section) => {
    if (!added.has(section)) return section;
    const stem = getStem(section);
    let number = 1;
    while (usedNames.has(`${stem} ${number}`)) number++;
    usedNames.add(`${stem} ${number}`);
    return renameSection(section, number === 1 ? stem : `${stem} ${number}`);
  });
}
