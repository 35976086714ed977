import { useEffect, useState } from 'react';

export const TYPING_DEBOUNCE_MS = 300;

/** Follows `value` after a pause in typing, or at once on `flush`. An object must be memoized. */
export function useDebouncedValue<Value>(value: Value): [debouncedValue: Value, flush: () => void] {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), TYPING_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return [debouncedValue, () => setDebouncedValue(value)];
}
