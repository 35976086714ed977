import { getHistoryEntries, getHistoryValue, normalizeQuery } from '@stuti/core/sync/history';
import type { HistoryChange, HistoryEntry, HistoryKind } from '@stuti/types';
import { useMemo } from 'react';
import { removeRepeatedSongs, resolveSongId, type AliasRecords } from '../songs/song-aliases';
import { useAliasStore, useSongAliases } from '../songs/useSongAliases';
import type { SyncEngine } from './sync-engine';
import { useSyncEngine, useSyncState } from './useSyncEngine';

export interface HistoryActions {
  recordSong(songId: string): void;
  recordSearch(query: string): void;
  recordSetlist(setlistId: string): void;
  removeEntry(entry: HistoryEntry): void;
  clearHistory(kind: HistoryKind): void;
}

/** Newest first. A song and the duplicates that were merged into it are one entry. */
export function useHistory(kind: HistoryKind): HistoryEntry[] {
  const history = useSyncState(({ data }) => data.histories.get(kind));
  const aliases = useSongAliases();
  return useMemo(() => {
    const entries = getHistoryEntries(history ? [history] : []);
    return kind === 'song' ? removeRepeatedSongs(aliases, entries, getHistoryValue) : entries;
  }, [aliases, history, kind]);
}

function createHistoryActions(
  { store, submitChanges }: SyncEngine,
  getAliases: () => AliasRecords,
): HistoryActions {
  const submitChange = (change: HistoryChange): void => void submitChanges([change]);

  function findStoredValues(entry: HistoryEntry): string[] {
    const value = getHistoryValue(entry);
    if (entry.kind !== 'song') return [value];
    const aliases = getAliases();
    const storedEntries = store.getState().data.histories.get('song')?.entries ?? [];
    return storedEntries
      .map((storedEntry) => storedEntry.value)
      .filter((songId) => resolveSongId(aliases, songId) === resolveSongId(aliases, value));
  }

  return {
    recordSong: (value) => submitChange({ type: 'recordHistory', kind: 'song', value }),
    recordSetlist: (value) => submitChange({ type: 'recordHistory', kind: 'setlist', value }),
    recordSearch(query) {
      const value = normalizeQuery(query);
      if (value) submitChange({ type: 'recordHistory', kind: 'search', value });
    },
    removeEntry: (entry) =>
      void submitChanges(
        findStoredValues(entry).map((value) => ({
          type: 'removeHistory',
          kind: entry.kind,
          value,
        })),
      ),
    clearHistory: (kind) => submitChange({ type: 'clearHistory', kind }),
  };
}

/** The functions keep their identity until the account changes. */
export function useHistoryActions(): HistoryActions {
  const engine = useSyncEngine();
  const aliasStore = useAliasStore();
  return useMemo(
    () => createHistoryActions(engine, () => aliasStore.getState().records),
    [aliasStore, engine],
  );
}
