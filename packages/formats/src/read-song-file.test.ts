import { getLyricLines } from '@stuti/core/chart/lyrics';
import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import {
  readOneSong,
  readReports,
  SAMPLE_BODY,
  SAMPLE_FILES,
} from '../../../test/support/song-file-samples';
import { MAX_TEXT_BYTES } from './limits';

const RESAVES = {
  'with a BOM': (text) => `\ufeff${text}`,
  'as UTF-16 LE': (text) => iconv.encode(text, 'utf-16le', { addBOM: true }),
  'as UTF-16 BE': (text) => iconv.encode(text, 'utf-16be', { addBOM: true }),
  'as Windows-1252': (text) => iconv.encode(text, 'windows-1252'),
  'with CRLF': (text) => text.replace(/\n/g, '\r\n'),
  'with no-break spaces': (text) => text.replace(/ /g, '\u00a0'),
  'with tabs at line ends': (text) => text.replace(/\n/g, '\t\n'),
  'with blank lines around it': (text) => `\n\n${text}\n\n`,
  'with a blank line after each line': (text) => text.replace(/\n/g, '\n\n'),
  'with decomposed accents': (text) => text.normalize('NFD'),
};

describe.each(Object.entries(SAMPLE_FILES))('%s', (format, text) => {
  it('is recognised without a file extension', async () => {
    expect(await readReports('song', text)).toMatchObject([
      { format, songs: [{ title: 'Morning Light', language: 'en' }] },
    ]);
  });

  it('gives the words of the song', async () => {
    expect(getLyricLines((await readOneSong(text)).body)).toEqual(getLyricLines(SAMPLE_BODY));
  });

  it.each(Object.entries(RESAVES))('gives the same song when saved %s', async (_, resave) => {
    expect(await readOneSong(resave(text))).toEqual(await readOneSong(text));
  });
});

describe.each([
  ['Hindi', 'तेरी महिमा\n\n1. सुबह को मैं तेरा नाम लूँगा\nतू ही मेरा राजा है'],
  ['Telugu', 'నీ వెలుగు\n\n1. కొండలపై నీ కృప\nలోయలలో నీ దయ'],
  ['Tamil', 'காலை ஒளி\n\n1. மலைகள் பாடும் நாளில்\nநதிகள் ஓடும்'],
])('a %s song', (_, text) => {
  it.each(['with a BOM', 'as UTF-16 LE', 'as UTF-16 BE'])(
    'is the same when saved %s',
    async (name) => {
      expect(await readOneSong(RESAVES[name](text))).toEqual(await readOneSong(text));
    },
  );
});

