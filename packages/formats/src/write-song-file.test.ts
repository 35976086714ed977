import { formatChart } from '@stuti/core/chart/format-chart';
import { parseChart } from '@stuti/core/chart/parse-chart';
import { createSong } from '@stuti/core/catalog/create-song';
import { EXPORT_FORMATS } from '@stuti/types';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { hasSharedData, readSharedSongs } from '../../../test/support/shared-data';
import { readOneSong, SAMPLE_BODY } from '../../../test/support/song-file-samples';
import { validateSong } from './file-report';
import { writeSongFile } from './write-song-file';

const WORDS = [
  'sing',
  'यीशु',
  'இயேசு',
  'A',
  'Am',
  'Chorus',
  '1.',
  'Key:',
  '#',
  '&',
  '<b>',
  '"so"',
  'a,b',
  'x/y',
  '(2)',
  ';',
  'and',
  '1900',
  '©',
  '%{x}',
  'CCLI Song #1',
  ',Songs:[1]',
];

const createPhraseArbitrary = (words) =>
  fc
    .array(fc.constantFrom(...words), { minLength: 1, maxLength: 5 })
    .map((items) => items.join(' '));
const phraseArbitrary = createPhraseArbitrary(WORDS);
const listArbitrary = fc.uniqueArray(phraseArbitrary, { maxLength: 3 });
const nameArbitrary = fc.constantFrom(
  'verse',
  'verse 1',
  'verse 2',
  'chorus',
  'pre-chorus',
  'interlude',
  'tag',
  'பல்லவி',
  'men only',
);
const sectionArbitrary = fc
  .tuple(
    nameArbitrary,
    fc.array(createPhraseArbitrary([...WORDS, '[G]', '[D/F#]la', '[N.C.]']), { maxLength: 3 }),
  )
  .map(([name, lines]) => [`{${name}}`, ...lines].join('\n'));

const songArbitrary = fc.record(
  {
    id: fc.uuid(),
    title: phraseArbitrary.map((phrase) => `${phrase} song`),
    language: fc.constantFrom('en', 'hi', 'ta', 'kok'),
    body: fc
      .array(sectionArbitrary, { maxLength: 4 })
      .map((sections) => [...sections, '{ending}\nAmen'].join('\n\n')),
    altTitles: listArbitrary,
    artists: listArbitrary,
    songwriters: listArbitrary,
    topics: listArbitrary,
    variantLines: listArbitrary,
    order: fc.array(nameArbitrary),
    books: fc.array(fc.record({ name: phraseArbitrary, number: fc.constantFrom('', '12', '7a') }), {
      maxLength: 2,
    }),
    year: fc.integer({ min: 1500, max: 2020 }),
    originalKey: fc.constantFrom('Bb', 'F#m'),
    timeSignature: fc.constantFrom('3/4', '12/8'),
    tempoBpm: fc.integer({ min: 20, max: 400 }),
    capo: fc.integer({ min: 1, max: 11 }),
    source: phraseArbitrary,
    copyright: phraseArbitrary,
    rights: fc.constantFrom('public-domain', 'permission', 'unknown'),
  },
  { requiredKeys: ['id', 'title', 'language', 'body'] },
);

/** The song as the catalog would store and show it. */
function toStoredSong(record) {
  return { ...createSong(record), body: formatChart(parseChart(record.body)), updatedAt: null };
}

async function expectRoundTrip(song, format) {
  const { name, content } = writeSongFile(song, format);
  expect(toStoredSong(await readOneSong(content, name))).toEqual(toStoredSong(song));
}

describe.each(EXPORT_FORMATS)('%s', (format) => {
  it('returns any song that it wrote', () =>
    fc.assert(
      fc.asyncProperty(songArbitrary, (song) => expectRoundTrip(song, format)),
      { numRuns: 200 },
    ));

  it.skipIf(!hasSharedData)('returns real songs that it wrote', async () => {
    const songs = readSharedSongs().filter((_, index) => index % 25 === 0);
    for (const song of songs) await expectRoundTrip(validateSong(song), format);
  });
});

describe('exported files', () => {
  const song = { title: 'Dawn', language: 'en', body: SAMPLE_BODY };

  it.each(['chordpro', 'openlyrics'])(
    '%s holds the chart without our own metadata',
    async (format) => {
      const standardContent = writeSongFile(song, format).content.replace(/^.*stuti_.*\n/gm, '');
      expect(await readOneSong(standardContent)).toEqual(song);
    },
  );

  it('has a name that cannot leave its directory', () => {
    expect(writeSongFile({ ...song, title: '../a/b: "c"?' }, 'chordpro').name).toBe('a b c.cho');
  });
});
