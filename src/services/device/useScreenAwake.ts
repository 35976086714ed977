import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useFocusEffect } from 'expo-router';
import { useCallback, useId } from 'react';
import { AppState } from 'react-native';

/** A browser may deny the wake lock, for example in battery saver mode. The screen works without it. */
function ignoreDenial(): void {}

/** Keeps the display on while the calling screen is focused. */
export function useScreenAwake(): void {
  const tag = useId();
  useFocusEffect(
    useCallback(() => {
      const acquireLock = (): void => void activateKeepAwakeAsync(tag).catch(ignoreDenial);
      acquireLock();
      // A browser releases the lock whenever its tab is hidden.
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') acquireLock();
      });
      return () => {
        subscription.remove();
        deactivateKeepAwake(tag).catch(ignoreDenial);
      };
    }, [tag]),
  );
}