describe('what comes through', () => {
  it.each([
    ['ChordPro', '{title: Dawn}\n{capo: 3}\n[G]Sing to the [C]Lord of the [G]day'],
    ['OnSong', 'Dawn\nCapo: 3\n\nVerse 1:\n[G]Sing to the [C]Lord of the [G]day'],
    [
      'a chord sheet',
      'Dawn\n\nCapo 3rd fret\n\nG   D       C           G\nSing to the Lord of the day',
    ],
    [
      'OpenSong',
      '<song><title>Dawn</title><capo>3</capo><lyrics>.G\n Sing to the Lord</lyrics></song>',
    ],
  ])('%s keeps the capo, with the song in the sounding key', async (_, text) => {
    expect(await readOneSong(text)).toMatchObject({ capo: 3, originalKey: 'Bb' });
  });

  it.each(['chordpro', 'onsong', 'chords-over-lyrics', 'openlyrics', 'opensong', 'videopsalm'])(
    '%s keeps chords and sections',
    async (format) => {
      expect((await readOneSong(SAMPLE_FILES[format])).body).toBe(SAMPLE_BODY);
    },
  );

  it.each(['chordpro', 'onsong', 'songselect', 'openlyrics', 'opensong', 'videopsalm'])(
    '%s keeps writers and copyright',
    async (format) => {
      expect(await readOneSong(SAMPLE_FILES[format])).toMatchObject({
        songwriters: ['Zoé Rao', 'Ben Das'],
        copyright: expect.stringContaining('2020 Hill Music'),
      });
    },
  );

  it.each(['chordpro', 'onsong', 'openlyrics', 'opensong', 'videopsalm'])(
    '%s keeps the key and the sung order',
    async (format) => {
      expect(await readOneSong(SAMPLE_FILES[format])).toMatchObject({
        originalKey: 'D',
        order: ['verse 1', 'chorus', 'verse 2', 'chorus'],
      });
    },
  );

  it.each(['onsong', 'openlyrics', 'opensong', 'videopsalm'])(
    '%s keeps the book and number',
    async (format) => {
      expect((await readOneSong(SAMPLE_FILES[format])).books).toEqual([
        { name: 'Hill Songs', number: '12' },
      ]);
    },
  );

  it.each(['chordpro', 'onsong', 'chords-over-lyrics', 'songselect'])(
    '%s may have its keywords in capitals',
    async (format) => {
      const text = SAMPLE_FILES[format].replace(/^\{\w+|^\w+:|Verse|Chorus/gm, (keyword) =>
        keyword.toUpperCase(),
      );
      expect(await readOneSong(text)).toEqual(await readOneSong(SAMPLE_FILES[format]));
    },
  );

  it('keeps a section label that an OnSong user made up', async () => {
    expect((await readOneSong('Dawn\n\nMen Only:\nSing', 'a.onsong')).body).toBe(
      '{men only}\nSing',
    );
  });

  it.each([
    ['Public Domain', 'public-domain'],
    ['Words: Public Domain. Chorus: 2020 Hill Music', undefined],
  ])('reads the copyright line "%s" as the rights %s', async (copyright, expectedRights) => {
    expect((await readOneSong(`{copyright: ${copyright}}\n[G]Sing`)).rights).toBe(expectedRights);
  });
});

describe('titles of text files', () => {
  it('keeps all three lines of a chordless song, and names it after its file', async () => {
    expect(await readOneSong('Sing now\nSing again\nSing on', 'Dawn Song.txt')).toMatchObject({
      title: 'Dawn Song',
      body: '{verse 1}\nSing now\nSing again\nSing on',
    });
  });

  it('names a song by its first line when its file has only a number', async () => {
    expect((await readOneSong('Sing now,\nSing again', '012.txt')).title).toBe('Sing now');
  });

  it.each(['12', '340'])('reads hymn number %s before the title', async (number) => {
    expect(await readOneSong(`${number}. Dawn Song\n\n1. Sing now\nSing again`)).toMatchObject({
      title: 'Dawn Song',
      books: [{ number }],
    });
  });

  it('does not take an opening couplet for a title and a byline', async () => {
    const { body } = await readOneSong('Sing now\nSing again\n\nChorus\nSing on');
    expect(getLyricLines(body)).toEqual(['Sing now', 'Sing again', 'Sing on']);
  });
});

describe('problems', () => {
  it.each(['Dawn Song\n', '{title: Dawn Song}', ''])(
    'skips %j, which has no lyrics',
    async (text) => {
      expect(await readReports('song.txt', text)).toMatchObject([
        { songs: [], errors: [], skips: [{ code: 'no_lyrics' }] },
      ]);
    },
  );

  it.each([
    ['cover.png', Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex')],
    ['README.txt', 'These are our songs.\nAsk before you copy them.'],
    ['settings.json', '{"theme": "dark"}'],
    ['song.rtf', '{\\rtf1 Sing now}'],
    ['song.pdf', '%PDF-1.4\n1 0 obj\n(Sing now) Tj\nendobj'],
    ['page.html', '<html><p>Sing now</html>'],
  ])('skips %s, which is not a song file', async (name, content) => {
    expect(await readReports(name, content)).toMatchObject([
      { skips: [{ code: 'unsupported_format' }] },
    ]);
  });

  it.each([
    ['XML', '\n<song>\n<title>Dawn\n</song>'],
    ['a songbook', '{Songs:[{Text:"One\nTwo",\n\nID:}]}'],
  ])('names the line at which %s is malformed', async (_, text) => {
    expect(await readReports('song', text)).toMatchObject([
      { errors: [{ code: 'malformed_file', line: 4 }] },
    ]);
  });

  it('refuses a text file over the limit', async () => {
    expect(await readReports('song.txt', 'a'.repeat(MAX_TEXT_BYTES + 1))).toMatchObject([
      { errors: [{ code: 'file_too_large' }] },
    ]);
  });

  it('reads the other songs of a file when one is invalid', async () => {
    const text = `{t: One}\nSing\n{new_song}\n{t: Long}\n${'Sing now\n'.repeat(3000)}{new_song}\n{t: Two}\nSing`;
    expect(await readReports('songs.cho', text)).toMatchObject([
      {
        songs: [{ title: 'One' }, { title: 'Two' }],
        errors: [{ code: 'invalid_song', line: 4, title: 'Long' }],
      },
    ]);
  });
});
