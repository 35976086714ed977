import { expect, test } from 'vitest';
import { FilterIndex } from './filter-index';

const SONG = {
  language: 'ta',
  year: null,
  facets: [],
  originalKey: 'D',
  timeSignature: null,
  books: [],
};

function createCountedIndex() {
  const index = new FilterIndex();
  index.setSong(0, SONG);
  index.getFacets({});
  return index;
}

test('counts include a song that was added after the last count', () => {
  const index = createCountedIndex();
  index.setSong(1, SONG);
  expect(index.getFacets({}).languages).toEqual([{ value: 'ta', songCount: 2 }]);
});

test('counts leave out a song that was removed after the last count', () => {
  const index = createCountedIndex();
  index.setSong(0, null);
  expect(index.getFacets({}).languages).toEqual([]);
});

test('other filters get their own counts', () => {
  expect(createCountedIndex().getFacets({ key: 'G' }).languages).toEqual([]);
});
