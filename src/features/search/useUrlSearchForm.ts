import { normalizeQuery } from '@stuti/core/sync/history';
import { SEARCH_SCOPES } from '@stuti/types';
import { useLocalSearchParams, useNavigation, type UnknownOutputParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useAccountCleanup } from '@/services/session/useAccountCleanup';
import { EMPTY_CRITERIA, type SearchCriteria } from './search-rules';
import { useSearchForm, type SearchForm } from './useSearchForm';

interface SearchParams {
  q?: string;
  scope?: string;
  lang?: string;
}

function parseCriteria({ q, scope, lang }: UnknownOutputParams): SearchCriteria {
  return {
    query: normalizeQuery(String(q ?? '')),
    scope: SEARCH_SCOPES.find((candidate) => candidate === scope) ?? 'all',
    language: lang ? String(lang) : null,
  };
}

function formatParams({ query, scope, language }: SearchCriteria): SearchParams {
  return {
    q: query || undefined,
    scope: scope === 'all' ? undefined : scope,
    lang: language ?? undefined,
  };
}

/** A search form that writes its criteria to the URL, and follows links that change it. */
export function useUrlSearchForm(): SearchForm {
  // The router's setParams acts on the focused screen, which may change during the debounce.
  const navigation = useNavigation<{ setParams(params: SearchParams): void }>();
  const urlCriteria = parseCriteria(useLocalSearchParams());
  const form = useSearchForm(urlCriteria, (criteria) =>
    navigation.setParams(formatParams(criteria)),
  );

  const { query, scope, language } = urlCriteria;
  const applyUrlCriteria = useEffectEvent(() => {
    const { criteria } = form;
    const isApplied =
      criteria.query === query && criteria.scope === scope && criteria.language === language;
    if (!isApplied) form.submit(urlCriteria);
  });
  useEffect(() => applyUrlCriteria(), [query, scope, language]);

  // The Search tab stays mounted, and would show the next person this account's query.
  useAccountCleanup(() => form.submit(EMPTY_CRITERIA));

  return form;
}
