import { expect, test } from 'vitest';
import { createTestHymn, createTestStanza } from '../../../../test/support/test-hymn';
import { createSong } from '../catalog/create-song';
import { findDoubt } from './find-doubt';
import { SongProfile } from './song-profile';

const { stanzas, createVersion, lyricVersion, chordVersion } = createTestHymn();

function getDoubt(left, right) {
  return findDoubt(new SongProfile(createSong(left)), new SongProfile(createSong(right)));
}

function addChorus(record, lines = createTestStanza()) {
  return { ...record, body: [record.body, '{chorus}', ...lines].join('\n') };
}

test('a chart of some verses is the same song as the whole hymn', () => {
  expect(getDoubt(lyricVersion, chordVersion)).toBeNull();
});

test('case, punctuation and line breaks do not matter', () => {
  const body = stanzas
    .slice(0, 3)
    .map((lines) => `${lines.join(', ').toUpperCase()}!`)
    .join('\n\n');
  expect(getDoubt(lyricVersion, { ...lyricVersion, body })).toBeNull();
});

test('a hymn is the same under its first line and under another title', () => {
  expect(getDoubt(lyricVersion, { ...lyricVersion, title: 'Evening Hymn' })).toBeNull();
});

test('a version that only adds a chorus under the same title is the same song', () => {
  expect(getDoubt(lyricVersion, addChorus(lyricVersion))).toBeNull();
});

test('a last verse that is sung on its own is doubtful', () => {
  expect(getDoubt(lyricVersion, createVersion([2], { title: stanzas[2][0] }))).toBe(
    'partial_match',
  );
});

test('a medley that opens with the song is doubtful', () => {
  const medley = createVersion([0, 1, 2, 3, 4, 5], { title: 'Harvest medley' });
  expect(getDoubt(createVersion([0, 1]), medley)).toBe('partial_match');
});

test('a hymn with a new chorus and its title is doubtful', () => {
  const chorus = createTestStanza();
  expect(getDoubt(lyricVersion, { ...addChorus(lyricVersion, chorus), title: chorus[0] })).toBe(
    'chorus',
  );
});

test('the same verses with two different choruses are doubtful', () => {
  expect(getDoubt(addChorus(lyricVersion), addChorus(lyricVersion))).toBe('chorus');
});

test('the same chords in another key are the same song', () => {
  expect(
    getDoubt(chordVersion, createVersion([0, 2], { chords: ['A', 'D', 'E', 'A'] })),
  ).toBeNull();
});

test('the chords of another tune are doubtful', () => {
  expect(getDoubt(chordVersion, createVersion([0, 2], { chords: ['Am', 'G', 'F', 'E'] }))).toBe(
    'chords',
  );
});

test.each([
  ['title', { title: 'Psalm 14' }, { title: 'Psalm 53' }],
  ['title', { title: 'Morning Hymn' }, { title: 'Evening Song' }],
  ['language', {}, { language: 'de' }],
  ['book', {}, { books: [{ name: 'Book A', number: '13' }] }],
])('equal words are doubtful by %s: %j and %j', (reason, left, right) => {
  expect(getDoubt({ ...lyricVersion, ...left }, { ...lyricVersion, ...right })).toBe(reason);
});

test('a song and its romanization are doubtful', () => {
  const native = {
    title: 'तेरी दया',
    language: 'hi',
    body: 'तेरी दया हर दिन नई\nमेरा मन तेरे गीत गाता रहे',
  };
  const latin = {
    title: 'Teri daya',
    language: 'hi',
    body: 'teri daya har din nai\nmera man tere geet gata rahe',
  };
  expect(getDoubt(native, latin)).toBe('language');
});
