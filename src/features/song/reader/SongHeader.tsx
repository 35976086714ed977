import { transposeKey } from '@stuti/core/music/transpose';
import { canRomanize } from '@stuti/core/scripts/romanize';
import type { SetlistItem } from '@stuti/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Text } from '@/components/Text';
import { joinDetails } from '@/i18n/join-details';
import { useLanguageName } from '@/i18n/useLanguageName';
import { ChordToggle } from '../ChordToggle';
import { updateReaderSettings, useReaderSettings } from '../reader-settings-store';
import { SongScriptControl } from '../SongScriptControl';
import { formatAuthors, formatKeySummary, formatOrderLabel, formatRhythm } from '../song-labels';
import { useKeyLabel } from '../useKeyLabel';
import type { SongReading } from '../useSongReading';

interface SongHeaderProps {
  reading: SongReading;
  latinTitle: string | null;
  item?: SetlistItem;
}

function setShowsChords(showsChords: boolean): void {
  updateReaderSettings({ showsChords });
}

export function SongHeader({ reading, latinTitle, item }: SongHeaderProps): ReactElement {
  const { t } = useTranslation('song');
  const getLanguageName = useLanguageName();
  const getKeyLabel = useKeyLabel();
  const showsChords = useReaderSettings((settings) => settings.showsChords);
  const { song, originalKey, display } = reading;
  const hasChords = reading.chordSymbols.length > 0;
  const book = song.books.at(0);
  const detailLines = [
    formatAuthors(song, t),
    joinDetails([getLanguageName(song.language), song.year, book && `${book.name} ${book.number}`]),
    joinDetails([
      originalKey && t('key.original', { key: getKeyLabel(originalKey) }),
      originalKey &&
        song.capo &&
        t('capo.written', {
          fret: song.capo,
          shapeKey: getKeyLabel(transposeKey(originalKey, -song.capo)),
        }),
      formatRhythm(song, t),
      formatOrderLabel(item?.order.length ? item.order : song.order, t),
    ]),
  ].filter(Boolean);

  return (
    <View className="-mt-2 mb-2 gap-3">
      <View className="flex-row flex-wrap items-end gap-x-6 gap-y-3">
        <View className="shrink grow-[99] basis-72 gap-0.5">
          {latinTitle !== null && <Text variant="tagline">{latinTitle}</Text>}
          {detailLines.map((line) => (
            <Text key={line} variant="small" color="muted">
              {line}
            </Text>
          ))}
        </View>
        {(hasChords || canRomanize(song.language)) && (
          <View className="shrink grow basis-72">
            {hasChords ? (
              <ChordToggle showsChords={showsChords} onChange={setShowsChords} />
            ) : (
              <SongScriptControl reading={reading} />
            )}
          </View>
        )}
      </View>
      {item?.note ? <Banner icon="sticky-note-2" message={item.note} /> : null}
      {hasChords && showsChords && display && display.capoFret > 0 && (
        <Text variant="label" color="chord">
          {formatKeySummary(display, t)}
        </Text>
      )}
    </View>
  );
}
