import type { SetlistItem } from '@stuti/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { ThemeSheet } from '@/components/ThemeSheet';
import { useThemeLabel } from '@/components/useThemeLabel';
import { PrintSheet } from '@/features/print/PrintSheet';
import { AddToSetlistSheet } from '@/features/setlists/AddToSetlistSheet';
import { KeyPickerSheet } from '../KeyPickerSheet';
import { useReaderSettings } from '../reader-settings-store';
import { StandToolSwitches } from '../stand/StandToolSwitches';
import { StandSheet } from '../StandSheet';
import { TextSheet } from '../TextSheet';
import type { SongReading } from '../useSongReading';
import { ExportSheet } from './ExportSheet';
import type { SheetName, StandTools } from './reader-types';
import { SongMenuSheet } from './SongMenuSheet';

interface SongSheetProps {
  name: SheetName;
  reading: SongReading;
  item?: SetlistItem;
  tools: StandTools;
  onToolsChange: (tools: StandTools) => void;
  onSheetChange: (name: SheetName | null) => void;
}

/** The one sheet that is open over a song. */
export function SongSheet({
  name,
  reading,
  item,
  tools,
  onToolsChange,
  onSheetChange,
}: SongSheetProps): ReactElement {
  const { t } = useTranslation();
  const themeLabel = useThemeLabel();
  const showsChords = useReaderSettings((settings) => settings.showsChords);
  const { song, display, changedKey } = reading;
  const sheetProps = { isOpen: true, onClose: () => onSheetChange(null) };

  function changeTools(changedTools: StandTools): void {
    onToolsChange(changedTools);
    onSheetChange(null);
  }

  switch (name) {
    case 'text':
      return (
        <TextSheet {...sheetProps} reading={reading}>
          <ListGroup>
            <ListRow
              icon="palette"
              title={t('theme.title')}
              value={themeLabel}
              onPress={() => onSheetChange('theme')}
            />
          </ListGroup>
        </TextSheet>
      );
    case 'theme':
      return <ThemeSheet {...sheetProps} />;
    case 'key':
      return (
        <KeyPickerSheet
          {...sheetProps}
          originalKey={reading.originalKey}
          value={changedKey}
          onChange={reading.setKey}
        />
      );
    case 'stand':
      return (
        <StandSheet {...sheetProps} reading={reading}>
          <StandToolSwitches tools={tools} onChange={changeTools} />
        </StandSheet>
      );
    case 'setlist':
      return <AddToSetlistSheet {...sheetProps} song={song} keyOverride={changedKey} />;
    case 'menu':
      return (
        <SongMenuSheet reading={reading} onOpenSheet={onSheetChange} onClose={sheetProps.onClose} />
      );
    case 'export':
      return <ExportSheet song={song} onClose={sheetProps.onClose} />;
    case 'print':
      return (
        <PrintSheet
          {...sheetProps}
          title={song.title}
          items={[{ song, display, order: item?.order, note: item?.note }]}
          initialScript={reading.script}
          initialShowsChords={showsChords}
        />
      );
  }
}
