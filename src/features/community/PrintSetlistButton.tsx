import type { SharedSetlist } from '@stuti/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { SetlistPrintSheet } from '@/features/setlists/SetlistPrintSheet';
import { useSongs } from '@/services/songs/useSong';
import { listAvailableSongIds } from './shared-items';

export function PrintSetlistButton({ setlist }: { setlist: SharedSetlist }): ReactElement {
  const { t } = useTranslation('print');
  const [isOpen, setIsOpen] = useState(false);
  // Loaded in advance, so that the print sheet opens with every song.
  useSongs(listAvailableSongIds(setlist));
  return (
    <>
      <IconButton
        icon="print"
        label={t('title')}
        disabled={setlist.items.length === 0}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SetlistPrintSheet setlist={setlist} onClose={() => setIsOpen(false)} />}
    </>
  );
}
