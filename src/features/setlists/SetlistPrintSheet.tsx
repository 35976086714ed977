import type { Setlist } from '@stuti/types';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showSnackbar } from '@/components/snackbar-store';
import { useSongs } from '@/services/songs/useSong';
import { PrintSheet } from '../print/PrintSheet';
import { useSetlistSummary } from './useSetlistSummary';

interface SetlistPrintSheetProps {
  setlist: Pick<Setlist, 'name' | 'serviceDate' | 'items'>;
  onClose: () => void;
}

export function SetlistPrintSheet({ setlist, onClose }: SetlistPrintSheetProps): ReactElement {
  const { t } = useTranslation('setlists');
  const songs = useSongs(setlist.items.map(({ songId }) => songId));
  const items = setlist.items.flatMap((item) => {
    const song = songs.get(item.songId);
    return song ? { ...item, song } : [];
  });
  const subtitle = useSetlistSummary({ ...setlist, items });
  const isIncomplete = items.length < setlist.items.length;
  useEffect(() => {
    if (isIncomplete) showSnackbar(t('editor.printIncomplete'));
  }, [isIncomplete, t]);

  return (
    <PrintSheet isOpen title={setlist.name} subtitle={subtitle} items={items} onClose={onClose} />
  );
}
