import { mergeSongs } from '@stuti/core/curation/merge-songs';
import type { Song } from '@stuti/types';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ListGroup';
import { OptionList } from '@/components/OptionList';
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
        <OptionList
          label={t('duplicates.keptTitle')}
          options={songs.map((song, index) => ({
            value: index,
            label: song.title,
            description: formatBooks(song),
          }))}
          value={keptIndex}
          onChange={onChange}
        />
      </ListGroup>
      <ChartPreview body={merged.body} language={merged.language} />
    </>
  );
}
