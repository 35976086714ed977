import { canRomanize } from '@stuti/core/scripts/romanize';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Sheet } from '@/components/Sheet';
import { Slider } from '@/components/Slider';
import { Text } from '@/components/Text';
import { updateReaderSettings, useReaderSettings } from './reader-settings-store';
import { SongScriptControl } from './SongScriptControl';
import type { SongReading } from './useSongReading';

const TEXT_SCALE_RANGE = { minimum: 0.7, maximum: 3, step: 0.1 };
const SPACING_SCALE_RANGE = { minimum: 0, maximum: 3, step: 0.25 };

interface TextSheetProps {
  reading: SongReading;
  isOpen: boolean;
  onClose: () => void;
  /** Further rows of the screen that opens the sheet. */
  children?: ReactNode;
}

function formatPercentage(scale: number): string {
  return `${Math.round(scale * 100)}%`;
}

export function TextSheet({ reading, isOpen, onClose, children }: TextSheetProps): ReactElement {
  const { t } = useTranslation('song');
  const { textScale, spacingScale } = useReaderSettings();
  return (
    <Sheet title={t('text.title')} isOpen={isOpen} onClose={onClose}>
      <Slider
        {...TEXT_SCALE_RANGE}
        label={t('text.size')}
        value={textScale}
        valueLabel={formatPercentage(textScale)}
        onChange={(value) => updateReaderSettings({ textScale: value })}
      />
      <Slider
        {...SPACING_SCALE_RANGE}
        label={t('text.spacing')}
        value={spacingScale}
        valueLabel={formatPercentage(spacingScale)}
        onChange={(value) => updateReaderSettings({ spacingScale: value })}
      />
      {canRomanize(reading.song.language) && (
        <View className="gap-2">
          <Text variant="label">{t('script.label')}</Text>
          <SongScriptControl reading={reading} />
        </View>
      )}
      {children}
    </Sheet>
  );
}
