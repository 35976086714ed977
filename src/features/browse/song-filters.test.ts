import { expect, test } from 'vitest';
import { createSongQuery, formatFilterParams, parseFilters, toggleFilter } from './song-filters';

function toggleParams(params, parameter, value) {
  return formatFilterParams(toggleFilter(parseFilters(params), { parameter, value }));
}

test('facets stack', () => {
  expect(toggleParams({ facet: 'easter' }, 'facet', 'joyful')).toEqual({ facet: 'easter,joyful' });
});

test('a second key replaces the first', () => {
  expect(toggleParams({ key: 'D', time: '3/4' }, 'key', 'G')).toEqual({ key: 'G', time: '3/4' });
});

test('toggling an active filter removes it', () => {
  expect(toggleParams({ lang: 'hi,ta' }, 'lang', 'hi')).toEqual({ lang: 'ta' });
});

test('a repeated parameter and a comma-separated one mean the same', () => {
  expect(parseFilters({ facet: ['easter', 'hymn'] })).toEqual(
    parseFilters({ facet: 'easter,hymn' }),
  );
});

test('a comma in a book name is part of the name', () => {
  expect(createSongQuery(parseFilters({ book: 'Psalms, Hymns' }))).toEqual({
    book: 'Psalms, Hymns',
  });
});
