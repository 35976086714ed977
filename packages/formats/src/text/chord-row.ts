import { isChord } from '@stuti/core/music/chord';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { formatAnnotation, readChord } from '../draft/chord-text';

export interface PositionedChord {
  /** A chord, or a remark among the chords such as "N.C." or "x2". */
  symbol: string;
  column: number;
}

const TOKEN_PATTERN = /\([^\s()]+\)|[^\s|,]+/g;
/** Bar lines, beats and repeat signs. */
const RHYTHM_PATTERN = /^[-–/\\.:%_*~>()]+$/;
const REMARK_PATTERN = /^\(?(?:n\.?c\.?|[x×+]\d{1,2}|\d{1,2}[x×])\)?$/i;
/** A chord that cannot be mistaken for a word, even if its quality is unknown. */
const DISTINCT_CHORD_PATTERN = /^\(?[A-G](?:b|m|maj|min|sus|add|dim|aug){0,2}[#\d/(]/;
const GRID_ROW_PATTERN = /^\| [\w#/]{1,8} \|/;
const CHORDS_PER_WORD = 3;

/**
 * How many columns a grapheme may take. Programs count code units, while a person who types
 * chords above Indic text sees each syllable as one or two columns.
 */
const MAX_GRAPHEME_WIDTHS = [Infinity, 2, 1];

export function findChords(line: string): PositionedChord[] {
  return [...line.matchAll(TOKEN_PATTERN)]
    .map((match) => ({ symbol: match[0], column: match.index }))
    .filter(({ symbol }) => !RHYTHM_PATTERN.test(symbol));
}

/** The chords of a line that is a row of chords, or null for any other line. */
export function readChordRow(line: string): PositionedChord[] | null {
  if (line.includes('[')) return null;
  const tokens = findChords(line);
  const symbols = tokens.map(({ symbol }) => symbol).filter((text) => !REMARK_PATTERN.test(text));
  if (symbols.length === 0) return /n\.?c/i.test(line) ? tokens : null;

  const distinctCount = symbols.filter((text) => DISTINCT_CHORD_PATTERN.test(text)).length;
  const wordCount = symbols.filter(
    (text) => !DISTINCT_CHORD_PATTERN.test(text) && !readChord(text),
  ).length;
  const isChordRow =
    GRID_ROW_PATTERN.test(line) ||
    wordCount <= distinctCount ||
    wordCount * CHORDS_PER_WORD <= symbols.filter(isChord).length;
  return isChordRow ? tokens : null;
}

export function formatChordRow(chords: PositionedChord[]): string {
  return chords.map(({ symbol }) => formatAnnotation(symbol)).join(' ');
}

/** Puts each chord in brackets before the grapheme that is printed under it. */
export function mergeChordRow(chords: PositionedChord[], lyrics: string): string {
  const graphemes = [...splitGraphemes(lyrics)];
  if (graphemes.length === lyrics.length) return insertChords(chords, graphemes, 1);
  const candidates = MAX_GRAPHEME_WIDTHS.map((width) => insertChords(chords, graphemes, width));
  const wordStartCounts = candidates.map((line) => line.match(/(?:^| )\[/g)?.length ?? 0);
  return candidates[wordStartCounts.indexOf(Math.max(...wordStartCounts))];
}

/** Like `mergeChordRow`, for chords whose columns are known to count UTF-16 code units. */
export function insertChordsAtOffsets(chords: PositionedChord[], lyrics: string): string {
  return insertChords(chords, [...splitGraphemes(lyrics)], Infinity);
}

function insertChords(chords: PositionedChord[], graphemes: string[], maxWidth: number): string {
  const brackets = chords.map(({ symbol }) => formatAnnotation(symbol));
  let line = '';
  let endColumn = 0;
  let chordIndex = 0;
  for (const grapheme of graphemes) {
    endColumn += Math.min(grapheme.length, maxWidth);
    while (chordIndex < chords.length && chords[chordIndex].column < endColumn) {
      line += brackets[chordIndex];
      chordIndex += 1;
    }
    line += grapheme;
  }
  return line + brackets.slice(chordIndex).join('');
}
