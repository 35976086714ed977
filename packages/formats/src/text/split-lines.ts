import { removeInvisibleCharacters } from '../draft/clean-line';

const TAB_WIDTH = 8;
const LINE_BREAK_PATTERN = /\r{0,2}\n|[\r\v\f\u2028\u2029]/;
const SPACE_PATTERN = /[\u00a0\u2000-\u200a\u202f\u205f\u3000]/g;

/** Splits text into lines whose only whitespace is the plain space, with every column kept. */
export function splitLines(text: string): string[] {
  return removeInvisibleCharacters(text)
    .normalize('NFC')
    .replace(SPACE_PATTERN, ' ')
    .split(LINE_BREAK_PATTERN)
    .map((line) => expandTabs(line).trimEnd());
}

function expandTabs(line: string): string {
  return line
    .split('\t')
    .reduce((text, cell) => text + ' '.repeat(TAB_WIDTH - (text.length % TAB_WIDTH)) + cell);
}
