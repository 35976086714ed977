import initSqlJs from 'sql.js';
import { describe, expect, it } from 'vitest';
import { readReports } from '../../../../test/support/song-file-samples';

const OPENLP_SQL = `
  CREATE TABLE songs (id, title, alternate_title, lyrics, verse_order, copyright);
  CREATE TABLE authors (id, display_name);
  CREATE TABLE authors_songs (author_id, song_id);
  CREATE TABLE topics (id, name);
  CREATE TABLE songs_topics (song_id, topic_id);
  CREATE TABLE song_books (id, name);
  CREATE TABLE songs_songbooks (songbook_id, song_id, entry);
  INSERT INTO songs VALUES (2, 'Dawn', NULL, '<song><lyrics>
    <verse type="v" label="1"><![CDATA[{y}[D]Morning{/y} light]]></verse>
    <verse type="c" label="1"><![CDATA[Sing]]></verse></lyrics></song>', 'c1 v1 c1', '2020 Hill');
  INSERT INTO authors VALUES (1, 'Ben Das');
  INSERT INTO authors_songs VALUES (1, 2);
  INSERT INTO song_books VALUES (1, 'Hill Songs');
  INSERT INTO songs_songbooks VALUES (1, 2, '12');`;

async function readDatabase(sql) {
  const { Database } = await initSqlJs();
  const [report] = await readReports('songs.sqlite', new Database().run(sql).export());
  return report;
}

describe('OpenLP', () => {
  it('reads a song with its credits, book and order', async () => {
    expect((await readDatabase(OPENLP_SQL)).songs).toEqual([
      {
        title: 'Dawn',
        language: 'en',
        songwriters: ['Ben Das'],
        copyright: '2020 Hill',
        books: [{ name: 'Hill Songs', number: '12' }],
        order: ['chorus 1', 'verse 1', 'chorus 1'],
        body: '{verse 1}\n[D]Morning light\n\n{chorus 1}\nSing',
      },
    ]);
  });

  it('names a damaged song and reads the rest', async () => {
    const report = await readDatabase(
      `${OPENLP_SQL} INSERT INTO songs VALUES (1, 'Broken', '', '<song>', '', '')`,
    );
    expect(report).toMatchObject({
      songs: [{ title: 'Dawn' }],
      errors: [{ code: 'malformed_file', title: 'Broken' }],
    });
  });

  it('skips the database of another program', async () => {
    expect((await readDatabase('CREATE TABLE verses (text)')).skips).toMatchObject([
      { code: 'unsupported_format' },
    ]);
  });
});
