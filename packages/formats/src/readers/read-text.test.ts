import { describe, expect, it } from 'vitest';
import { readOneSong, readReports } from '../../../../test/support/song-file-samples';

const MORNING = 'We sing of the morning\nAnd of the light';
const RIVER = 'We sing of the river\nAnd of the sea';
const EVENING = 'We sing of the evening\nAnd of the night';

describe('several songs in a file', () => {
  it.each([
    ['title directives', `{title: Dawn}\n${MORNING}\n\n{title: Dusk}\n${EVENING}`],
    ['title fields', `Title: Dawn\n\n${MORNING}\n\nTitle: Dusk\n\n${EVENING}`],
    ['a page break', `Dawn\n\n${MORNING}\n\fDusk\n\n${EVENING}`],
    ['a rule', `Dawn\n\n${MORNING}\n\n-----\n\nDusk\n\n${EVENING}`],
    ['verses that restart', `Dawn\n\nVerse 1\n${MORNING}\n\nDusk\n\nVerse 1\n${EVENING}`],
    ['hymn numbers', `1. Dawn\n\n1. ${MORNING}\n\n2. Dusk\n\n1. ${EVENING}`],
  ])('are parted by %s', async (_, text) => {
    const [{ songs }] = await readReports('book.txt', text);
    expect(songs).toMatchObject([
      { title: 'Dawn', body: `{verse 1}\n${MORNING}` },
      { title: 'Dusk', body: `{verse 1}\n${EVENING}` },
    ]);
  });

  it('gives a song the fields just above its title', async () => {
    const text = `{title: Dawn}\n${MORNING}\n\n{key: D}\n{title: Dusk}\n${EVENING}`;
    const [{ songs }] = await readReports('book.cho', text);
    expect(songs.map(({ originalKey }) => originalKey)).toEqual([undefined, 'D']);
  });

  it.each([
    ['two titles at its top', `{title: Dawn}\n{title: Daybreak}\n${MORNING}`],
    ['its title on each page', `Dawn\n\n${MORNING}\n\fDawn\n\n${EVENING}`],
    ['a lyric that reads like a title field', `{title: Dawn}\n${MORNING}\nSong: rise up`],
    ['a rule between stanzas', `Dawn\n\n${MORNING}\n\n-----\n\n${EVENING}`],
    ['a one-line chorus on a new page', `Dawn\n\n1. ${MORNING}\n\fAmen\n\n2. ${RIVER}`],
    [
      'its first verse written again',
      `Dawn\n\n1. ${MORNING}\n\n2. ${RIVER}\n\nAmen\n\n1. ${MORNING}`,
    ],
  ])('a song with %s stays whole', async (_, text) => {
    expect((await readOneSong(text)).title).toBe('Dawn');
  });
});

describe('headers and footers', () => {
  it.each([
    'Key: G   Capo: 2   Tempo: 72   Time: 3/4',
    'Key - G | Capo - 2 | Tempo - 72 | Time - 3/4',
    'Key of G (Capo 2), Tempo 72 bpm, Beat: 3/4',
  ])('reads every field of "%s"', async (line) => {
    const song = await readOneSong(`Dawn\n${line}\n\nG       C      G\n${MORNING}`);
    expect(song).toMatchObject({ originalKey: 'A', capo: 2, tempoBpm: 72, timeSignature: '3/4' });
  });

  it.each(['Hymn 145\nDawn', 'No. 145\n\nDawn', '१४५. Dawn'])(
    'reads the number in %j',
    async (header) => {
      const song = await readOneSong(`${header}\n\n${MORNING}`);
      expect(song).toMatchObject({ title: 'Dawn', books: [{ number: '145' }] });
    },
  );

  it("drops a chat app's asterisks from a title", async () => {
    expect((await readOneSong(`*Dawn*\n\n${MORNING}`)).title).toBe('Dawn');
  });

  it('takes a whole file name with a full stop in it as the title', async () => {
    expect((await readOneSong(MORNING, 'St. Mary at Dawn')).title).toBe('St. Mary at Dawn');
  });

  it('keeps the song under a CCLI number', async () => {
    const song = await readOneSong(`Dawn\nCCLI Song # 1234567\n\nVerse 1\n${MORNING}`);
    expect(song.body).toBe(`{verse 1}\n${MORNING}`);
  });

  it('does not take a copyright line above a CCLI number for the writers', async () => {
    const song = await readOneSong(`Dawn\n\n${MORNING}\n\n© 2019 Hill Music\nCCLI Song # 1234567`);
    expect([song.copyright, song.songwriters]).toEqual(['© 2019 Hill Music', undefined]);
  });

  it('keeps a raga as a remark', async () => {
    const song = await readOneSong('காலை ஒளி\n\nராகம்: மோகனம்\n\nபல்லவி\nகாலை ஒளியே வாரும்');
    expect(song.body).toBe('{chorus}\n[ராகம்: மோகனம்]\nகாலை ஒளியே வாரும்');
  });
});

describe('labels', () => {
  it.each([
    ['को. ', 'chorus'],
    ['को: ', 'chorus'],
    ['धृ. ', 'chorus'],
    ['ప|| ', 'chorus'],
    ['అ.ప. ', 'pre-chorus'],
    ['చ2: ', 'verse 2'],
    ['Cho.—', 'chorus'],
    ['Ref.\n', 'chorus'],
    ['Ch\n', 'chorus'],
    ['[Chorus] x2\n', 'chorus'],
    ['Verse III\n', 'verse 3'],
  ])('%j starts a %s', async (label, name) => {
    const song = await readOneSong(`Dawn\n\n1. ${MORNING}\n\n${label}${RIVER}`);
    expect(song.body).toBe(`{verse 1}\n${MORNING}\n\n{${name}}\n${RIVER}`);
  });

  it('reads Indic verse numbers that have no full stop', async () => {
    const song = await readOneSong(`Dawn\n\n१ ${MORNING}\n\n२ ${RIVER}`);
    expect(song.body).toBe(`{verse 1}\n${MORNING}\n\n{verse 2}\n${RIVER}`);
  });
});

it('refuses a text far longer than a song without classifying its lines', async () => {
  const [report] = await readReports('song.txt', `Dawn\n\n${'G '.repeat(400_000)}`);
  expect(report.errors).toMatchObject([{ code: 'invalid_song' }]);
});
