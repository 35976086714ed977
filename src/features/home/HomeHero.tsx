import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useLayout } from '@/theme/useLayout';

export function HomeHero(): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  // The navigation rail of a wide screen already shows the logo.
  const { isWide, isDesktop } = useLayout();

  return (
    <View className="gap-3 pt-1">
      <View className="flex-row items-center gap-2.5">
        {!isWide && <Logo size={32} />}
        <Text variant="subtitle" className="flex-1">
          {t('common:appName')}
        </Text>
        <IconButton
          icon="connected-tv"
          color="primary"
          label={t('join')}
          onPress={() => router.push('/join')}
          className="-mr-2"
        />
      </View>
      <Text role="heading" variant="hero">
        {t('headline') + (isDesktop ? ' ' : '\n')}
        <Text face="serifItalic" color="chord">
          {t('headlineAccent')}
        </Text>
      </Text>
      <Touchable
        onPress={() => router.navigate('/search')}
        className="mt-2 min-h-14 flex-row items-center gap-3 rounded-sheet bg-card px-4 py-2 shadow-card"
      >
        <Icon name="search" color="primary" />
        <Text color="muted" className="flex-1">
          {t('searchPrompt')}
        </Text>
      </Touchable>
    </View>
  );
}
