import { Redirect } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/Text';
import { useDocumentTitle } from '@/components/useDocumentTitle';
import { useScreenAwake } from '@/services/device/useScreenAwake';
import type { DisplayFrame } from '../display-frame';
import { FullScreenButton } from '../stage/FullScreenButton';
import { Stage } from '../stage/Stage';
import { useFullScreen } from '../stage/useFullScreen';
import { useRenderableFrame } from '../useRenderableFrame';
import { useSlideKeys } from '../useSlideKeys';
import { windowChannel } from '../window-channel';

/** A display that receives its slides from the presenter's window, with no server. */
export function SecondWindowScreen(): ReactElement {
  const { t } = useTranslation('projector');
  const [receivedFrame, setReceivedFrame] = useState<DisplayFrame | null>(null);
  const frame = useRenderableFrame(receivedFrame);
  const fullScreen = useFullScreen();
  useDocumentTitle(t('display.title'));
  useScreenAwake();
  // A clicker types into whichever window has the focus.
  useSlideKeys((command) => windowChannel?.postMessage({ type: 'command', command }));

  useEffect(() => {
    windowChannel?.postMessage({ type: 'request' });
    return windowChannel?.subscribe((message) => {
      if (message.type === 'frame') setReceivedFrame(message.frame);
      if (message.type === 'end') setReceivedFrame(null);
    });
  }, []);

  if (!windowChannel) return <Redirect href="/join" />;
  return (
    <Stage
      frame={frame}
      isBlank={receivedFrame?.state.blank ?? true}
      controls={<FullScreenButton {...fullScreen} />}
    >
      {!frame && (
        <Text color="muted" className="p-8 text-center">
          {t('display.waitingForPresenter')}
        </Text>
      )}
    </Stage>
  );
}
