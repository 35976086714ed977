import type { SongSummary } from '@stuti/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showSnackbar } from '@/components/snackbar-store';
import { playHaptic } from '@/services/device/haptics';
import { useSetlistActions } from '@/services/sync/useSetlistActions';
import { SongPicker } from '../../search/SongPicker';
import type { EditorSheetProps } from './sheet-props';

export function AddSongSheet({ setlist, onClose }: EditorSheetProps): ReactElement {
  const { t } = useTranslation('setlists');
  const { addItem } = useSetlistActions();

  function addSong({ id, title }: SongSummary): void {
    onClose();
    addItem(setlist.id, { songId: id });
    playHaptic('success');
    showSnackbar(t('item.added', { title }));
  }

  return <SongPicker isOpen onPick={addSong} onClose={onClose} />;
}
