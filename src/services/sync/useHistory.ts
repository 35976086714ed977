import { getHistoryEntries, getHistoryValue } from '@stuti/core/sync/history';
import { planSearchRecord, type RecordedSearch } from '@stuti/core/sync/search-history';
import type { HistoryChange, HistoryEntry, HistoryKind } from '@stuti/types';
import { useMemo } from 'react';
import type { SyncEngine } from './sync-engine';
import { useSyncEngine, useSyncState } from './useSyncEngine';

export interface HistoryActions {
  recordSong(songId: string): void;
  /** Replaces the fragment that this component recorded on the way to `query`. */
  recordSearch(query: string): void;
  recordSetlist(setlistId: string): void;
  removeEntry(entry: HistoryEntry): void;
  clearHistory(kind: HistoryKind): void;
}

/** Newest first. */
export function useHistory(kind: HistoryKind): HistoryEntry[] {
  const history = useSyncState(({ data }) => data.histories.get(kind));
  return useMemo(() => getHistoryEntries(history ? [history] : []), [history]);
}

function createHistoryActions({ store, submitChanges }: SyncEngine): HistoryActions {
  const submitChange = (change: HistoryChange): void => void submitChanges([change]);
  let lastSearch: RecordedSearch | null = null;
  return {
    recordSong: (value) => submitChange({ type: 'recordHistory', kind: 'song', value }),
    recordSetlist: (value) => submitChange({ type: 'recordHistory', kind: 'setlist', value }),
    recordSearch(query) {
      const entries = store.getState().data.histories.get('search')?.entries ?? [];
      const { changes, search } = planSearchRecord(query, lastSearch, entries, Date.now());
      lastSearch = search;
      void submitChanges(changes);
    },
    removeEntry: (entry) =>
      submitChange({ type: 'removeHistory', kind: entry.kind, value: getHistoryValue(entry) }),
    clearHistory: (kind) => submitChange({ type: 'clearHistory', kind }),
  };
}

/** The functions keep their identity until the account changes. */
export function useHistoryActions(): HistoryActions {
  const engine = useSyncEngine();
  return useMemo(() => createHistoryActions(engine), [engine]);
}
