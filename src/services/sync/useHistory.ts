import { getHistoryEntries, getHistoryValue, normalizeQuery } from '@stuti/core/sync/history';
import type { HistoryChange, HistoryEntry, HistoryKind } from '@stuti/types';
import { useMemo } from 'react';
import type { SyncEngine } from './sync-engine';
import { useSyncEngine, useSyncState } from './useSyncEngine';

export interface HistoryActions {
  recordSong(songId: string): void;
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
  return {
    recordSong: (value) => submitChange({ type: 'recordHistory', kind: 'song', value }),
    recordSetlist: (value) => submitChange({ type: 'recordHistory', kind: 'setlist', value }),
    recordSearch(query) {
      const value = normalizeQuery(query);
      if (value) submitChange({ type: 'recordHistory', kind: 'search', value });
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
