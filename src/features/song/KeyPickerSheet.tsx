import { SEMITONES_PER_OCTAVE } from '@stuti/core/music/pitch';
import { getSemitoneOffset, transposeKey } from '@stuti/core/music/transpose';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { ChoiceTile } from '@/components/ChoiceTile';
import { Sheet } from '@/components/Sheet';
import { useKeyLabel } from './useKeyLabel';

interface KeyPickerSheetProps {
  isOpen: boolean;
  onClose: () => void;
  originalKey: string | null;
  /** Null stands for the original key. */
  value: string | null;
  onChange: (key: string | null) => void;
}

/** The twelve keys from C, in the song's own mode. A song without a key can take either mode. */
function listKeys(originalKey: string | null): string[] {
  return (originalKey ? [originalKey] : ['C', 'Cm']).flatMap((key) =>
    Array.from({ length: SEMITONES_PER_OCTAVE }, (_, index) =>
      transposeKey(key, getSemitoneOffset(key, 'C') + index),
    ),
  );
}

function KeyGrid({ originalKey, value, onChange, onClose }: KeyPickerSheetProps): ReactElement {
  const { t } = useTranslation('song');
  const getKeyLabel = useKeyLabel();
  const originalLabel = originalKey && getKeyLabel(originalKey);
  const selectedLabel = value ? getKeyLabel(value) : originalLabel;

  function selectKey(key: string | null): void {
    onChange(key);
    onClose();
  }

  return (
    <>
      <View className="-m-1 flex-row flex-wrap">
        {listKeys(originalKey).map((key) => {
          const label = getKeyLabel(key);
          return (
            <View key={key} className="w-1/4 p-1">
              <ChoiceTile
                label={label}
                isSelected={label === selectedLabel}
                onPress={() => selectKey(label === originalLabel ? null : key)}
                maxFontSizeMultiplier={1.5}
              />
            </View>
          );
        })}
      </View>
      <Button
        variant="text"
        icon="restart-alt"
        label={originalLabel ? t('key.useOriginal', { key: originalLabel }) : t('key.none')}
        onPress={() => selectKey(null)}
      />
    </>
  );
}

export function KeyPickerSheet(props: KeyPickerSheetProps): ReactElement {
  const { t } = useTranslation('song');
  return (
    <Sheet title={t('key.choose')} isOpen={props.isOpen} onClose={props.onClose}>
      <KeyGrid {...props} />
    </Sheet>
  );
}
