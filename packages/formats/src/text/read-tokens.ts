import { MAX_BODY_LENGTH } from '@stuti/core/catalog/song-record-schema';
import { foldDigits } from '@stuti/core/search/fold-text';
import { SongFileError } from '../song-file-error';
import { removeDoubleSpacing } from './double-spacing';
import { readToken, type Token } from './tokenize';

/** Far more than a song has, and few enough to classify at once. */
const MAX_LINE_COUNT = 20_000;
const MAX_CHARACTER_COUNT = 250_000;
/** Around a section directive, and between two directives of any kind. */
const INLINE_DIRECTIVE_PATTERN =
  /(\{(?:[se]o[vcb]|(?:start|end)_of_\w+)\}|\{\w+:[^{}]*\}(?= *\{))/i;
const BARE_VERSE_NUMBER_PATTERN = /^( *[\d०-९௦-௯౦-౯೦-೯]{1,2}) (?= *[^\d ])/;
const MUSIC_FIELD_LINE_PATTERN = /^ *(?:key|scale|capo|tempo|bpm|time|beat)\b.{0,100}$/i;
const MUSIC_FIELD_SEPARATOR_PATTERN = /[ ,;|(·•–-]+(?=(?:key|scale|capo|tempo|time|beat)\b|bpm:)/i;

/** Classifies the lines of one song, using the whole song where a line alone is ambiguous. */
export function readTokens(rawLines: string[]): Token[] {
  if (rawLines.length > MAX_LINE_COUNT) {
    throw new SongFileError('invalid_song', `A song has at most ${MAX_LINE_COUNT} lines.`);
  }
  if (rawLines.reduce((total, line) => total + line.length, 0) > MAX_CHARACTER_COUNT) {
    throw new SongFileError('invalid_song', `A song has at most ${MAX_BODY_LENGTH} characters.`);
  }
  const splitLines = rawLines.flatMap(splitInlineDirectives).flatMap(splitMusicFields);
  const lines = punctuateVerseNumbers(markChorusRepeats(splitLines));
  return removeDoubleSpacing(lines.flatMap((line) => readToken(line) ?? []));
}

function splitInlineDirectives(line: string): string | string[] {
  if (!line.includes('{') || line.startsWith('#')) return line;
  return line.split(INLINE_DIRECTIVE_PATTERN).filter((part) => part.trim() !== '');
}

/** Chord sheets put several fields on one line: "Key: G | Capo 2 | Tempo: 72". */
function splitMusicFields(line: string): string | string[] {
  if (!MUSIC_FIELD_LINE_PATTERN.test(line)) return line;
  const parts = line.trim().split(MUSIC_FIELD_SEPARATOR_PATTERN);
  return parts.every((part) => readToken(part)?.type === 'field') ? parts : line;
}

/** After a ChordPro chorus, "{chorus}" repeats it. In the chart format it opens one. */
function markChorusRepeats(lines: string[]): string[] {
  if (!lines.some((line) => /^ *\{(?:soc|start_of_chorus)\b/i.test(line))) return lines;
  return lines.map((line) => line.replace(/^ *\{chorus\}$/i, '{chorus:}'));
}

/** "2 First line" starts a verse when the stanzas count up, and "40 days" does not. */
function punctuateVerseNumbers(lines: string[]): string[] {
  const numbers = lines.map((line, index) =>
    lines[index - 1] ? 0 : Number(foldDigits(BARE_VERSE_NUMBER_PATTERN.exec(line)?.[1] ?? '')),
  );
  const distinctNumbers = new Set(numbers.filter(Boolean));
  const isCounted = (number: number): boolean =>
    number > 0 && (distinctNumbers.has(number - 1) || distinctNumbers.has(number + 1));
  return lines.map((line, index) =>
    isCounted(numbers[index]) ? line.replace(BARE_VERSE_NUMBER_PATTERN, '$1.') : line,
  );
}
