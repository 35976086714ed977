import { formatKey } from '@stuti/core/music/key';
import { transposeKey } from '@stuti/core/music/transpose';
import { useCallback } from 'react';
import { usePreferences } from '@/services/preferences/preferences-store';

/** Formats a key with the user's choice of sharps or flats, as its chords are spelled. */
export function useKeyLabel(): (key: string) => string {
  const preference = usePreferences((preferences) => preferences.accidentalPref);
  return useCallback((key) => formatKey(transposeKey(key, 0, preference)), [preference]);
}
