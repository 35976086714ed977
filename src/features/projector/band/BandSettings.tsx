import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { StandSheet } from '@/features/song/StandSheet';
import { TextSheet } from '@/features/song/TextSheet';
import type { SongReading } from '@/features/song/useSongReading';

/** The app bar's buttons for this musician's capo and text settings, with their sheets. */
export function BandSettings({ reading }: { reading: SongReading }): ReactElement {
  const { t } = useTranslation('song');
  const [openSheet, setOpenSheet] = useState<'stand' | 'text' | null>(null);
  return (
    <>
      {reading.song.hasChords && (
        <IconButton icon="tune" label={t('stand.title')} onPress={() => setOpenSheet('stand')} />
      )}
      <IconButton icon="format-size" label={t('text.title')} onPress={() => setOpenSheet('text')} />
      <StandSheet
        reading={reading}
        isOpen={openSheet === 'stand'}
        onClose={() => setOpenSheet(null)}
      />
      <TextSheet
        reading={reading}
        isOpen={openSheet === 'text'}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
