import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';

export function GuestCard(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const router = useRouter();
  return (
    <View className="gap-1 rounded-card bg-tonal p-4">
      <Text variant="subtitle">{t('guest.title')}</Text>
      <Text variant="small" color="muted">
        {t('guest.message')}
      </Text>
      <Button
        icon="login"
        label={t('common:actions.signIn')}
        onPress={() => router.navigate('/sign-in')}
        className="mt-3 self-start"
      />
    </View>
  );
}
