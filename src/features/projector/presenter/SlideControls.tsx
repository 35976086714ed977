import { applySlideCommand, type SlideCommand } from '@stuti/core/projector/slide-command';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { PresentationControl } from './usePresentation';

/** The label is under the icon, so that it fits between the arrows in any language and text size. */
function BlankButton({
  isBlank,
  onPress,
}: {
  isBlank: boolean;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation('projector');
  const label = t(isBlank ? 'presenter.unblank' : 'presenter.blank');
  const color = isBlank ? 'on-inverse' : 'primary';
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className={clsx(
        'min-h-16 flex-1 items-center justify-center gap-0.5 rounded-full border px-3 py-1',
        isBlank ? 'border-inverse bg-inverse' : 'border-outline bg-transparent',
      )}
    >
      <Icon name={isBlank ? 'visibility' : 'visibility-off'} size={20} color={color} />
      <Text variant="navigation" color={color} className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}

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
      <BlankButton isBlank={presentation.blank} onPress={() => runCommand('blank')} />
      <IconButton
        icon="chevron-right"
        size="large"
        variant="filled"
        label={t('presenter.next')}
        disabled={!hasEffect('next')}
        onPress={() => runCommand('next')}
        className="flex-1"
      />
    </View>
  );
}
