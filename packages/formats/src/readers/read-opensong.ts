import type { XmlElement } from '@rgrove/parse-xml';

import { readSectionCode } from '../draft/section-label';
import type { DraftField, DraftSection, SongDraft } from '../draft/song-draft';
import { findChords, formatChordRow, mergeChordRow, type PositionedChord } from '../text/chord-row';
import { splitLines } from '../text/split-lines';
import { findElements, getLocalName } from '../xml/xml-tree';

/** Comments, and the column and page breaks. */
const IGNORED_LINE_PATTERN = /^(?:;| ?-[-!_]{2})/;

export function readOpenSong(song: XmlElement): SongDraft {
  const fields = findElements(song, '*').map((element): DraftField => [
    getLocalName(element),
    element.text,
  ]);
  return { fields, sections: readLyrics(new Map(fields).get('lyrics') ?? '') };
}

function readLyrics(lyrics: string): DraftSection[] {
  const lines = splitLines(lyrics).filter((line) => !IGNORED_LINE_PATTERN.test(line));
  const isDoubleSpaced = lines.every((line, index) => !line || !lines[index + 1]);
  const text = isDoubleSpaced ? lines.join('\n').replace(/\n\n/g, '\n') : lines.join('\n');
  // Splitting on a pattern with one group alternates lyrics and headings.
  const [unlabelledText, ...parts] = text.split(/^\[([^\]\n]*)\].*$/m);
  return [
    ...unlabelledText.split('\n\n').flatMap((stanza) => readBlock(null, stanza)),
    ...parts.flatMap((part, index) =>
      index % 2 === 0 ? readBlock(part.trim(), parts[index + 1]) : [],
    ),
  ];
}

/** Lines that start with a digit belong to the verse of that number, and share the chords above. */
function readBlock(heading: string | null, text: string): DraftSection[] {
  const linesByName = new Map<string | null, string[]>();
  const addLine = (verseNumber: string, line: string): void => {
    const code = verseNumber ? `${heading?.replace(/\d/g, '') ?? 'v'}${verseNumber}` : heading;
    const name = code === null ? null : readSectionCode(code);
    const lines = linesByName.get(name) ?? [];
    lines.push(line);
    linesByName.set(name, lines);
  };

  let chords: PositionedChord[] = [];
  text.split('\n').forEach((line, index, lines) => {
    if (line.startsWith('.')) {
      chords = findChords(line.slice(1));
      if (!/^[^.]/.test(lines[index + 1] ?? '')) addLine('', formatChordRow(chords));
      return;
    }
    const verseNumber = /^\d/.exec(line)?.[0] ?? '';
    if (line !== '')
      addLine(verseNumber, removePadding(mergeChordRow(chords, line.replace(/^[\d ]/, ''))));
    if (!verseNumber) chords = [];
  });
  return [...linesByName].map(([name, lines]) => ({
    name,
    lines: lines.flatMap((line) => line.split('|')),
  }));
}

/** Underscores and spaces stretch the words to fit the chords. */
function removePadding(line: string): string {
  return line.replace(/_/g, '');
}
