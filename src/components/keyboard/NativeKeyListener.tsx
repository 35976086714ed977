import { useKeyEventListener, type KeyEvent } from 'expo-key-event';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { dispatchKey } from './key-handler-store';

const LISTENER_OPTIONS = { listenOnMount: false, captureModifiers: true, preventReload: true };
/** The library reports `KeyboardEvent.code`, which differs from `KeyboardEvent.key` for these. */
const CHARACTER_CODE_PATTERN = /^(Key[A-Z]|Space|Period)$/;

function getKeyName({ key, character }: KeyEvent): string {
  return character && CHARACTER_CODE_PATTERN.test(key) ? character : key;
}

/** Takes the input focus while mounted. The library supports one listener at a time. */
export function NativeKeyListener(): null {
  const [focusLossCount, setFocusLossCount] = useState(0);

  function handleKeyEvent(event: KeyEvent): void {
    // Android moves the focus away from the library's view on an arrow key.
    if (Platform.OS === 'android' && event.key.startsWith('Arrow')) {
      setFocusLossCount((count) => count + 1);
    }
    // A foot that rests on a pedal must turn one page only.
    if (event.repeat || event.ctrlKey || event.metaKey || event.altKey) return;
    dispatchKey(getKeyName(event));
  }

  const { startListening, stopListening } = useKeyEventListener(handleKeyEvent, LISTENER_OPTIONS);

  useEffect(() => {
    startListening();
    return () => stopListening();
  }, [startListening, stopListening, focusLossCount]);

  return null;
}
