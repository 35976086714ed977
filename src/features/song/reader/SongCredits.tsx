import type { Song } from '@stuti/types';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { Text } from '@/components/Text';
import { useFacetName } from '@/features/browse/useFacetName';
import { formatRights } from '../song-labels';

/** Adds no language filter, because this song and its hymn book may be in any language. */
function browseSongs(params: { facet: string } | { book: string }): void {
  router.push({ pathname: '/browse/songs', params });
}

export const SongCredits = memo(function SongCredits({ song }: { song: Song }): ReactElement {
  const { t } = useTranslation('song');
  const getFacetName = useFacetName();
  const creditLines = [
    formatRights(song, t),
    song.source && t('about.source', { source: song.source }),
  ].filter(Boolean);

  return (
    <View className="mt-4 gap-1 border-t border-border pt-3">
      {song.books.length + song.facets.length > 0 && (
        <ChipRow isWrapped label={t('about.tags')}>
          {song.books.map(({ name, number }) => (
            <Chip
              key={`${name} ${number}`}
              icon="menu-book"
              label={`${name} ${number}`}
              onPress={() => browseSongs({ book: name })}
            />
          ))}
          {song.facets.map((facet) => (
            <Chip
              key={facet.id}
              label={getFacetName(facet)}
              onPress={() => browseSongs({ facet: facet.slug })}
            />
          ))}
        </ChipRow>
      )}
      {creditLines.map((line) => (
        <Text key={line} variant="caption" color="muted">
          {line}
        </Text>
      ))}
    </View>
  );
});
