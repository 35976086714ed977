import { resolveTheme } from '@stuti/tokens';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { usePreferences } from '@/services/preferences/preferences-store';
import { ThemeScope } from './ThemeScope';
import { applyWindowTheme } from './window-theme';

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const themeName = usePreferences((preferences) => preferences.themeName);
  const theme = resolveTheme(themeName, useColorScheme() === 'dark');

  useEffect(() => applyWindowTheme(theme), [theme]);

  return (
    <ThemeScope name={theme.name}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {children}
    </ThemeScope>
  );
}
