import { normalizeQuery } from '@stuti/core/sync/history';
import { useEffect, useEffectEvent, useState } from 'react';
import { TYPING_DEBOUNCE_MS } from '@/components/useDebouncedValue';
import { EMPTY_CRITERIA, isIncompleteQuery, type SearchCriteria } from './search-rules';

export interface SearchForm {
  /** The content of the text box. */
  text: string;
  /** What is being searched. Its query follows `text` after a pause in typing. */
  criteria: SearchCriteria;
  isTyping: boolean;
  changeText(text: string): void;
  /** Searches at once for the current text, with `changes` applied. */
  submit(changes?: Partial<SearchCriteria>): SearchCriteria;
}

export function useSearchForm(
  initialCriteria: SearchCriteria = EMPTY_CRITERIA,
  onCommit?: (criteria: SearchCriteria) => void,
): SearchForm {
  const [text, setText] = useState(initialCriteria.query);
  const [criteria, setCriteria] = useState(initialCriteria);
  const [isTyping, setIsTyping] = useState(false);

  function commitCriteria(changes: Partial<SearchCriteria>): SearchCriteria {
    const nextCriteria = { ...criteria, ...changes };
    setIsTyping(false);
    setCriteria(nextCriteria);
    onCommit?.(nextCriteria);
    return nextCriteria;
  }

  const commitTypedText = useEffectEvent(() => {
    const query = normalizeQuery(text);
    commitCriteria({ query: isIncompleteQuery(query, criteria.scope) ? '' : query });
  });

  useEffect(() => {
    if (!isTyping) return undefined;
    const timer = setTimeout(() => commitTypedText(), TYPING_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text, isTyping]);

  return {
    text,
    criteria,
    isTyping,
    changeText(nextText) {
      setText(nextText);
      setIsTyping(true);
    },
    submit(changes = {}) {
      if (changes.query !== undefined) setText(changes.query);
      return commitCriteria({ query: normalizeQuery(text), ...changes });
    },
  };
}
