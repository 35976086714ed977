import type { EditorSong, SongSummary } from '@stuti/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { ChangeDialog } from '../ChangeDialog';
import { formatBooks } from '../format-books';

export function MergedSongs({ editorSong }: { editorSong: EditorSong }): ReactElement | null {
  const { song, mergedSongs } = editorSong;
  const { t } = useTranslation('curation');
  const [selectedSong, setSelectedSong] = useState<SongSummary | null>(null);
  if (mergedSongs.length === 0) return null;
  return (
    <ListGroup title={t('separate.group')}>
      {mergedSongs.map((mergedSong) => (
        <ListRow
          key={mergedSong.id}
          title={mergedSong.title}
          subtitle={
            formatBooks(mergedSong) ||
            t(mergedSong.hasChords ? 'song.withChords' : 'song.lyricsOnly')
          }
          trailing={
            <IconButton
              icon="call-split"
              label={t('separate.action', { title: mergedSong.title })}
              onPress={() => setSelectedSong(mergedSong)}
            />
          }
        />
      ))}
      <ChangeDialog
        icon="call-split"
        title={t('separate.title')}
        message={t('separate.message')}
        confirmLabel={t('separate.confirm')}
        successMessage={t('separate.done')}
        isOpen={selectedSong !== null}
        onClose={() => setSelectedSong(null)}
        sendChange={(api) => api.separateSong(song.id, selectedSong!.id)}
      />
    </ListGroup>
  );
}
