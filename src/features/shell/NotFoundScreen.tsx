import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen title={t('notFound.title')} hasAppBar={false}>
      <View className="grow justify-center">
        <EmptyState
          icon="explore-off"
          title={t('notFound.title')}
          message={t('notFound.message')}
          action={{ label: t('notFound.action'), onPress: () => router.dismissTo('/') }}
        />
      </View>
    </Screen>
  );
}
