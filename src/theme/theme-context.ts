import { THEMES, type Theme } from '@stuti/tokens';
import { createContext, use } from 'react';

export const ThemeContext = createContext<Theme>(THEMES.parchment);

export function useTheme(): Theme {
  return use(ThemeContext);
}
