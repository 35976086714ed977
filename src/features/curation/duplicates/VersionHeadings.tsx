import type { Song } from '@stuti/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { useLanguageName } from '@/i18n/useLanguageName';
import { formatBooks } from '../format-books';

export function VersionHeadings({ songs }: { songs: Song[] }): ReactElement {
  const { t } = useTranslation('curation');
  const getLanguageName = useLanguageName();
  return (
    <View className="flex-row gap-4">
      {songs.map((song) => {
        const origin = formatBooks(song) || song.songwriters.join(', ') || song.source;
        return (
          <View key={song.id} className="flex-1 gap-1">
            <Text face="serifBold">{song.title}</Text>
            <Text variant="caption" color="muted">
              {`${getLanguageName(song.language)} · ${t(song.hasChords ? 'song.withChords' : 'song.lyricsOnly')}`}
            </Text>
            {origin ? (
              <Text variant="caption" color="muted" numberOfLines={3}>
                {origin}
              </Text>
            ) : null}
          </View>
        );
      })}
    </View>
  );
}
