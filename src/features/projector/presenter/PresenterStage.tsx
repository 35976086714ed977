import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { FullScreenButton } from '../stage/FullScreenButton';
import { Stage } from '../stage/Stage';
import type { FullScreenControl } from '../stage/useFullScreen';
import { useRenderableFrame } from '../useRenderableFrame';
import type { PresentationControl } from './usePresentation';

interface PresenterStageProps {
  control: PresentationControl;
  fullScreen: FullScreenControl;
}

/** The presenter's own screen as the display. Its left and right thirds change the slide. */
export function PresenterStage({ control, fullScreen }: PresenterStageProps): ReactElement {
  const { t } = useTranslation('projector');
  const { presentation, runCommand } = control;
  const frame = useRenderableFrame(control.frame);
  const controls = (
    <>
      <Text variant="caption" color="on-tonal" className="shrink self-center pl-4 pr-1">
        {t('presenter.tapHint')}
      </Text>
      <IconButton
        icon={presentation.blank ? 'visibility' : 'visibility-off'}
        label={t(presentation.blank ? 'presenter.unblank' : 'presenter.blank')}
        onPress={() => runCommand('blank')}
      />
      <FullScreenButton {...fullScreen} />
    </>
  );

  return (
    <Stage frame={frame} isBlank={presentation.blank} controls={controls}>
      <Pressable
        role="button"
        aria-label={t('presenter.previous')}
        onPress={() => runCommand('previous')}
        className="absolute inset-y-0 left-0 w-1/3"
      />
      <Pressable
        role="button"
        aria-label={t('presenter.next')}
        onPress={() => runCommand('next')}
        className="absolute inset-y-0 right-0 w-1/3"
      />
    </Stage>
  );
}
