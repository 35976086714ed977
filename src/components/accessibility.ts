import type { KeyboardEvent } from 'react';
import { Platform } from 'react-native';

/** ARIA allows only `aria-pressed` on a button, and phones support only `aria-selected`. */
export function getToggleProps(isSelected: boolean | undefined): object {
  return Platform.OS === 'web' ? { 'aria-pressed': isSelected } : { 'aria-selected': isSelected };
}

/** React Native for Web handles the space key only for the "button" role. */
export function getSpaceKeyProps(onPress: () => void): object {
  if (Platform.OS !== 'web') return {};
  return {
    onKeyDown: (event: KeyboardEvent) => {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
}
