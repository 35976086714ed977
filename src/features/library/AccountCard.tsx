import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useSession } from '@/services/session/useSession';

export function AccountCard(): ReactElement {
  const { t } = useTranslation('library');
  const router = useRouter();
  const { user } = useSession();

  return (
    <Touchable
      onPress={() => router.push('/account')}
      className="flex-row items-center gap-3 rounded-card bg-tonal p-4"
    >
      <View className="h-11 w-11 items-center justify-center rounded-full bg-primary">
        <Icon name={user ? 'person' : 'person-outline'} color="on-primary" />
      </View>
      <View className="flex-1">
        <Text variant="subtitle">{t('account.title')}</Text>
        <Text variant="small" color="muted">
          {user ? user.displayName || user.email : t('account.guest')}
        </Text>
      </View>
      <Icon name="chevron-right" size={20} color="muted" />
    </Touchable>
  );
}
