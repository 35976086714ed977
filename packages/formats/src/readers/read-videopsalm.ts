import { collapseSpaces } from '@stuti/core/chart/chart-syntax';
import JSON5 from 'json5';
import { array, number, object, string, type InferType } from 'yup';
import type { DraftSection, SongDraft } from '../draft/song-draft';
import { SongFileError } from '../song-file-error';

const textSchema = string().ensure();
const verseSchema = object({ Text: textSchema, Tag: number().default(0), ID: number() });
const songSchema = object({
  ID: number(),
  Text: textSchema,
  Alias: textSchema,
  Author: textSchema,
  Composer: textSchema,
  Copyright: textSchema,
  Theme: textSchema,
  Key: textSchema,
  Capo: textSchema,
  TimeSignature: textSchema,
  Sequence: textSchema,
  Verses: array(verseSchema).default([]),
});
const songbookSchema = object({ Text: textSchema, Songs: array(songSchema).required() });

const SECTION_NAMES_BY_TAG = [
  'verse',
  'chorus',
  'pre-chorus',
  'bridge',
  'tag',
  'intro',
  'ending',
  'other',
  'interlude',
  'other',
];
/** An escape, a quotation mark or a line break. */
const STRING_SYNTAX_PATTERN = /\\[^]|"|\r{0,2}\n|\r/g;
const STYLE_TAG_PATTERN = /<\/?[a-z][^<>\n]*>/gi;

export function isVideoPsalm(text: string): boolean {
  return /^\s*\{/.test(text) && /[{,]\s*"?Songs"?\s*:\s*\[/.test(text);
}

export function readVideoPsalm(text: string): SongDraft[] {
  const songbook = songbookSchema.validateSync(parseSongbook(text));
  return songbook.Songs.map((song) => readSong(song, collapseSpaces(songbook.Text)));
}

/** A songbook is JSON5, except that its strings hold raw line breaks. */
function parseSongbook(text: string): unknown {
  let isInString = false;
  const json5 = text.replace(STRING_SYNTAX_PATTERN, (token) => {
    if (token === '"') isInString = !isInString;
    // A line continuation after the escape keeps the line numbers of errors right.
    return isInString && /^[\r\n]/.test(token) ? '\\n\\\n' : token;
  });
  try {
    return JSON5.parse(json5);
  } catch (error) {
    const { message, lineNumber } = error as SyntaxError & { lineNumber?: number };
    throw new SongFileError(
      'malformed_file',
      message.replace('JSON5', 'Invalid songbook'),
      lineNumber,
    );
  }
}

function readSong(song: InferType<typeof songSchema>, bookName: string): SongDraft {
  return {
    fields: [
      ['title', song.Text],
      ['alias', song.Alias],
      ['author', song.Author],
      ['composer', song.Composer],
      ['copyright', song.Copyright],
      ['theme', song.Theme.replace(/\n/g, ';')],
      ['key', song.Key],
      ['capo', song.Capo],
      ['time', song.TimeSignature],
      ['sequence', song.Sequence],
    ],
    books: bookName ? [{ name: bookName, number: String(song.ID ?? '') }] : [],
    sections: song.Verses.map(readVerse),
  };
}

/** A verse has no `Tag`, and the first section of each kind has no `ID`. */
function readVerse({ Text, Tag, ID }: InferType<typeof verseSchema>): DraftSection {
  const name = SECTION_NAMES_BY_TAG[Tag] ?? 'verse';
  return {
    name: ID ? `${name} ${ID}` : name,
    lines: Text.replace(STYLE_TAG_PATTERN, '').split('\n'),
  };
}
