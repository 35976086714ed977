import type { User } from '@stuti/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { DisplayNameDialog } from './DisplayNameDialog';

export function MemberCard({ user }: { user: User }): ReactElement {
  const { t } = useTranslation('account');
  const [isEditing, setIsEditing] = useState(false);
  return (
    <View className="flex-row items-center gap-2 rounded-card bg-tonal py-4 pl-4 pr-2">
      <View className="flex-1">
        <Text variant="subtitle">{user.displayName || t('name.add')}</Text>
        <Text variant="small" color="muted">
          {user.email}
        </Text>
      </View>
      <IconButton icon="edit" label={t('name.edit')} onPress={() => setIsEditing(true)} />
      {isEditing && (
        <DisplayNameDialog displayName={user.displayName} onClose={() => setIsEditing(false)} />
      )}
    </View>
  );
}
