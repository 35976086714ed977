import { getWrittenCapo } from '@stuti/core/music/capo';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ListGroup';
import { Sheet } from '@/components/Sheet';
import { SwitchRow } from '@/components/SwitchRow';
import { updateReaderSettings, useReaderSettings } from './reader-settings-store';
import { CapoSetting } from './stand/CapoSetting';
import type { SongReading } from './useSongReading';

interface StandSheetProps {
  reading: SongReading;
  isOpen: boolean;
  onClose: () => void;
  /** Further rows of the screen that opens the sheet. */
  children?: ReactNode;
}

export function StandSheet({ reading, isOpen, onClose, children }: StandSheetProps): ReactElement {
  const { t } = useTranslation('song');
  const isNashville = useReaderSettings((settings) => settings.isNashville);
  const { chordSymbols, display } = reading;
  return (
    <Sheet title={t('stand.title')} isOpen={isOpen} onClose={onClose}>
      {display && chordSymbols.length > 0 && (
        <>
          <CapoSetting
            chordSymbols={chordSymbols}
            display={display}
            writtenFret={getWrittenCapo(reading.song.capo, reading.semitones)}
            onChange={reading.setCapoFret}
          />
          <ListGroup>
            <SwitchRow
              icon="tag"
              title={t('stand.nashville')}
              subtitle={t('stand.nashvilleHint')}
              value={isNashville}
              onChange={(value) => updateReaderSettings({ isNashville: value })}
            />
          </ListGroup>
        </>
      )}
      {children}
    </Sheet>
  );
}
