import { getHistoryKey } from '@stuti/core/sync/history';
import type { HistoryEntry } from '@stuti/types';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useHistory, useHistoryActions } from '@/services/sync/useHistory';
import { getQueryStatus, isFragmentOf, type SearchCriteria } from './search-rules';
import type { SearchForm } from './useSearchForm';

const SETTLE_MS = 700;

/**
 * Adds a search to history when typing pauses, in place of the fragment recorded at the last pause.
 * Returns a function that records a confirmed search, which later typing does not replace.
 */
export function useSearchRecorder(form: SearchForm): (criteria: SearchCriteria) => void {
  const entries = useHistory('search');
  const { recordSearch, removeEntry } = useHistoryActions();
  const lastRecord = useRef({ query: '', isReplaceable: false });

  function findEntry(query: string): HistoryEntry | undefined {
    return entries.find((entry) => getHistoryKey(entry.query ?? '') === getHistoryKey(query));
  }

  function recordQuery(query: string, isReplaceable: boolean): void {
    const previous = lastRecord.current;
    if (previous.isReplaceable && isFragmentOf(previous.query, query)) {
      const fragmentEntry = findEntry(previous.query);
      if (fragmentEntry) removeEntry(fragmentEntry);
    }
    recordSearch(query);
    lastRecord.current = { query, isReplaceable };
  }

  const recordSettledQuery = useEffectEvent((query: string) => {
    const isErasing = lastRecord.current.query.startsWith(query);
    if (!isErasing) recordQuery(query, !findEntry(query));
  });

  const { query } = form.criteria;
  const isSettling = !form.isTyping && getQueryStatus(form.criteria) === 'valid';
  useEffect(() => {
    if (!query) lastRecord.current = { query, isReplaceable: false };
    if (!isSettling) return undefined;
    const timer = setTimeout(() => recordSettledQuery(query), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [query, isSettling]);

  return (criteria) => {
    if (getQueryStatus(criteria) === 'valid') recordQuery(criteria.query, false);
  };
}
