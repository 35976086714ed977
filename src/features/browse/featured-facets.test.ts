import { FACETS } from '@stuti/core/catalog/facets';
import { expect, test } from 'vitest';
import { selectFeaturedFacets } from './featured-facets';

const facets = FACETS.map((facet, index) => ({ ...facet, songCount: index + 1 }));

test.each([
  [new Date(2026, 3, 1), 'easter'],
  [new Date(2026, 11, 1), 'christmas'],
])('on %s the first tile is %s', (today, expected) => {
  expect(selectFeaturedFacets(facets, today)[0].slug).toBe(expected);
});

test('the largest categories fill in for missing everyday ones', () => {
  const moods = facets.filter(({ type }) => type === 'mood').slice(0, 3);
  expect(selectFeaturedFacets(moods, new Date(2026, 6, 1))).toEqual([...moods].reverse());
});
