import { getInstrumentalSectionIndexes } from '@stuti/core/slides/slide-deck';
import { clsx } from 'clsx';
import { useRouter } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { getDisplayTitles } from '@/features/song/song-titles';
import { SongChart } from '@/features/song/SongChart';
import { useKeySummary } from '@/features/song/useKeySummary';
import { useSongReading } from '@/features/song/useSongReading';
import { useLayout } from '@/theme/useLayout';
import type { DisplayFrame } from '../display-frame';
import { StatusDot } from '../StatusDot';
import { BandSettings } from './BandSettings';
import { UpcomingChart } from './UpcomingChart';

interface BandChartProps {
  code: string;
  frame: DisplayFrame;
  isConnected: boolean;
}

/** The leader's section in the set's key, with this musician's remembered capo and script. */
export function BandChart({ code, frame, isConnected }: BandChartProps): ReactElement {
  const { t } = useTranslation(['projector', 'song']);
  const router = useRouter();
  const { isLandscape } = useLayout();
  const { song, state } = frame;
  const reading = useSongReading(song, { key: state.key });
  const keySummary = useKeySummary(reading.display);
  const scrollRef = useRef<ScrollView>(null);

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [song.id, state.sectionIndex]);

  return (
    <Screen
      title={getDisplayTitles(song, reading.script).title}
      width={isLandscape ? 'full' : 'content'}
      actions={<BandSettings reading={reading} />}
      scrollRef={scrollRef}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-4">
        <Text variant="label" color="primary">
          {keySummary}
        </Text>
        <StatusDot
          label={t(isConnected ? 'status.live' : 'status.reconnecting')}
          isConnected={isConnected}
        />
      </View>
      <View className={clsx('gap-4', isLandscape && 'flex-row items-start')}>
        <Card
          accessibilityLabel={t('band.currentSection')}
          className={clsx('border-2 border-primary', isLandscape && 'flex-1')}
        >
          <SongChart key={song.id} reading={reading} sectionIndexes={[state.sectionIndex]} />
        </Card>
        <View className={clsx('gap-6 px-4', isLandscape && 'flex-1')}>
          <UpcomingChart key={song.id} frame={frame} reading={reading} />
          <SongChart
            reading={reading}
            sectionIndexes={getInstrumentalSectionIndexes(reading.chart)}
          />
        </View>
      </View>
      <Button
        variant="text"
        icon="tv"
        label={t('band.openDisplay')}
        onPress={() => router.replace(`/display/${code}`)}
        className="mt-auto self-center"
      />
    </Screen>
  );
}
