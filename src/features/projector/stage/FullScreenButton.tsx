import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import type { FullScreenControl } from './useFullScreen';

export function FullScreenButton({
  isFullScreen,
  toggleFullScreen,
}: FullScreenControl): ReactElement {
  const { t } = useTranslation('projector');
  return (
    <IconButton
      icon={isFullScreen ? 'fullscreen-exit' : 'fullscreen'}
      label={t(isFullScreen ? 'display.exitFullScreen' : 'display.fullScreen')}
      onPress={toggleFullScreen}
    />
  );
}
