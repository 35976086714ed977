import { router, type Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionHeader } from './SectionHeader';

interface SectionProps {
  title: string;
  seeAllHref?: Href;
  children: ReactNode;
}

export function Section({ title, seeAllHref, children }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const label = t('actions.seeAll');
  const action = seeAllHref
    ? { label, accessibilityLabel: `${label}: ${title}`, onPress: () => router.push(seeAllHref) }
    : undefined;
  return (
    <View role="region" aria-label={title} className="gap-2 pt-1">
      <SectionHeader title={title} action={action} />
      {children}
    </View>
  );
}
