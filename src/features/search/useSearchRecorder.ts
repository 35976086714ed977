import { useEffect, useEffectEvent } from 'react';
import { useHistoryActions } from '@/services/sync/useHistory';
import { getQueryStatus, type SearchCriteria } from './search-rules';
import type { SearchForm } from './useSearchForm';

const SETTLE_MS = 700;

/** Adds a search to history once typing has paused. The returned function records one at once. */
export function useSearchRecorder(form: SearchForm): (criteria: SearchCriteria) => void {
  const { recordSearch } = useHistoryActions();
  const { criteria, isTyping } = form;

  function recordCriteria(searchedCriteria: SearchCriteria): void {
    if (getQueryStatus(searchedCriteria) === 'valid') recordSearch(searchedCriteria.query);
  }

  // Not an effect dependency: a change of account must not copy the query to the next account.
  const recordSettledCriteria = useEffectEvent(recordCriteria);
  useEffect(() => {
    if (isTyping) return undefined;
    const timer = setTimeout(() => recordSettledCriteria(criteria), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [criteria, isTyping]);

  return recordCriteria;
}
