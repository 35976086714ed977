import { formatKey } from '@stuti/core/music/key';
import { MAX_TRANSPOSE_SEMITONES } from '@stuti/core/music/transpose';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { playHaptic } from '@/services/device/haptics';

interface TransposeControlsProps {
  currentKey: string;
  semitones: number;
  onChange: (semitones: number) => void;
  onKeyPress: () => void;
}

export function TransposeControls({
  currentKey,
  semitones,
  onChange,
  onKeyPress,
}: TransposeControlsProps): ReactElement {
  const { t } = useTranslation('song');
  const keyLabel = formatKey(currentKey);

  function changeSemitones(value: number): void {
    onChange(value);
    playHaptic('selection');
  }

  return (
    <>
      <IconButton
        icon="remove"
        label={t('key.down')}
        disabled={semitones <= -MAX_TRANSPOSE_SEMITONES}
        onPress={() => changeSemitones(semitones - 1)}
      />
      <Touchable
        aria-label={t('key.named', { key: keyLabel })}
        aria-live="polite"
        onPress={onKeyPress}
        className="h-target min-w-14 items-center justify-center rounded-full bg-tonal"
      >
        <Text face="sansBold" color="on-tonal" maxFontSizeMultiplier={1.4}>
          {keyLabel}
        </Text>
      </Touchable>
      <IconButton
        icon="add"
        label={t('key.up')}
        disabled={semitones >= MAX_TRANSPOSE_SEMITONES}
        onPress={() => changeSemitones(semitones + 1)}
      />
      <IconButton
        icon="restart-alt"
        label={t('key.reset')}
        disabled={semitones === 0}
        onPress={() => changeSemitones(0)}
      />
    </>
  );
}
