import { EASINGS } from '@stuti/tokens';
import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

/** Animates from 0 to 1 on mount. Reanimated skips to 1 when the system asks for reduced motion. */
export function useEntranceProgress(durationMs: number): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: durationMs, easing: Easing.bezier(...EASINGS.enter) }));
  }, [progress, durationMs]);
  return progress;
}
