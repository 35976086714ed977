import type { ExportFormat, SongRecord } from '@stuti/types';
import { writeChordPro } from './writers/write-chordpro';
import { writeJsonLine } from './writers/write-json-line';
import { writeOpenLyrics } from './writers/write-openlyrics';

interface SongFile {
  name: string;
  mimeType: string;
  content: string;
}

const WRITERS = {
  jsonl: { extension: 'jsonl', mimeType: 'application/jsonl', write: writeJsonLine },
  chordpro: { extension: 'cho', mimeType: 'text/plain', write: writeChordPro },
  openlyrics: { extension: 'xml', mimeType: 'application/xml', write: writeOpenLyrics },
};

/** At four bytes each, this leaves room for an id in a file name of 255 bytes. */
const MAX_NAME_CHARACTER_COUNT = 50;
const RESERVED_CHARACTER_PATTERN = /[\s\0-\x1f.<>:"/\\|?*]+/g;

/** The name is valid on every system, and the id keeps songs of one title apart. Runs on phones. */
export function writeSongFile(song: SongRecord, format: ExportFormat): SongFile {
  const { extension, mimeType, write } = WRITERS[format];
  const safeTitle = song.title.replace(RESERVED_CHARACTER_PATTERN, ' ').trim();
  const title = Array.from(safeTitle).slice(0, MAX_NAME_CHARACTER_COUNT).join('').trim() || 'Song';
  const name = `${song.id ? `${title} ${song.id}` : title}.${extension}`;
  return { name, mimeType, content: write(song) };
}
