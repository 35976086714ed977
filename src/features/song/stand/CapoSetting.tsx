import { findEasiestCapo, MAX_CAPO_FRET } from '@stuti/core/music/capo';
import type { ChordDisplay } from '@stuti/core/music/chord-display';
import { transposeKey } from '@stuti/core/music/transpose';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useKeyLabel } from '../useKeyLabel';
import { useKeySummary } from '../useKeySummary';

interface CapoSettingProps {
  chordSymbols: string[];
  display: ChordDisplay;
  /** The fret that gives the shapes of the song's source. */
  writtenFret: number | null;
  onChange: (capoFret: number) => void;
}

export function CapoSetting({
  chordSymbols,
  display,
  writtenFret,
  onChange,
}: CapoSettingProps): ReactElement {
  const { t } = useTranslation('song');
  const getKeyLabel = useKeyLabel();
  const keySummary = useKeySummary(display);
  const { capoFret } = display;
  const easiestFret = findEasiestCapo(chordSymbols.map(display.getSoundingChord));
  const getShapeKey = (fret: number): string =>
    getKeyLabel(transposeKey(display.soundingKey, -fret));

  return (
    <Card className="gap-1">
      <View className="flex-row items-center">
        <Text face="sansBold" className="flex-1">
          {t('capo.title')}
        </Text>
        <IconButton
          icon="remove"
          variant="tonal"
          label={t('capo.lower')}
          disabled={capoFret === 0}
          onPress={() => onChange(capoFret - 1)}
        />
        <Text face="sansBold" className="min-w-10 text-center">
          {capoFret}
        </Text>
        <IconButton
          icon="add"
          variant="tonal"
          label={t('capo.raise')}
          disabled={capoFret === MAX_CAPO_FRET}
          onPress={() => onChange(capoFret + 1)}
        />
      </View>
      <Text variant="small" color="muted" aria-live="polite">
        {keySummary}
      </Text>
      <View className="flex-row flex-wrap gap-x-2">
        {writtenFret !== null && (
          <Chip
            label={t('capo.written', { fret: writtenFret, shapeKey: getShapeKey(writtenFret) })}
            isSelected={capoFret === writtenFret}
            onPress={() => onChange(writtenFret)}
          />
        )}
        {easiestFret !== writtenFret && (
          <Chip
            label={
              easiestFret === 0
                ? t('capo.easiestWithout')
                : t('capo.easiest', { fret: easiestFret, shapeKey: getShapeKey(easiestFret) })
            }
            isSelected={capoFret === easiestFret}
            onPress={() => onChange(easiestFret)}
          />
        )}
      </View>
    </Card>
  );
}
