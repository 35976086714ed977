import { mergeSongs } from '@stuti/core/curation/merge-songs';
import type { Song } from '@stuti/types';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListGroup } from '@/components/ListGroup';
import { OptionRow } from '@/components/OptionRow';
import { ChartPreview } from '@/features/song-form/ChartPreview';
import { formatBooks } from '../format-books';

interface MergePreviewProps {
  songs: [Song, Song];
  keptIndex: number;
  onChange: (keptIndex: number) => void;
}

export function MergePreview({ songs, keptIndex, onChange }: MergePreviewProps): ReactElement {
  const { t } = useTranslation('curation');
  const merged = useMemo(
    () => mergeSongs(songs[keptIndex], songs[1 - keptIndex]),
    [songs, keptIndex],
  );
  return (
    <>
      <ListGroup title={t('duplicates.keptTitle')}>
        <View role="radiogroup" aria-label={t('duplicates.keptTitle')}>
          {songs.map((song, index) => (
            <OptionRow
              key={song.id}
              label={song.title}
              description={formatBooks(song)}
              isSelected={index === keptIndex}
              onPress={() => onChange(index)}
            />
          ))}
        </View>
      </ListGroup>
      <ChartPreview body={merged.body} language={merged.language} />
    </>
  );
}
