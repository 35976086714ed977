import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';

export function SessionNotFound({ wasJoined }: { wasJoined: boolean }): ReactElement {
  const { t } = useTranslation('projector');
  const router = useRouter();
  return (
    <EmptyState
      icon="cancel-presentation"
      title={t(wasJoined ? 'follow.endedTitle' : 'follow.notFoundTitle')}
      message={wasJoined ? undefined : t('errors.session_not_found')}
      action={{ label: t('follow.enterCode'), onPress: () => router.dismissTo('/join') }}
    />
  );
}
