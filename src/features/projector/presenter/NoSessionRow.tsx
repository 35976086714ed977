import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ListRow';
import type { Hosting } from './useHostedSession';

/** Says why the presenter has no session code. */
export function NoSessionRow({ hosting: { canHost, status } }: { hosting: Hosting }): ReactElement {
  const { t } = useTranslation('projector');
  const router = useRouter();
  if (!canHost) {
    return (
      <ListRow
        icon="login"
        title={t('session.signIn')}
        subtitle={t('session.signInHint')}
        onPress={() => router.navigate('/sign-in')}
      />
    );
  }
  if (status.phase === 'connecting') return <ListRow icon="cast" title={t('session.creating')} />;
  return (
    <ListRow icon="cloud-off" title={t('status.disconnected')} subtitle={t('session.localOnly')} />
  );
}
