import { collapseSpaces } from '@stuti/core/chart/chart-syntax';
import { readChord, replaceBrackets } from './chord-text';

/** Terminal colour codes, control characters, and marks that word processors hide in text. */
const INVISIBLE_PATTERN =
  /\x1b\[[\d;]*m|[\0-\x08\x0e-\x1f\x7f-\x9f\u00ad\u200b\u200e\u200f\u2060\ufeff]/g;
const UNCLOSED_CHORD_PATTERN = /\[([A-G][#b]?m?7?)(?=[A-Z ][^[\]]*(?:\[|$))/g;
/** A closed bracket with its content, or a stray bracket or brace. */
const BRACKET_PATTERN = /\[([^[\]]*)\]|[[\]{}]/g;

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_PATTERN, '');
}

/** Tidies spaces and chords, and leaves no stray bracket or brace that a chart would misread. */
export function cleanLine(line: string): string {
  const text = removeInvisibleCharacters(line)
    .replace(UNCLOSED_CHORD_PATTERN, '[$1]')
    .replace(BRACKET_PATTERN, (bracket, content?: string) =>
      content === undefined ? replaceBrackets(bracket) : formatBracket(content),
    );
  return collapseSpaces(text).normalize('NFC');
}

function formatBracket(content: string): string {
  // ChordPro marks an annotation with an asterisk.
  const text = content.replace(/^\*/, '').trim();
  return text && `[${readChord(text) ?? replaceBrackets(text)}]`;
}
