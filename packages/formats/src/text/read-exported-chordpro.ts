import type { DraftSection, SongDraft } from '../draft/song-draft';
import { readDirective } from './tokenize';

export function isExportedChordPro(text: string): boolean {
  return /\{meta:\s?stuti_format\s/i.test(text);
}

/**
 * Reads ChordPro that `writeChordPro` wrote. A line inside a section is taken as it is,
 * even one that looks like a label or a row of chords.
 */
export function readExportedChordPro(lines: string[]): SongDraft {
  const draft: SongDraft = { fields: [], sections: [] };
  let section: DraftSection | null = null;
  const startSection = (name: string | null): DraftSection => {
    const newSection = { name, lines: [] };
    draft.sections.push(newSection);
    return newSection;
  };

  for (const line of lines.map((text) => text.trim()).filter(Boolean)) {
    const directive = readDirective(line);
    if (!directive) {
      section ??= startSection(null);
      section.lines.push(line.replace(/\[\*([^[\]]*\])/g, '[$1'));
    } else if (directive.name.startsWith('start_of_')) {
      section = startSection(
        directive.value.toLowerCase() || directive.name.replace('start_of_', ''),
      );
    } else if (directive.name.startsWith('end_of_')) {
      section = null;
    } else {
      draft.fields.push([directive.name, directive.value]);
    }
  }
  return draft;
}
