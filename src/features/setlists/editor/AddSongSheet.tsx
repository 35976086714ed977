import type { SongSummary } from '@stuti/types';
import type { ReactElement } from 'react';
import { SongPicker } from '../../search/SongPicker';
import type { EditorSheetProps } from './sheet-props';
import { useAddSong } from './useAddSong';

export function AddSongSheet({ setlist, onClose }: EditorSheetProps): ReactElement {
  const addSong = useAddSong(setlist);

  function pickSong(song: SongSummary): void {
    onClose();
    addSong(song);
  }

  return <SongPicker isOpen onPick={pickSong} onClose={onClose} />;
}
