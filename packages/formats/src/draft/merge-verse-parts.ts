import { readSectionCode } from './section-label';
import type { DraftSection } from './song-draft';

export interface CodedVerse {
  /** A name such as "v1", "c" or "v1a". */
  code: string;
  lines: string[];
}

/** Projection programs cut a verse into the slides "v1a" and "v1b". Here it is one section. */
export function mergeVerseParts(verses: CodedVerse[]): DraftSection[] {
  const sections: DraftSection[] = [];
  for (const { code, lines } of verses) {
    const name = readSectionCode(code);
    const previousSection = sections[sections.length - 1];
    if (previousSection?.name === name) lines.forEach((line) => previousSection.lines.push(line));
    else if (lines.some((line) => line.trim())) sections.push({ name, lines: [...lines] });
  }
  return sections;
}
