import initSqlJs, { type Database } from 'sql.js';
import { mergeVerseParts } from '../draft/merge-verse-parts';
import type { DraftField, DraftSection, SongDraft } from '../draft/song-draft';
import { SongFileError } from '../song-file-error';
import { findElements, parseRootElement } from '../xml/xml-tree';

type Row = Record<string, string>;

/** A song whose lyrics are parsed on demand, so that one damaged row fails alone. */
interface OpenLpSong {
  title: string;
  readDraft(): SongDraft;
}

const AUTHORS_SQL = `SELECT song_id, display_name AS name FROM authors_songs
  JOIN authors ON authors.id = author_id`;
const TOPICS_SQL = 'SELECT song_id, name FROM songs_topics JOIN topics ON topics.id = topic_id';
const BOOKS_SQL = `SELECT song_id, name, entry FROM songs_songbooks
  JOIN song_books ON song_books.id = songbook_id`;
/** Before OpenLP 2.4, a song was in one book. */
const SINGLE_BOOK_SQL = `SELECT songs.id AS song_id, name, song_number AS entry FROM songs
  JOIN song_books ON song_books.id = song_book_id`;

const LINE_BREAK_PATTERN = /\n|\{br\}|\[--\}\{--\]|\[---\]/;
const FORMATTING_TAG_PATTERN = /\{\/?[a-z]\w{0,9}\}/gi;
const TYPED_VERSE_NUMBER_PATTERN = /^\s*\d{1,2}\.(?!\d)/;

export async function readOpenLp(bytes: Uint8Array): Promise<OpenLpSong[]> {
  const sqlite = await initSqlJs();
  const database = new sqlite.Database(bytes);
  try {
    return readSongs(database);
  } finally {
    database.close();
  }
}

function readSongs(database: Database): OpenLpSong[] {
  const schema = selectRows(database, 'SELECT name, type FROM sqlite_master');
  const tableNames = schema.map(({ name }) => name);
  // OpenLP defines no views, and a query on a view may never end.
  if (!tableNames.includes('authors_songs') || schema.some(({ type }) => type === 'view')) {
    throw new SongFileError('unsupported_format', 'The database is not an OpenLP song database.');
  }
  const authors = selectBySong(database, AUTHORS_SQL);
  const topics = selectBySong(database, TOPICS_SQL);
  const books = selectBySong(
    database,
    tableNames.includes('songs_songbooks') ? BOOKS_SQL : SINGLE_BOOK_SQL,
  );

  return selectRows(database, 'SELECT * FROM songs ORDER BY id')
    .filter((song) => song.temporary !== '1')
    .map((song) => ({
      title: song.title,
      readDraft: () => ({
        fields: [
          ['title', song.title],
          ['alternate title', song.alternate_title],
          ['copyright', song.copyright],
          ['verse order', song.verse_order],
          ...(authors.get(song.id) ?? []).map(({ name }): DraftField => [
            'author',
            removeSecondName(name),
          ]),
          ...(topics.get(song.id) ?? []).map(({ name }): DraftField => [
            'topic',
            removeSecondName(name),
          ]),
        ],
        books: books
          .get(song.id)
          ?.map(({ name, entry }) => ({ name: removeSecondName(name), number: entry })),
        sections: readSections(song.lyrics),
      }),
    }));
}

/** Bilingual databases append a name in its second script in braces. */
function removeSecondName(name: string): string {
  return name.replace(/\{[^{}]*\}/, '').trim() || name;
}

function readSections(lyricsXml: string): DraftSection[] {
  const verses = findElements(parseRootElement(lyricsXml), 'lyrics', 'verse');
  return mergeVerseParts(
    verses.map(({ attributes: { type = 'v', label = '' }, text }) => ({
      code: type.charAt(0) + label,
      lines: text
        .split(LINE_BREAK_PATTERN)
        .map((line) => line.replace(FORMATTING_TAG_PATTERN, ''))
        .map((line, index) => (index === 0 ? line.replace(TYPED_VERSE_NUMBER_PATTERN, '') : line)),
    })),
  );
}

function selectRows(database: Database, sql: string): Row[] {
  return database
    .exec(sql)
    .flatMap(({ columns, values }) =>
      values.map((row) =>
        Object.fromEntries(columns.map((name, index) => [name, String(row[index] ?? '')])),
      ),
    );
}

function selectBySong(database: Database, sql: string): Map<string, Row[]> {
  const rowsBySongId = new Map<string, Row[]>();
  for (const row of selectRows(database, sql)) {
    const rows = rowsBySongId.get(row.song_id) ?? [];
    rows.push(row);
    rowsBySongId.set(row.song_id, rows);
  }
  return rowsBySongId;
}
