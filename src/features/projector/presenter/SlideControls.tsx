import { getNextPosition, getPreviousPosition } from '@stuti/core/projector/running-order';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import type { PresentationControl } from './usePresentation';

export function SlideControls({ control }: { control: PresentationControl }): ReactElement {
  const { t } = useTranslation('projector');
  const { presentation, songs, runCommand } = control;
  return (
    <View className="w-full max-w-form flex-row items-center justify-between gap-3 self-center">
      <IconButton
        icon="chevron-left"
        size="large"
        variant="tonal"
        label={t('presenter.previous')}
        disabled={!getPreviousPosition(presentation, songs)}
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
        disabled={!getNextPosition(presentation, songs)}
        onPress={() => runCommand('next')}
        className="min-w-24"
      />
    </View>
  );
}
