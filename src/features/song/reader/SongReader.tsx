import { getReadingOrder } from '@stuti/core/chart/section-order';
import type { Song } from '@stuti/types';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/Screen';
import { useLayout } from '@/theme/useLayout';
import { useReaderSettings } from '../reader-settings-store';
import { getDisplayTitles } from '../song-titles';
import { SongChart } from '../SongChart';
import { createScrollController } from '../stand/scroll-controller';
import { StandToolbars } from '../stand/StandToolbars';
import { usePedalKeys } from '../stand/usePedalKeys';
import { useSongReading } from '../useSongReading';
import type { SheetName } from './reader-types';
import { SetlistBar } from './SetlistBar';
import { SongActions } from './SongActions';
import { SongCredits } from './SongCredits';
import { SongHeader } from './SongHeader';
import { SongSheet } from './SongSheet';
import { SongToolbar } from './SongToolbar';
import type { SetlistPosition } from './useSetlistPosition';

interface SongReaderProps {
  song: Song;
  requestedId: string;
  linkKey?: string;
  position: SetlistPosition | null;
}

// Memoized, because the router renders a new screen a second time before it is painted.
export const SongReader = memo(function SongReader({
  song,
  requestedId,
  linkKey,
  position,
}: SongReaderProps): ReactElement {
  const item = position?.item;
  const reading = useSongReading(song, { key: item ? item.keyOverride : linkKey });
  const showsChords = useReaderSettings((settings) => settings.showsChords);
  const { isTablet, isLandscape } = useLayout();
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const [tools, setTools] = useState({ hasAutoscroll: false, hasTempoPulse: false });
  const [controller] = useState(createScrollController);
  const sectionIndexes = useMemo(
    () => getReadingOrder(reading.chart, item?.order ?? []),
    [reading.chart, item?.order],
  );
  usePedalKeys((direction) => {
    if (!controller.turnPage(direction)) position?.openAdjacentSong(direction);
  });
  const { title, latinTitle } = getDisplayTitles(song, reading.script);
  const hasTwoColumns = isTablet && isLandscape && sectionIndexes.length > 1;

  return (
    <Screen
      title={title}
      hasLargeTitle
      width={hasTwoColumns ? 'full' : 'content'}
      backHref={position?.setlistHref}
      scrollRef={controller.attachView}
      scrollProps={controller.scrollProps}
      actions={
        <SongActions songId={song.id} requestedId={requestedId} onOpenSheet={setSheetName} />
      }
      footer={position && <SetlistBar {...position} />}
      floating={
        <View pointerEvents="box-none" className="items-center gap-2">
          <StandToolbars
            tools={tools}
            onChange={setTools}
            controller={controller}
            tempoBpm={song.tempoBpm}
          />
          {!tools.hasAutoscroll && (
            <SongToolbar reading={reading} position={position} onOpenSheet={setSheetName} />
          )}
        </View>
      }
    >
      <SongHeader reading={reading} latinTitle={latinTitle} item={item} />
      <SongChart
        reading={reading}
        showsChords={showsChords}
        sectionIndexes={sectionIndexes}
        columnCount={hasTwoColumns ? 2 : 1}
      />
      <SongCredits song={song} />
      {sheetName && (
        <SongSheet
          name={sheetName}
          reading={reading}
          item={item}
          tools={tools}
          onToolsChange={setTools}
          onSheetChange={setSheetName}
        />
      )}
    </Screen>
  );
});
