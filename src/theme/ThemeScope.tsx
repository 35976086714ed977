import { COLOR_ROLES, getRgbChannels, THEMES, type Theme, type ThemeName } from '@stuti/tokens';
import { vars } from 'nativewind';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { ThemeContext } from './theme-context';

interface ThemeScopeProps {
  name: ThemeName;
  className?: string;
  children: ReactNode;
}

function createColorVariables({ colors }: Theme): Record<string, string> {
  return Object.fromEntries(
    COLOR_ROLES.map((role) => [`--color-${role}`, getRgbChannels(colors[role]).join(' ')]),
  );
}

/** Applies a theme to both the class names and the `useTheme` calls of its children. */
export function ThemeScope({
  name,
  className = 'flex-1 bg-page',
  children,
}: ThemeScopeProps): ReactElement {
  const theme = THEMES[name];
  const variables = useMemo(() => vars(createColorVariables(theme)), [theme]);
  return (
    <ThemeContext value={theme}>
      <View className={className} style={variables}>
        {children}
      </View>
    </ThemeContext>
  );
}
