import { useMemo } from 'react';
import { createId } from './create-id';
import { createSetlistActions, type SetlistActions } from './setlist-actions';
import { useSyncEngine } from './useSyncEngine';

export function useSetlistActions(): SetlistActions {
  const engine = useSyncEngine();
  return useMemo(() => createSetlistActions(engine, createId), [engine]);
}
