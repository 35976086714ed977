import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { registerKeyHandler } from './keyboard/key-handler-store';
import type { Shortcuts } from './keyboard/shortcuts';

/** Handles the keys of a pedal, clicker or keyboard, except under an overlay or another screen. */
export function useKeyboardShortcuts(shortcuts: Shortcuts): void {
  const isFocused = useIsFocused();
  const handleKey = useEffectEvent((key: string) => shortcuts[key]?.());

  useEffect(() => {
    if (isFocused) return registerKeyHandler((key) => handleKey(key));
  }, [isFocused]);
}
