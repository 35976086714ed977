import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { showSnackbar } from '@/components/snackbar-store';
import { windowChannel } from '../window-channel';
import { NoSessionRow } from './NoSessionRow';
import { SessionCodeRow } from './SessionCodeRow';
import type { Hosting } from './useHostedSession';

interface SessionCardProps {
  hosting: Hosting;
  onProjectCode: (code: string) => void;
}

/** The ways to connect a display: the session code, and a second window in browsers. */
export function SessionCard({ hosting, onProjectCode }: SessionCardProps): ReactElement {
  const { t } = useTranslation('projector');
  const { canHost, session, status } = hosting;

  function openSecondWindow(): void {
    if (!windowChannel?.openWindow()) showSnackbar(t('session.windowBlocked'));
  }

  return (
    <ListGroup>
      {canHost && session ? (
        <SessionCodeRow code={session.code} phase={status.phase} onProjectCode={onProjectCode} />
      ) : (
        <NoSessionRow hosting={hosting} />
      )}
      {windowChannel && (
        <View className="border-t border-border">
          <ListRow icon="open-in-new" title={t('session.openWindow')} onPress={openSecondWindow} />
        </View>
      )}
    </ListGroup>
  );
}
