import { DefaultTheme, Stack, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '@/theme/theme-context';
import { RailLayout } from './RailLayout';

export function RootNavigator(): ReactElement {
  const { colors, isDark } = useTheme();
  const isMotionReduced = useReducedMotion();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.page },
    }),
    [colors, isDark],
  );

  return (
    <NavigationThemeProvider value={navigationTheme}>
      <Stack
        screenLayout={({ route, children }) => (
          <RailLayout routeName={route.name}>{children}</RailLayout>
        )}
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
      />
    </NavigationThemeProvider>
  );
}
