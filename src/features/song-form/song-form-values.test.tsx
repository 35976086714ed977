import { createSongDraft } from '@stuti/core/submissions/song-draft';
import { songFormSchema, toSongDraft, toSongFormValues } from './song-form-values';

const DRAFT = createSongDraft({
  title: 'Valley Bells',
  language: 'en',
  songwriters: ['Ray Field, Jr.'],
  altTitles: ['Bells, Ring'],
  artists: ['Hill Choir'],
  year: 1900,
  originalKey: 'Bb',
  capo: 3,
  timeSignature: '6/8',
  tempoBpm: 72,
  topics: ['Morning and Evening'],
  copyright: 'Hill Music',
  order: ['chorus 1', 'tag'],
  body: '{verse 1}\nBells\n\n{chorus}\nRing',
});
const VALUES = toSongFormValues(DRAFT);

test('an unedited form gives back exactly its draft', () => {
  expect(toSongDraft(VALUES)).toEqual(DRAFT);
});

test.each([
  [{ artists: 'Asha,  Ravi, ' }, { artists: ['Asha', 'Ravi'] }],
  [{ year: '१९५०' }, { year: 1950 }],
  [{ year: '' }, { year: null }],
  [{ capo: '२' }, { capo: 2 }],
  [{ capo: '0' }, { capo: null }],
  [{ capo: '' }, { capo: null }],
  [{ orderText: 'c v1 c' }, { order: ['chorus', 'verse 1', 'chorus'] }],
])('the typed text %j becomes %j', (changes, expected) => {
  expect(toSongDraft({ ...VALUES, ...changes })).toMatchObject(expected);
});

test('an order that names a missing section is refused', () => {
  expect(songFormSchema.isValidSync({ ...VALUES, orderText: 'V1 B' })).toBe(false);
});

test.each(['12', '1.5', 'two'])('the capo %j is refused', (capo) => {
  expect(songFormSchema.isValidSync({ ...VALUES, capo })).toBe(false);
});
