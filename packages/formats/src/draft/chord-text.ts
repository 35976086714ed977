import { isChord, toAsciiAccidentals } from '@stuti/core/music/chord';

const CHORD_START_PATTERN = /^\(?[a-h]/i;
/** Points to a fingering that the file defines. */
const VOICING_MARK_PATTERN = /['†*]$/;

/**
 * Reads a chord whatever its letter case or parentheses. Returns null for other text.
 * @example readChord('(d/f#)') // 'D/F#'
 */
export function readChord(text: string): string | null {
  if (!CHORD_START_PATTERN.test(text)) return null;
  if (isChord(text)) return toAsciiAccidentals(text);
  const symbol = toAsciiAccidentals(
    text.replace(/^\((.*)\)$/, '$1').replace(VOICING_MARK_PATTERN, ''),
  );
  if (isChord(symbol)) return symbol;
  const recasedSymbol = symbol
    .toLowerCase()
    .replace(/(?:^|\/)[a-h]/g, (note) => note.toUpperCase().replace('H', 'B'));
  return isChord(recasedSymbol) ? recasedSymbol : null;
}

/** Wraps a remark in brackets, so that musicians see it and the projector leaves it out. */
export function formatAnnotation(text: string): string {
  return `[${replaceBrackets(text.trim())}]`;
}

export function replaceBrackets(text: string): string {
  return text.replace(/[[{]/g, '(').replace(/[\]}]/g, ')');
}
