import type { Theme } from '@stuti/tokens';
import { setBackgroundColorAsync } from 'expo-system-ui';

/** Colours the window behind the app, which shows during rotation and screen transitions. */
export function applyWindowTheme(theme: Theme): void {
  void setBackgroundColorAsync(theme.colors.page);
}
