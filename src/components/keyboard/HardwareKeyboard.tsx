import { requireOptionalNativeModule } from 'expo';
import { lazy, Suspense, type ReactElement } from 'react';
import { useOverlayStore } from '../overlay/overlay-store';
import { useKeyHandlerStore } from './key-handler-store';

// Importing expo-key-event throws when its native module is absent.
const NativeKeyListener = lazy(async () => ({
  default: (await import('./NativeKeyListener')).NativeKeyListener,
}));

/** False in Expo Go, which does not include the native module. */
export function canReceiveKeys(): boolean {
  return requireOptionalNativeModule('ExpoKeyEvent') !== null;
}

/** Feeds the keys of pedals, clickers and keyboards to `useKeyboardShortcuts`. Mount it once. */
export function HardwareKeyboard(): ReactElement | null {
  const hasHandlers = useKeyHandlerStore(({ handlers }) => handlers.length > 0);
  // A text field in an overlay takes the input focus, and only a new listener gets it back.
  const hasOverlay = useOverlayStore(({ overlayIds }) => overlayIds.length > 0);
  if (!hasHandlers || hasOverlay || !canReceiveKeys()) return null;
  return (
    <Suspense>
      <NativeKeyListener />
    </Suspense>
  );
}
