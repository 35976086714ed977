import { useEffect, useEffectEvent } from 'react';
import { registerAccountCleanup } from './account-cleanup';

/** Runs `cleanup` when an account's data is erased while the calling screen is mounted. */
export function useAccountCleanup(cleanup: () => void): void {
  const runCleanup = useEffectEvent(cleanup);
  useEffect(() => registerAccountCleanup(() => runCleanup()), []);
}
