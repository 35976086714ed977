import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo } from '@/components/Logo';
import { TabButton } from './TabButton';
import { TABS, type Tab } from './tabs';

interface TabBarProps {
  /** Renders a vertical rail in place of a bottom bar. */
  isRail: boolean;
  selectedRouteName?: string;
  onSelect: (tab: Tab) => void;
}

export function TabBar({ isRail, selectedRouteName, onSelect }: TabBarProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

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
        {TABS.map((tab) => (
          <View key={tab.routeName} className={isRail ? 'w-full' : 'shrink grow basis-auto'}>
            <TabButton
              label={t(tab.labelKey)}
              icon={tab.icon}
              isSelected={tab.routeName === selectedRouteName}
              isRound={tab.routeName === 'search'}
              onPress={() => onSelect(tab)}
            />
          </View>
        ))}
      </View>
    </View>
  );
}
