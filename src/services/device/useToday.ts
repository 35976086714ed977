import { focusManager } from '@tanstack/react-query';
import { startOfToday } from 'date-fns/startOfToday';
import { useSyncExternalStore } from 'react';

/** Updates when the app returns to the foreground, because a phone keeps a tab mounted for days. */
export function useToday(): Date {
  return new Date(useSyncExternalStore(focusManager.subscribe, () => startOfToday().getTime()));
}
