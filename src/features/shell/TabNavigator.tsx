import { Redirect, useIsFocused, usePathname } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import type { Edge } from 'react-native-safe-area-context';
import { ScreenEdgesContext } from '@/components/screen-edges';
import { usePreferences } from '@/services/preferences/preferences-store';
import { useLayout } from '@/theme/useLayout';
import { TabBar } from './TabBar';

const EDGES_BESIDE_RAIL: Edge[] = ['top', 'right', 'bottom'];
const EDGES_ABOVE_BAR: Edge[] = ['top', 'right', 'left'];

/** In browsers an inactive tab stays behind the active one, where the Tab key would reach it. */
function TabScene({ children }: PropsWithChildren): ReactElement {
  const isFocused = useIsFocused();
  return <View className={isFocused ? 'flex-1' : 'flex-1 web:invisible'}>{children}</View>;
}

export function TabNavigator(): ReactElement {
  const { isWide } = useLayout();
  const hasSeenWelcome = usePreferences((preferences) => preferences.hasSeenWelcome);
  const isHome = usePathname() === '/';

  // Only Home leads to the welcome screen, so a shared link always opens at once.
  if (isHome && !hasSeenWelcome) return <Redirect href="/welcome" />;

  return (
    <ScreenEdgesContext value={isWide ? EDGES_BESIDE_RAIL : EDGES_ABOVE_BAR}>
      <Tabs
        tabBar={(props) => <TabBar {...props} isRail={isWide} />}
        screenLayout={({ children }) => <TabScene>{children}</TabScene>}
        screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
      />
    </ScreenEdgesContext>
  );
}
