import { SEMITONES_PER_OCTAVE } from '@stuti/core/music/pitch';
import type { LyricScript } from '@stuti/types';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { usePreferences } from '@/services/preferences/preferences-store';
import { createAccountRecords } from '@/services/session/account-records';
import type { AliasRecords } from '@/services/songs/song-aliases';
import { useSongAliases } from '@/services/songs/useSongAliases';

export interface SongSettings {
  /** The shift from the song's original key. */
  semitones: number;
  capoFret: number;
  script: LyricScript;
}

const useSettingsStore = createAccountRecords<Partial<SongSettings>>('song-settings');

/** The settings of a duplicate that was merged into `songId`, in the key that they were chosen for. */
function getInheritedSettings(
  records: Record<string, Partial<SongSettings>>,
  aliases: AliasRecords,
  songId: string,
): Partial<SongSettings> {
  const alias = Object.values(aliases).find(({ id, keptId }) => keptId === songId && id in records);
  if (!alias) return {};
  const settings = records[alias.id];
  const { semitones = 0, capoFret = 0 } = settings;
  if (semitones === 0 && capoFret === 0) return settings;
  return { ...settings, semitones: (semitones + alias.keyOffset) % SEMITONES_PER_OCTAVE };
}

/** The key, capo and script that the current account last chose for a song on this device. */
export function useSongSettings(
  songId: string,
): SongSettings & { updateSettings: (changes: Partial<SongSettings>) => void } {
  const store = useSettingsStore();
  const aliases = useSongAliases();
  const storedSettings = useStore(
    store,
    useShallow(({ records }) => ({
      ...getInheritedSettings(records, aliases, songId),
      ...records[songId],
    })),
  );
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
