import type { Song } from '@stuti/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { getDisplayTitles } from '@/features/song/song-titles';
import { SongChart } from '@/features/song/SongChart';
import { useKeySummary } from '@/features/song/useKeySummary';
import { useSongReading, type SongReading } from '@/features/song/useSongReading';
import type { DisplayFrame } from '../display-frame';

function UpcomingSong({ song, state }: { song: Song; state: DisplayFrame['state'] }): ReactElement {
  const { t } = useTranslation('projector');
  const reading = useSongReading(song, { key: state.nextSongKey });
  const keySummary = useKeySummary(reading.display);
  return (
    <View className="gap-3 border-t border-border pt-3">
      <View>
        <Text variant="label">
          {t('nextSong', { title: getDisplayTitles(song, reading.script).title })}
        </Text>
        {keySummary ? (
          <Text variant="small" color="muted">
            {keySummary}
          </Text>
        ) : null}
      </View>
      {state.nextSectionIndex === null && (
        <SongChart reading={reading} sectionIndexes={[state.nextSongSectionIndex ?? 0]} />
      )}
    </View>
  );
}

/** The next section, and the next song. That song's opening appears during the last section. */
export function UpcomingChart({
  frame,
  reading,
}: {
  frame: DisplayFrame;
  reading: SongReading;
}): ReactElement {
  const { t } = useTranslation('projector');
  const { state, nextSong } = frame;
  const isEnd = state.nextSectionIndex === null && state.nextSongId === null;
  return (
    <View role="group" aria-label={t('presenter.upNext')} className="gap-3">
      <Text variant="subtitle" color="muted">
        {t(isEnd ? 'end' : 'presenter.upNext')}
      </Text>
      {state.nextSectionIndex !== null && (
        <SongChart reading={reading} sectionIndexes={[state.nextSectionIndex]} />
      )}
      {nextSong && <UpcomingSong song={nextSong} state={state} />}
    </View>
  );
}
