import { useSession } from '../session/useSession';
import type { SyncEngine } from './sync-engine';
import { isDeliberateEdit, type SyncState } from './sync-state';
import { useSyncEngine, useSyncState } from './useSyncEngine';

export interface SyncStatus
  extends
    Pick<SyncState, 'hasSynced' | 'isSyncing' | 'syncError' | 'hasStorageError'>,
    Pick<SyncEngine, 'syncNow'> {
  /** Unsent edits to setlists and favorites. A guest has nowhere to send them, so it is 0. */
  pendingEditCount: number;
  refusedEditCount: number;
}

export function useSyncStatus(): SyncStatus {
  const { user } = useSession();
  const { syncNow } = useSyncEngine();
  return useSyncState((state) => ({
    pendingEditCount: user ? state.pendingEdits.filter(isDeliberateEdit).length : 0,
    refusedEditCount: state.refusedEdits.length,
    hasSynced: state.hasSynced,
    isSyncing: state.isSyncing,
    syncError: state.syncError,
    hasStorageError: state.hasStorageError,
    syncNow,
  }));
}
