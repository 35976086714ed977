import { Redirect, useIsFocused, usePathname } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { ScreenEdgesContext } from '@/components/screen-edges';
import { usePreferences } from '@/services/preferences/preferences-store';
import { useLayout } from '@/theme/useLayout';
import { TabBar } from './TabBar';
import { EDGES_ABOVE_BAR, EDGES_BESIDE_RAIL, type Tab } from './tabs';

function NavigatorTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { isWide } = useLayout();
  const selectedRoute = state.routes[state.index];

  function openTab({ routeName }: Tab): void {
    const target = state.routes.find((route) => route.name === routeName)?.key;
    // Screens listen for this event to scroll to their top.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (target !== selectedRoute.key) navigation.navigate(routeName, undefined, { merge: true });
  }

  return <TabBar isRail={isWide} selectedRouteName={selectedRoute.name} onSelect={openTab} />;
}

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
        tabBar={(props) => <NavigatorTabBar {...props} />}
        screenLayout={({ children }) => <TabScene>{children}</TabScene>}
        screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
      />
    </ScreenEdgesContext>
  );
}
