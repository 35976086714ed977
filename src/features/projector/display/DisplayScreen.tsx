import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { useDocumentTitle } from '@/components/useDocumentTitle';
import { useGoBack } from '@/components/useGoBack';
import { useScreenAwake } from '@/services/device/useScreenAwake';
import { SessionNotFound } from '../SessionNotFound';
import { FullScreenButton } from '../stage/FullScreenButton';
import { Stage } from '../stage/Stage';
import { useFullScreen } from '../stage/useFullScreen';
import { StatusDot } from '../StatusDot';
import { useFollowedSession } from '../useFollowedSession';
import { WaitingMessage } from '../WaitingMessage';
import { useDisplaySettings } from './display-settings-store';
import { DisplayScriptButton } from './DisplayScriptButton';

function Display({ code }: { code: string }): ReactElement {
  const { t } = useTranslation('projector');
  const router = useRouter();
  const goBack = useGoBack();
  const { status, frame, isBlank } = useFollowedSession(code);
  const { script } = useDisplaySettings();
  const fullScreen = useFullScreen();
  useDocumentTitle(t('display.title'));
  useScreenAwake();

  const leaveButton = <IconButton icon="close" label={t('display.leave')} onPress={goBack} />;
  if (status === 'not-found') {
    return (
      <Stage frame={null} isBlank={false} controls={leaveButton}>
        <SessionNotFound wasJoined={frame !== null} />
      </Stage>
    );
  }

  const controls = (
    <>
      <DisplayScriptButton />
      <IconButton
        icon="music-note"
        label={t('join.band')}
        onPress={() => router.replace(`/band/${code}`)}
      />
      <FullScreenButton {...fullScreen} />
      {leaveButton}
    </>
  );
  return (
    <Stage frame={frame} isBlank={isBlank} script={script} controls={controls}>
      {!frame && <WaitingMessage status={status} />}
      {frame && status !== 'live' && (
        <View className="absolute left-4 top-3">
          <StatusDot label={t('status.reconnecting')} />
        </View>
      )}
    </Stage>
  );
}

export function DisplayScreen(): ReactElement {
  const { code } = useLocalSearchParams<{ code: string }>();
  return <Display key={code} code={code} />;
}
