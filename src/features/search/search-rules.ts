import { parseSongYear } from '@stuti/core/catalog/catalog-field-schemas';
import { foldDigits } from '@stuti/core/search/fold-text';
import { countCharacters } from '@stuti/core/text/text-schema';
import type { SearchScope } from '@stuti/types';

export const MIN_QUERY_LENGTH = 2;

export interface SearchCriteria {
  query: string;
  scope: SearchScope;
  /** Null searches every language. */
  language: string | null;
}

/** The language preference is not a default here: it would hide songs without the user's asking. */
export const EMPTY_CRITERIA: SearchCriteria = { query: '', scope: 'all', language: null };

export type QueryStatus = 'empty' | 'too-short' | 'invalid-year' | 'valid';

/** Whether `query` is searched only on submit, because more characters are likely to follow. */
export function isIncompleteQuery(query: string, scope: SearchScope): boolean {
  if (scope === 'year' && /^\d{1,3}$/.test(foldDigits(query))) return true;
  return countCharacters(query) < MIN_QUERY_LENGTH;
}

export function getQueryStatus({ query, scope }: SearchCriteria): QueryStatus {
  if (!query) return 'empty';
  if (scope === 'year') return parseSongYear(query) === null ? 'invalid-year' : 'valid';
  const isHymnNumber = /^\d$/.test(foldDigits(query));
  return isHymnNumber || countCharacters(query) >= MIN_QUERY_LENGTH ? 'valid' : 'too-short';
}
