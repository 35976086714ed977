import type { FacetCount } from '@stuti/types';

const TILE_COUNT = 6;

/** What leaders plan for in each month, from January. Movable feasts span their possible months. */
const SEASONAL_SLUGS = [
  ['new-year'],
  ['good-friday'],
  ['good-friday', 'easter'],
  ['easter', 'good-friday'],
  ['pentecost'],
  ['pentecost'],
  [],
  [],
  ['harvest'],
  ['harvest'],
  ['advent', 'christmas'],
  ['christmas', 'advent', 'new-year'],
];
const YEAR_ROUND_SLUGS = ['praise', 'worship', 'christmas', 'communion', 'prayer', 'children'];

/** Picks the season's occasions, then everyday categories, then the largest of the rest. */
export function selectFeaturedFacets(facets: FacetCount[], today: Date): FacetCount[] {
  const slugs = [...SEASONAL_SLUGS[today.getMonth()], ...YEAR_ROUND_SLUGS];
  const preferred = slugs.flatMap((slug) => facets.filter((facet) => facet.slug === slug));
  const largestFirst = [...facets].sort((left, right) => right.songCount - left.songCount);
  return [...new Set([...preferred, ...largestFirst])].slice(0, TILE_COUNT);
}
