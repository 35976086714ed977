import type { ChordDisplay } from '@stuti/core/music/chord-display';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QueryFallback } from '@/components/QueryFallback';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { updateReaderSettings, useReaderSettings } from '../reader-settings-store';

const INSTRUMENTS = ['guitar', 'piano'] as const;

interface ChordSheetProps {
  /** The chord as the song's body writes it. */
  symbol: string;
  display: ChordDisplay;
  onClose: () => void;
}

export function ChordSheet({ symbol, display, onClose }: ChordSheetProps): ReactElement {
  const { t } = useTranslation('song');
  const instrument = useReaderSettings((settings) => settings.instrument);
  // The shapes are large, so they load on first use. Unlike React.lazy, a query can retry.
  const moduleQuery = useQuery({
    queryKey: ['chord-diagram-module'],
    queryFn: async () => (await import('./ChordDiagram')).ChordDiagram,
    staleTime: Infinity,
  });
  const ChordDiagram = moduleQuery.data;
  const soundingChord = display.getSoundingChord(symbol);
  // A capo changes what the guitarist fingers, and nothing for the pianist.
  const playedChord = instrument === 'guitar' ? display.getShapeChord(symbol) : soundingChord;

  return (
    <Sheet title={playedChord} isOpen onClose={onClose}>
      <SegmentedControl
        label={t('chord.instrument')}
        options={INSTRUMENTS.map((value) => ({ value, label: t(`chord.${value}`) }))}
        value={instrument}
        onChange={(value) => updateReaderSettings({ instrument: value })}
      />
      <View className="min-h-80 justify-center gap-2">
        {ChordDiagram ? (
          <ChordDiagram symbol={playedChord} instrument={instrument} />
        ) : (
          <QueryFallback query={moduleQuery} />
        )}
        {playedChord !== soundingChord && (
          <Text variant="small" color="muted" className="text-center">
            {t('chord.soundsAs', { fret: display.capoFret, chord: soundingChord })}
          </Text>
        )}
      </View>
    </Sheet>
  );
}
