import type { AccidentalPreference, LyricScript, UiLanguage } from '@stuti/types';
import { createPersistedStore } from '../storage/persisted-store';

/** Settings of this device. */
export interface Preferences {
  /** Null follows the system's appearance. */
  themeName: string | null;
  /** Null follows the device's language. */
  uiLanguage: UiLanguage | null;
  /** Empty means every language. */
  songLanguages: string[];
  accidentalPref: AccidentalPreference | null;
  lyricScript: LyricScript;
  isHapticsEnabled: boolean;
  hasSeenWelcome: boolean;
}

export const DEFAULT_PREFERENCES: Preferences = {
  themeName: null,
  uiLanguage: null,
  songLanguages: [],
  accidentalPref: null,
  lyricScript: 'native',
  isHapticsEnabled: true,
  hasSeenWelcome: false,
};

export const usePreferences = createPersistedStore<Preferences>(
  'stuti:device:preferences',
  DEFAULT_PREFERENCES,
);

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferences.setState(changes);
}

export function toggleSongLanguage(language: string): void {
  usePreferences.setState(({ songLanguages }) => ({
    songLanguages: songLanguages.includes(language)
      ? songLanguages.filter((code) => code !== language)
      : [...songLanguages, language],
  }));
}
