import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useReaderSettings } from '../reader-settings-store';
import type { ScrollController } from './scroll-controller';

const PIXELS_PER_SECOND_PER_LEVEL = 4;
/** Limits the jump after the app was in the background. */
const MAX_FRAME_MS = 100;

interface Autoscroll {
  isRunning: boolean;
  toggleRunning: () => void;
}

/** Scrolls from the moment it mounts, and pauses at the end of the song. */
export function useAutoscroll(controller: ScrollController): Autoscroll {
  const [isRunning, setIsRunning] = useState(true);
  const isActive = useIsFocused() && isRunning;
  // Scaling with the text keeps the pace the same in lines per minute.
  const pixelsPerSecond = useReaderSettings(
    ({ autoscrollSpeed, textScale }) => autoscrollSpeed * textScale * PIXELS_PER_SECOND_PER_LEVEL,
  );

  useEffect(() => {
    if (!isActive) return;
    let previousTime: number | undefined;
    let frameId = requestAnimationFrame(function advanceFrame(time) {
      const elapsedMs = Math.min(time - (previousTime ?? time), MAX_FRAME_MS);
      previousTime = time;
      controller.scrollBy((pixelsPerSecond * elapsedMs) / 1000);
      if (controller.isAtEnd()) setIsRunning(false);
      else frameId = requestAnimationFrame(advanceFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [controller, isActive, pixelsPerSecond]);

  function toggleRunning(): void {
    if (!isRunning && controller.isAtEnd()) controller.scrollToStart();
    setIsRunning(!isRunning);
  }

  return { isRunning, toggleRunning };
}
