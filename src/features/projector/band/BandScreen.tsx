import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { useScreenAwake } from '@/services/device/useScreenAwake';
import { SessionNotFound } from '../SessionNotFound';
import { useFollowedSession } from '../useFollowedSession';
import { WaitingMessage } from '../WaitingMessage';
import { BandChart } from './BandChart';

function Band({ code }: { code: string }): ReactElement {
  const { t } = useTranslation('projector');
  const { status, frame } = useFollowedSession(code);
  useScreenAwake();

  if (frame && status !== 'not-found')
    return <BandChart code={code} frame={frame} isConnected={status === 'live'} />;
  return (
    <Screen title={t('join.band')}>
      {status === 'not-found' ? (
        <SessionNotFound wasJoined={frame !== null} />
      ) : (
        <WaitingMessage status={status} />
      )}
    </Screen>
  );
}

export function BandScreen(): ReactElement {
  const { code } = useLocalSearchParams<{ code: string }>();
  return <Band key={code} code={code} />;
}
