import { lockAsync, OrientationLock } from 'expo-screen-orientation';

async function requestLandscapeFullScreen(): Promise<void> {
  await document.documentElement.requestFullscreen();
  await lockAsync(OrientationLock.LANDSCAPE);
}

/** Leaving full screen with the Escape key calls `onExit`. Returns the undo function. */
export function enterFullScreen(onExit: () => void): () => void {
  // Safari on iPhone has no full screen, and desktops have no orientation lock. Slides still fill the window.
  requestLandscapeFullScreen().catch(() => {});
  const handleChange = (): void => {
    if (!document.fullscreenElement) onExit();
  };
  document.addEventListener('fullscreenchange', handleChange);
  return () => {
    document.removeEventListener('fullscreenchange', handleChange);
    if (document.fullscreenElement) void document.exitFullscreen();
  };
}
