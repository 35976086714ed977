export function canReceiveKeys(): boolean {
  return true;
}

/** In browsers `useKeyboardShortcuts` listens on the window. */
export function HardwareKeyboard(): null {
  return null;
}
