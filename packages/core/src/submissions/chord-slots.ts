import type { ChartSection, TextRange } from '@stuti/types';
import { BRACKET_PATTERN, readSectionMarker } from '../chart/chart-syntax';
import { parseChart, parseChartLine } from '../chart/parse-chart';
import { isChord } from '../music/chord';
import { isMinorKey } from '../music/key';
import { transposeChord } from '../music/transpose';
import { splitSungSyllables } from './sung-syllables';

const C_MAJOR_CHORDS = ['C', 'F', 'G', 'Am', 'Dm', 'Em', 'G7', 'C7'];
const A_MINOR_CHORDS = ['Am', 'Dm', 'Em', 'G', 'F', 'C', 'E', 'E7'];

/** A syllable. Its range in the body includes the spaces and the brackets before it. */
export interface ChordSlot extends TextRange {
  /** Empty for a chord that follows the last syllable of its line. */
  text: string;
  chords: string[];
}

export type SlotWord = ChordSlot[];

interface SlotSection extends Omit<ChartSection, 'lines'> {
  lines: TextRange[];
}

/** The sections of `parseChart`, with the range that each of their lines has in the body. */
export function listSlotSections(body: string): SlotSection[] {
  const ranges = [...body.matchAll(/[^\r\n]+/g)].flatMap(({ 0: line, index }) => {
    const content = readSectionMarker(line.trim())?.remainder ?? line.trim();
    const end = index + line.trimEnd().length;
    return content === '' ? [] : { start: end - content.length, end };
  });
  return parseChart(body)
    .sections.filter((section) => section.lines.length > 0)
    .map((section) => ({ ...section, lines: ranges.splice(0, section.lines.length) }));
}

/** For each UTF-16 unit outside brackets, the offset in `line` just after it. */
function listLyricEnds(line: string): number[] {
  const maskedLine = line.replace(BRACKET_PATTERN, (bracket) => '\n'.repeat(bracket.length));
  return maskedLine.split('').flatMap((unit, offset) => (unit === '\n' ? [] : offset + 1));
}

export function listSlotWords(body: string, range: TextRange, language: string): SlotWord[] {
  const line = body.slice(range.start, range.end);
  const lyricEnds = listLyricEnds(line);
  let slotStart = 0;

  function takeSlot(text: string, end: number): ChordSlot {
    const { segments } = parseChartLine(line.slice(slotStart, end));
    const start = range.start + slotStart;
    slotStart = end;
    return {
      text,
      start,
      end: range.start + end,
      chords: segments.flatMap(({ chord }) => chord ?? []),
    };
  }

  const lyricWords = [...line.replace(BRACKET_PATTERN, '').matchAll(/\S+/g)].map((word) => {
    let lyricOffset = word.index;
    return splitSungSyllables(word[0], language).map((syllable) => {
      lyricOffset += syllable.length;
      return takeSlot(syllable, lyricEnds[lyricOffset - 1]);
    });
  });
  const trailingChords = [...line.matchAll(BRACKET_PATTERN)]
    .filter((bracket) => bracket.index >= slotStart && isChord(bracket[1].trim()))
    .map((bracket) => [takeSlot('', bracket.index + bracket[0].length)]);
  return [...lyricWords, ...trailingChords];
}

/** Replaces the chords of one slot, or removes them for null. The rest of the body is unchanged. */
export function setSlotChord(body: string, slot: TextRange, chord: string | null): string {
  const source = body
    .slice(slot.start, slot.end)
    .replace(BRACKET_PATTERN, (bracket, content: string) =>
      isChord(content.trim()) ? '' : bracket,
    );
  const replacement = chord ? source.replace(/^\s*/, (spaces) => `${spaces}[${chord}]`) : source;
  return body.slice(0, slot.start) + replacement + body.slice(slot.end);
}

/** The chords that songs in `key` use most, commonest first. */
export function listKeyChords(key: string): string[] {
  const chords = isMinorKey(key) ? A_MINOR_CHORDS : C_MAJOR_CHORDS;
  return chords.map((chord) => transposeChord(chord, chords[0], key));
}
