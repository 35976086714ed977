import { router } from 'expo-router';
import { use, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { ScreenEdgesContext } from '@/components/screen-edges';
import { useLayout } from '@/theme/useLayout';
import { TabBar } from './TabBar';
import { EDGES_BESIDE_RAIL } from './tabs';

/** The tabs render their own rail, and the others need the whole window or must be completed first. */
const SEGMENTS_WITHOUT_RAIL = [
  '(tabs)',
  'song',
  'present',
  'display',
  'band',
  'welcome',
  'sign-in',
];

interface RailLayoutProps {
  routeName: string;
  children: ReactNode;
}

/** On a desktop, keeps the navigation rail beside the screens that are stacked on the tabs. */
export function RailLayout({ routeName, children }: RailLayoutProps): ReactElement {
  const [firstSegment] = routeName.split('/');
  const hasRail = useLayout().isDesktop && !SEGMENTS_WITHOUT_RAIL.includes(firstSegment);
  const windowEdges = use(ScreenEdgesContext);
  return (
    <View className="flex-1 flex-row">
      {hasRail && <TabBar isRail onSelect={({ href }) => router.dismissTo(href)} />}
      <ScreenEdgesContext value={hasRail ? EDGES_BESIDE_RAIL : windowEdges}>
        <View className="flex-1">{children}</View>
      </ScreenEdgesContext>
    </View>
  );
}
