import { clsx } from 'clsx';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Logo } from '@/components/Logo';
import { TabButton } from './TabButton';

const TABS = [
  { routeName: 'index', labelKey: 'tabs.home', icon: 'home' },
  { routeName: 'setlists', labelKey: 'tabs.setlists', icon: 'queue-music' },
  { routeName: 'library', labelKey: 'tabs.library', icon: 'auto-stories' },
  { routeName: 'search', labelKey: 'tabs.search', icon: 'search' },
] as const;

interface TabBarProps extends BottomTabBarProps {
  /** Draws a vertical rail in place of a bottom bar. */
  isRail: boolean;
}

export function TabBar({ state, navigation, insets, isRail }: TabBarProps): ReactElement {
  const { t } = useTranslation();

  function openTab(routeName: string): void {
    const target = state.routes.find((route) => route.name === routeName)?.key;
    // Screens listen for this event to scroll to their top.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (target !== state.routes[state.index].key)
      navigation.navigate(routeName, undefined, { merge: true });
  }

  return (
    <View
      role="navigation"
      aria-label={t('tabs.label')}
      className={clsx('border-border bg-card', isRail ? 'border-r' : 'border-t')}
      style={{
        paddingTop: isRail ? insets.top : 0,
        paddingRight: isRail ? 0 : insets.right,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
      }}
    >
      {isRail && (
        <View className="items-center py-5">
          <Logo />
        </View>
      )}
      <View
        role="tablist"
        className={
          isRail ? 'w-24 gap-2 px-1' : 'w-full max-w-form flex-row items-center self-center py-1'
        }
      >
        {TABS.map(({ routeName, labelKey, icon }) => (
          <View key={routeName} className={isRail ? 'w-full' : 'shrink grow basis-auto'}>
            <TabButton
              label={t(labelKey)}
              icon={icon}
              isSelected={state.routes[state.index].name === routeName}
              isRound={routeName === 'search'}
              onPress={() => openTab(routeName)}
            />
          </View>
        ))}
      </View>
    </View>
  );
}
