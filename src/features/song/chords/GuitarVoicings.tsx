import { formatFrets } from '@stuti/core/music/fingering';
import type { GuitarShape } from '@stuti/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { updateReaderSettings, useReaderSettings } from '../reader-settings-store';
import { GuitarDiagram } from './GuitarDiagram';

interface GuitarVoicingsProps {
  shapes: GuitarShape[];
  omittedBass: string | null;
}

export function GuitarVoicings({ shapes, omittedBass }: GuitarVoicingsProps): ReactElement {
  const { t } = useTranslation('song');
  const isLeftHanded = useReaderSettings((settings) => settings.isLeftHanded);
  const [requestedIndex, setRequestedIndex] = useState(0);
  const index = Math.min(requestedIndex, shapes.length - 1);
  const frets = formatFrets(shapes[index]);

  return (
    <View className="items-center">
      <View className="w-full flex-row items-center justify-between">
        <IconButton
          icon="chevron-left"
          variant="tonal"
          label={t('chord.previousVoicing')}
          disabled={index === 0}
          onPress={() => setRequestedIndex(index - 1)}
        />
        <View
          accessible
          role="img"
          aria-label={t('chord.guitarDiagram', { frets })}
          className="h-56 flex-1"
        >
          <GuitarDiagram shape={shapes[index]} isLeftHanded={isLeftHanded} />
        </View>
        <IconButton
          icon="chevron-right"
          variant="tonal"
          label={t('chord.nextVoicing')}
          disabled={index === shapes.length - 1}
          onPress={() => setRequestedIndex(index + 1)}
        />
      </View>
      <Text face="sansBold" className="tracking-[2px]">
        {frets}
      </Text>
      <Text variant="small" color="muted" aria-live="polite" className="mb-1 text-center">
        {t('chord.voicingPosition', { position: index + 1, total: shapes.length })}
      </Text>
      {omittedBass !== null && (
        <Text variant="small" className="text-center">
          {t('chord.omittedBass', { note: omittedBass })}
        </Text>
      )}
      <Chip
        label={t('chord.leftHanded')}
        isSelected={isLeftHanded}
        onPress={() => updateReaderSettings({ isLeftHanded: !isLeftHanded })}
      />
    </View>
  );
}
