import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { updateReaderSettings, useReaderSettings } from '../reader-settings-store';
import type { ScrollController } from './scroll-controller';
import { useAutoscroll } from './useAutoscroll';

const MIN_SPEED = 1;
const MAX_SPEED = 10;

interface AutoscrollControlsProps {
  controller: ScrollController;
  onStop: () => void;
}

export function AutoscrollControls({ controller, onStop }: AutoscrollControlsProps): ReactElement {
  const { t } = useTranslation('song');
  const speed = useReaderSettings((settings) => settings.autoscrollSpeed);
  const { isRunning, toggleRunning } = useAutoscroll(controller);
  return (
    <>
      <IconButton
        variant="filled"
        icon={isRunning ? 'pause' : 'play-arrow'}
        label={isRunning ? t('autoscroll.pause') : t('autoscroll.resume')}
        onPress={toggleRunning}
      />
      <IconButton
        icon="remove"
        label={t('autoscroll.slower')}
        disabled={speed <= MIN_SPEED}
        onPress={() => updateReaderSettings({ autoscrollSpeed: speed - 1 })}
      />
      <Text variant="label" maxFontSizeMultiplier={1.3} className="shrink text-center">
        {t('autoscroll.speed', { speed })}
      </Text>
      <IconButton
        icon="add"
        label={t('autoscroll.faster')}
        disabled={speed >= MAX_SPEED}
        onPress={() => updateReaderSettings({ autoscrollSpeed: speed + 1 })}
      />
      <IconButton icon="close" label={t('autoscroll.stop')} onPress={onStop} />
    </>
  );
}
