import { describe, expect, it } from 'vitest';
import { readOneSong, readReports } from '../../../../test/support/song-file-samples';
import { getChordSymbol } from '../xml/openlyrics-chord';

const createVerse = (name, text, attributes = '') =>
  `<verse name="${name}" ${attributes}><lines>${text}</lines></verse>`;
const createFile = (verses, order = '') =>
  `<song><properties><titles><title>Dawn</title></titles><verseOrder>${order}</verseOrder></properties><lyrics>${verses.join('')}</lyrics></song>`;

describe('OpenLyrics', () => {
  it('matches "c" in the order to the verse named "c1"', async () => {
    const song = await readOneSong(
      createFile([createVerse('c1', 'Sing'), createVerse('v1', 'One')], 'c v1 c'),
    );
    expect(song.order).toEqual(['chorus 1', 'verse 1', 'chorus 1']);
  });

  it('joins the slides of one verse', async () => {
    const song = await readOneSong(
      createFile([createVerse('v1a', 'One'), createVerse('v1b', 'Two')], 'v1a v1b'),
    );
    expect(song).toMatchObject({ body: '{verse 1}\nOne\nTwo', order: ['verse 1'] });
  });

  it('makes a song of each translation', async () => {
    const [report] = await readReports(
      'song.xml',
      createFile([createVerse('v1', 'Sing', 'lang="en"'), createVerse('v1', 'गाओ', 'lang="hi"')]),
    );
    expect(report.songs).toMatchObject([
      { language: 'en', body: '{verse 1}\nSing' },
      { language: 'hi', body: '{verse 1}\nगाओ' },
    ]);
  });

  it('leaves out a transliteration of a verse that it has', async () => {
    const song = await readOneSong(
      createFile([
        createVerse('v1', 'gaao', 'lang="hi" translit="en"'),
        createVerse('v1', 'गाओ', 'lang="hi"'),
      ]),
    );
    expect(song.body).toBe('{verse 1}\nगाओ');
  });

  it.each([
    ['dom7', 'C7'],
    ['m3-d5-m7', 'Cm7b5'],
    ['3-5-7-9', 'Cmaj9'],
    ['4-5-m7', 'C7sus4'],
    ['3-a5', 'Caug'],
    ['3-5-m6', 'C(b6)'],
  ])('spells the structure %s as %s', (structure, symbol) => {
    expect(getChordSymbol({ root: 'C', structure })).toBe(symbol);
  });
});
