import type { LyricScript } from '@stuti/types';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { usePreferences } from '@/services/preferences/preferences-store';
import { createAccountRecords } from '@/services/session/account-records';

export interface SongSettings {
  /** The shift from the song's original key. */
  semitones: number;
  capoFret: number;
  script: LyricScript;
}

const useSettingsStore = createAccountRecords<Partial<SongSettings>>('song-settings');

/** The key, capo and script that the current account last chose for a song on this device. */
export function useSongSettings(
  songId: string,
): SongSettings & { updateSettings: (changes: Partial<SongSettings>) => void } {
  const store = useSettingsStore();
  const storedSettings = useStore(store, ({ records }) => records[songId]);
  const defaultScript = usePreferences((preferences) => preferences.lyricScript);
  const updateSettings = useCallback(
    (changes: Partial<SongSettings>) =>
      store.setState(({ records }) => ({
        records: { ...records, [songId]: { ...records[songId], ...changes } },
      })),
    [store, songId],
  );
  return { semitones: 0, capoFret: 0, script: defaultScript, ...storedSettings, updateSettings };
}
