import { useEffect, useState } from 'react';
import { useScriptFont } from '@/theme/useScriptFont';
import type { DisplayFrame } from './display-frame';

const FONT_TIMEOUT_MS = 700;

/** True once the font for `text` has loaded, or has taken too long to wait for. */
function useIsFontReady(text: string): boolean {
  const { script, isLoaded } = useScriptFont(text, 'serif');
  const [timedOutScript, setTimedOutScript] = useState<string>();
  useEffect(() => {
    if (isLoaded) return;
    const timer = setTimeout(() => setTimedOutScript(script), FONT_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoaded, script]);
  return isLoaded || timedOutScript === script;
}

/** Keeps the previous frame until the next one has its song and font. `frame` must be memoized. */
export function useRenderableFrame(frame: DisplayFrame | null): DisplayFrame | null {
  const [renderableFrame, setRenderableFrame] = useState<DisplayFrame | null>(null);
  const isFontReady = useIsFontReady(frame?.song.body ?? '');
  // Preloads the next song's font.
  useScriptFont(frame?.nextSong?.body ?? '', 'serif');
  if (frame && isFontReady && frame !== renderableFrame) setRenderableFrame(frame);
  return renderableFrame;
}
