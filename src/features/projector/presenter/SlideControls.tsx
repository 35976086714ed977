import { applySlideCommand, type SlideCommand } from '@stuti/core/projector/slide-command';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import type { PresentationControl } from './usePresentation';

export function SlideControls({ control }: { control: PresentationControl }): ReactElement {
  const { t } = useTranslation('projector');
  const { presentation, songs, runCommand } = control;
  const hasEffect = (command: SlideCommand): boolean =>
    applySlideCommand(presentation, songs, command) !== presentation;
  return (
    <View className="w-full max-w-form flex-row items-center justify-between gap-3 self-center">
      <IconButton
        icon="chevron-left"
        size="large"
        variant="tonal"
        label={t('presenter.previous')}
        disabled={!hasEffect('previous')}
        onPress={() => runCommand('previous')}
      />
      <Button
        icon={presentation.blank ? 'visibility' : 'visibility-off'}
        variant={presentation.blank ? 'filled' : 'outlined'}
        label={t(presentation.blank ? 'presenter.unblank' : 'presenter.blank')}
        onPress={() => runCommand('blank')}
        className="shrink"
      />
      <IconButton
        icon="chevron-right"
        size="large"
        variant="filled"
        label={t('presenter.next')}
        disabled={!hasEffect('next')}
        onPress={() => runCommand('next')}
        className="min-w-24"
      />
    </View>
  );
}
