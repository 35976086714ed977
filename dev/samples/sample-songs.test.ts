import { mapTopicsToFacets } from '@stuti/core/catalog/facets';
import { songRecordSchema } from '@stuti/core/catalog/song-record-schema';
import { isChord } from '@stuti/core/music/chord';
import { FACET_TYPES, UI_LANGUAGES } from '@stuti/types';
import { expect, test } from 'vitest';
import { SAMPLE_SONGS } from './sample-songs';

function findTitles(predicate) {
  return SAMPLE_SONGS.filter(predicate).map(({ title }) => title);
}

function hasChordInsideGrapheme(body) {
  const countGraphemes = (text) => [...new Intl.Segmenter().segment(text)].length;
  const fragments = body.split(/\[.*?\]/);
  const splitCount = fragments.reduce((count, fragment) => count + countGraphemes(fragment), 0);
  return splitCount !== countGraphemes(fragments.join(''));
}

test.each(UI_LANGUAGES)('there are ten samples in %s', (language) => {
  expect(findTitles((song) => song.language === language)).toHaveLength(10);
});

test.each(UI_LANGUAGES)('the %s samples cover every facet type', (language) => {
  const songs = SAMPLE_SONGS.filter((song) => song.language === language);
  const facets = mapTopicsToFacets(songs.flatMap(({ topics }) => topics));
  expect(new Set(facets.map(({ type }) => type))).toEqual(new Set(FACET_TYPES));
});

test('ids are unique', () => {
  expect(new Set(SAMPLE_SONGS.map(({ id }) => id)).size).toBe(SAMPLE_SONGS.length);
});

test('every sample is a valid song record', () => {
  expect(findTitles((song) => !songRecordSchema.isValidSync(song))).toEqual([]);
});

test.each(['{chorus}', '{verse 1}', '{verse 2}'])('every sample has %s', (marker) => {
  expect(findTitles(({ body }) => !body.includes(marker))).toEqual([]);
});

test('every bracket holds a chord', () => {
  const symbols = SAMPLE_SONGS.flatMap(({ body }) => body.match(/(?<=\[).*?(?=\])/g));
  expect(symbols.filter((symbol) => !isChord(symbol))).toEqual([]);
});

test('every chord is at the start of a grapheme cluster', () => {
  expect(findTitles(({ body }) => hasChordInsideGrapheme(body))).toEqual([]);
});
