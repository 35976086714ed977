import { parseSongYear } from '@stuti/core/catalog/catalog-field-schemas';
import { foldDigits, foldText } from '@stuti/core/search/fold-text';
import { countCharacters } from '@stuti/core/text/text-schema';
import type { SearchScope, SongResult } from '@stuti/types';

export const MIN_QUERY_LENGTH = 2;

/** How many trailing characters of a fragment a typo correction or an input method may rewrite. */
const MAX_REWRITTEN_LENGTH = 2;

export interface SearchCriteria {
  query: string;
  scope: SearchScope;
  /** Null searches every language. */
  language: string | null;
}

/** The language preference is not a default here: it would hide songs without the user's asking. */
export const EMPTY_CRITERIA: SearchCriteria = { query: '', scope: 'all', language: null };

type SearchQueryStatus = 'empty' | 'too-short' | 'invalid-year' | 'valid';

/** Whether `query` is searched only on submit, because more characters are likely to follow. */
export function isIncompleteQuery(query: string, scope: SearchScope): boolean {
  if (scope === 'year' && /^\d{1,3}$/.test(foldDigits(query))) return true;
  return countCharacters(query) < MIN_QUERY_LENGTH;
}

export function getQueryStatus({ query, scope }: SearchCriteria): SearchQueryStatus {
  if (!query) return 'empty';
  if (scope === 'year') return parseSongYear(query) === null ? 'invalid-year' : 'valid';
  const isHymnNumber = /^\d$/.test(foldDigits(query));
  return isHymnNumber || countCharacters(query) >= MIN_QUERY_LENGTH ? 'valid' : 'too-short';
}

/** Whether `fragment` is a step in typing `query`. */
export function isFragmentOf(fragment: string, query: string): boolean {
  const foldedFragment = foldText(fragment);
  const foldedQuery = foldText(query);
  const prefixLength = Math.max(MIN_QUERY_LENGTH, foldedFragment.length - MAX_REWRITTEN_LENGTH);
  return (
    foldedQuery.length > foldedFragment.length &&
    foldedQuery.startsWith(foldedFragment.slice(0, prefixLength))
  );
}

/** Every book has a hymn 11, so among the top results with one number, `languages` come first. */
export function orderNumberMatches(results: SongResult[], languages: string[]): SongResult[] {
  const number = results[0]?.matchedBook?.number;
  if (number === undefined) return results;
  const preferred = results.filter(
    ({ matchedBook, language }) => matchedBook?.number === number && languages.includes(language),
  );
  return [...new Set([...preferred, ...results])];
}
