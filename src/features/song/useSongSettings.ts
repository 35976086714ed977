import AsyncStorage from '@react-native-async-storage/async-storage';
import type { LyricScript } from '@stuti/types';
import { useCallback } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { usePreferences } from '@/services/preferences/preferences-store';
import { registerAccountCleanup } from '@/services/session/account-cleanup';
import { useSession } from '@/services/session/useSession';
import { getAccountStorageKey } from '@/services/storage/account-storage';

export interface SongSettings {
  /** The shift from the song's original key. */
  semitones: number;
  capoFret: number;
  script: LyricScript;
}

interface SettingsState {
  settingsBySongId: Record<string, Partial<SongSettings> | undefined>;
}

const storesByAccountId = new Map<string, StoreApi<SettingsState>>();

function getSettingsStore(accountId: string): StoreApi<SettingsState> {
  const store =
    storesByAccountId.get(accountId) ??
    createStore<SettingsState>()(
      persist(() => ({ settingsBySongId: {} }), {
        name: getAccountStorageKey(accountId, 'song-settings'),
        version: 1,
        storage: createJSONStorage(() => AsyncStorage),
      }),
    );
  storesByAccountId.set(accountId, store);
  return store;
}

registerAccountCleanup((accountId) =>
  storesByAccountId.get(accountId)?.setState({ settingsBySongId: {} }),
);

/** The key, capo and script that the current account last chose for a song on this device. */
export function useSongSettings(
  songId: string,
): SongSettings & { updateSettings: (changes: Partial<SongSettings>) => void } {
  const store = getSettingsStore(useSession().accountId);
  const storedSettings = useStore(store, (state) => state.settingsBySongId[songId]);
  const defaultScript = usePreferences((preferences) => preferences.lyricScript);
  const updateSettings = useCallback(
    (changes: Partial<SongSettings>) =>
      store.setState(({ settingsBySongId }) => ({
        settingsBySongId: {
          ...settingsBySongId,
          [songId]: { ...settingsBySongId[songId], ...changes },
        },
      })),
    [store, songId],
  );
  return { semitones: 0, capoFret: 0, script: defaultScript, ...storedSettings, updateSettings };
}
