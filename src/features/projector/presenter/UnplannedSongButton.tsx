import type { SongSummary } from '@stuti/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { showSnackbar } from '@/components/snackbar-store';
import { SongPicker } from '@/features/search/SongPicker';
import type { PresentationControl } from './usePresentation';

export function UnplannedSongButton({
  onAdd,
}: {
  onAdd: PresentationControl['addSong'];
}): ReactElement {
  const { t } = useTranslation('projector');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function addSong({ id, title }: SongSummary, timing: 'now' | 'next'): void {
    onAdd(id, timing);
    setIsPickerOpen(false);
    if (timing === 'next') showSnackbar(t('nextSong', { title }));
  }

  return (
    <>
      <IconButton
        icon="search"
        label={t('presenter.findSong')}
        onPress={() => setIsPickerOpen(true)}
      />
      <SongPicker
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        renderActions={(song) => (
          <>
            <Button
              variant="text"
              label={t('presenter.playNext')}
              onPress={() => addSong(song, 'next')}
            />
            <Button
              variant="tonal"
              label={t('presenter.showNow')}
              onPress={() => addSong(song, 'now')}
            />
          </>
        )}
      />
    </>
  );
}
