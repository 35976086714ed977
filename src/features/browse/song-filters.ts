import type { SongQuery, SongSort } from '@stuti/types';

const FILTER_PARAMETERS = ['book', 'facet', 'key', 'time', 'lang'] as const;
type FilterParameter = (typeof FILTER_PARAMETERS)[number];
type UrlParams = Record<string, string | string[] | undefined>;

export interface SongFilter {
  parameter: FilterParameter;
  value: string;
}

function isRepeatable(parameter: FilterParameter): boolean {
  return parameter === 'facet' || parameter === 'lang';
}

function getValues(filters: SongFilter[], parameter: FilterParameter): string[] | undefined {
  const values = filters
    .filter((filter) => filter.parameter === parameter)
    .map(({ value }) => value);
  return values.length > 0 ? values : undefined;
}

export function hasFilter(filters: SongFilter[], { parameter, value }: SongFilter): boolean {
  return getValues(filters, parameter)?.includes(value) ?? false;
}

/** Removes `filter` if present. Otherwise adds it, replacing the old key, time signature or book. */
export function toggleFilter(filters: SongFilter[], filter: SongFilter): SongFilter[] {
  if (hasFilter(filters, filter)) return filters.filter((other) => !hasFilter([filter], other));
  const keptFilters = filters.filter(
    ({ parameter }) => isRepeatable(parameter) || parameter !== filter.parameter,
  );
  return [...keptFilters, filter];
}

/** A repeatable parameter may be repeated or hold comma-separated values. */
export function parseFilters(params: UrlParams): SongFilter[] {
  return FILTER_PARAMETERS.flatMap((parameter) => {
    const texts = [params[parameter] ?? []].flat();
    const values = isRepeatable(parameter) ? texts.join(',').split(',') : texts.slice(0, 1);
    return [...new Set(values)].filter(Boolean).map((value) => ({ parameter, value }));
  });
}

/** Unused parameters are undefined, which removes them from the URL. */
export function formatFilterParams(filters: SongFilter[]): Record<string, string | undefined> {
  return Object.fromEntries(
    FILTER_PARAMETERS.map((parameter) => [parameter, getValues(filters, parameter)?.join(',')]),
  );
}

export function createSongQuery(filters: SongFilter[]): SongQuery {
  return {
    facet: getValues(filters, 'facet'),
    lang: getValues(filters, 'lang'),
    key: getValues(filters, 'key')?.[0],
    time: getValues(filters, 'time')?.[0],
    book: getValues(filters, 'book')?.[0],
  };
}

/** The first sort is the default. */
export function getAvailableSorts({ book }: SongQuery): SongSort[] {
  return book ? ['number', 'title', 'year'] : ['title', 'year'];
}
