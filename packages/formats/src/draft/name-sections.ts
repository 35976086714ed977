import { getLyricLines } from '@stuti/core/chart/lyrics';
import { parseSectionName } from '@stuti/core/chart/section-name';
import type { DraftSection } from './song-draft';

export interface NamedSection extends DraftSection {
  name: string;
}

/** Gives every stanza a name, and numbers the verses. */
export function nameSections(draftSections: DraftSection[]): NamedSection[] {
  const sections = labelChorus(draftSections.map(labelInstrumental));
  const statedNames = new Set(sections.map(({ name }) => name));
  const namedSections: NamedSection[] = [];
  let verseNumber = 0;

  for (const { name, lines } of sections) {
    const previousSection = namedSections[namedSections.length - 1];
    if (name !== null && name !== 'verse') {
      const { kind, number } = parseSectionName(name);
      if (kind === 'verse') verseNumber = Math.max(verseNumber, number ?? 0);
      namedSections.push({ name, lines: [...lines] });
    } else if (name === null && previousSection && statedNames.has(`verse ${verseNumber + 1}`)) {
      // The next verse has a label of its own, so this stanza continues the section above it.
      lines.forEach((line) => previousSection.lines.push(line));
    } else if (lines.length > 0) {
      verseNumber += 1;
      namedSections.push({ name: `verse ${verseNumber}`, lines: [...lines] });
    }
  }
  return namedSections;
}

function getWords({ lines }: DraftSection): string {
  return getLyricLines(lines.join('\n')).join(' ').toLowerCase();
}

function labelInstrumental(section: DraftSection, index: number): DraftSection {
  if (section.name !== null || section.lines.some((line) => getLyricLines(line).length > 0))
    return section;
  return { ...section, name: index === 0 ? 'intro' : 'interlude' };
}

/** Finds the chorus that a file leaves without a label, and each time it is written out again. */
function labelChorus(sections: DraftSection[]): DraftSection[] {
  if (sections.every(({ name }) => name !== null)) return sections;
  const chorus =
    sections.find(({ name, lines }) => name?.startsWith('chorus') && lines.length > 0) ??
    findUnnumberedStanza(sections) ??
    findRepeatedStanza(sections);
  if (!chorus) return sections;
  const chorusWords = getWords(chorus);
  return sections.map((section) =>
    section.name === null && getWords(section) === chorusWords
      ? { ...section, name: chorus.name ?? 'chorus' }
      : section,
  );
}

/** Hymn books number the verses, and print the chorus before or after the first one. */
function findUnnumberedStanza(sections: DraftSection[]): DraftSection | undefined {
  const names = sections.map(({ name }) => name);
  const stanzaIndex = names.indexOf(null);
  const precedesFirstVerse = stanzaIndex < names.indexOf('verse 1');
  const precedesSecondVerse = names.lastIndexOf(null) < names.indexOf('verse 2');
  const isChorus = precedesFirstVerse || (names.includes('verse 1') && precedesSecondVerse);
  return isChorus ? sections[stanzaIndex] : undefined;
}

function findRepeatedStanza(sections: DraftSection[]): DraftSection | undefined {
  const seenWords = new Set<string>();
  for (const section of sections.filter(({ name }) => name === null)) {
    const words = getWords(section);
    if (seenWords.has(words)) return section;
    seenWords.add(words);
  }
  return undefined;
}
