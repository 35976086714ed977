import { expect, test } from 'vitest';
import {
  getQueryStatus,
  isFragmentOf,
  isIncompleteQuery,
  orderNumberMatches,
} from './search-rules';

test.each([
  ['', 'all', 'empty'],
  ['a', 'all', 'too-short'],
  ['e\u0301', 'all', 'too-short'],
  ['तू', 'all', 'valid'],
  ['७', 'all', 'valid'],
  ['१९९८', 'year', 'valid'],
  ['99', 'year', 'invalid-year'],
  ['1499', 'year', 'invalid-year'],
  ['9999', 'year', 'invalid-year'],
])('the query "%s" in scope %s is %s', (query, scope, expected) => {
  expect(getQueryStatus({ query, scope, language: null })).toBe(expected);
});

test('a year is not validated until its fourth digit is typed', () => {
  expect(['1', '199', '1998', 'abc'].filter((text) => isIncompleteQuery(text, 'year'))).toEqual([
    '1',
    '199',
  ]);
});

test.each([
  ['shep', 'Shepherd', true],
  ['shepx', 'shepherd', true],
  ['கர்த்', 'கர்த்தர்', true],
  ['shepherd', 'shep', false],
  ['quiet', 'lanterns', false],
])('"%s" as a fragment of "%s" is %s', (fragment, query, expected) => {
  expect(isFragmentOf(fragment, query)).toBe(expected);
});

test('a preferred language breaks ties only between songs with the same hymn number', () => {
  const createResult = (language, number) => ({ language, matchedBook: { number } });
  const [english, telugu, longer] = [
    createResult('en', '11'),
    createResult('te', '11'),
    createResult('te', '110'),
  ];
  expect(orderNumberMatches([english, telugu, longer], ['te'])).toEqual([telugu, english, longer]);
});
