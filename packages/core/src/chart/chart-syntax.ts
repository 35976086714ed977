import { parseSectionName } from './section-name';

export const LINE_BREAK_PATTERN = /\r\n?|\n/;

/** A bracket with some content. Excluding "[" from the content keeps matching linear. */
export const BRACKET_PATTERN = /\[(?!\s*\])([^[\]]+)\]/g;

const MARKER_PATTERN = /^\{([^{}]+)\}/;

interface SectionMarker {
  name: string;
  /** Lyrics typed on the marker's own line. */
  remainder: string;
}

/** Reads the section marker that opens a trimmed line, if there is one. */
export function readSectionMarker(line: string): SectionMarker | null {
  const match = line.startsWith('{') ? MARKER_PATTERN.exec(line) : null;
  if (!match) return null;
  const name = collapseSpaces(match[1]).toLowerCase();
  const remainder = line.slice(match[0].length).trim();
  // Hymnals also put braces around words that repeat: "{sing again} 2".
  const isLyric = name === '' || (remainder !== '' && parseSectionName(name).kind === 'other');
  return isLyric || remainder.startsWith('{') ? null : { name, remainder };
}

export function removeSectionMarker(rawLine: string): string {
  const line = rawLine.trim();
  return readSectionMarker(line)?.remainder ?? line;
}

export function collapseSpaces(text: string): string {
  return text.replace(/\s{2,}|[^\S ]/g, ' ').trim();
}
