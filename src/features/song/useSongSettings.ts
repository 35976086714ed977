import { rebaseSemitones } from '@stuti/core/music/transpose';
import type { LyricScript } from '@stuti/types';
import { useStore } from 'zustand';
import { usePreferences } from '@/services/preferences/preferences-store';
import { createAccountRecords } from '@/services/session/account-records';
import type { AliasRecords } from '@/services/songs/song-aliases';
import { useSongAliases } from '@/services/songs/useSongAliases';

interface SongSettings {
  /** The shift from the song's original key. */
  semitones: number;
  capoFret: number;
  script: LyricScript;
}

/** `originalKey` is the song's key at the time of the choice. A correction or a merge can change it. */
type StoredSettings = Partial<SongSettings> & { originalKey?: string | null };

const useSettingsStore = createAccountRecords<StoredSettings>('song-settings');

/** The song's own settings, or else those of a duplicate that was merged into it. */
function findSettings(
  records: Record<string, StoredSettings>,
  aliases: AliasRecords,
  songId: string,
): StoredSettings | undefined {
  const alias = Object.values(aliases).find(({ id, keptId }) => keptId === songId && id in records);
  return records[songId] ?? (alias && records[alias.id]);
}

/** A chosen key or capo keeps its pitch. Without either, the song follows its original key. */
function getSemitones(settings: StoredSettings, currentKey: string | null): number {
  const { semitones = 0, capoFret = 0, originalKey } = settings;
  const hasChoice = semitones !== 0 || capoFret !== 0;
  if (!hasChoice || !originalKey || !currentKey) return semitones;
  return rebaseSemitones(semitones, originalKey, currentKey);
}

/** The key, capo and script that the current account last chose for a song on this device. */
export function useSongSettings(
  songId: string,
  originalKey: string | null,
): SongSettings & { updateSettings: (changes: Partial<SongSettings>) => void } {
  const store = useSettingsStore();
  const aliases = useSongAliases();
  const settings = useStore(store, ({ records }) => findSettings(records, aliases, songId)) ?? {};
  const defaultScript = usePreferences((preferences) => preferences.lyricScript);
  const { capoFret = 0, script = defaultScript } = settings;
  const semitones = getSemitones(settings, originalKey);

  function updateSettings(changes: Partial<SongSettings>): void {
    const record = { ...settings, semitones, originalKey, ...changes };
    store.setState(({ records }) => ({ records: { ...records, [songId]: record } }));
  }

  return { semitones, capoFret, script, updateSettings };
}
