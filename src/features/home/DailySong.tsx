import { getLyricLines } from '@stuti/core/chart/lyrics';
import type { SongSummary } from '@stuti/types';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { usePreferredListing } from '@/features/browse/usePreferredListing';
import { SongText } from '@/features/search/SongText';
import { SongTitle } from '@/features/search/SongTitle';
import { useSongPages } from '@/features/search/useCatalogQueries';
import { usePreferences } from '@/services/preferences/preferences-store';
import { useSong } from '@/services/songs/useSong';
import { getDailySongPosition, type SongPosition } from './daily-song';
import { Rosette } from './Rosette';

const EXCERPT_LINE_COUNT = 2;
const CARD_CLASS_NAME = 'min-h-44 rounded-sheet';

/** Holds the card's space, so the sections below do not move under a finger when it loads. */
function CardPlaceholder(): ReactElement {
  return <View className={`${CARD_CLASS_NAME} bg-tonal`} />;
}

function DailySongCard({ song }: { song: SongSummary }): ReactElement {
  const { t } = useTranslation('home');
  const body = useSong(song.id).data?.body ?? '';
  const excerpt = getLyricLines(body).slice(0, EXCERPT_LINE_COUNT).join('\n');

  return (
    <Touchable
      onPress={() => router.push(`/song/${song.id}`)}
      className={`${CARD_CLASS_NAME} justify-between gap-4 overflow-hidden bg-primary p-5`}
    >
      <Rosette />
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="eyebrow" color="on-primary" className="shrink">
          {t('dailySong')}
        </Text>
        <Icon name="arrow-forward" size={20} color="on-primary" />
      </View>
      <View className="gap-1.5">
        <SongTitle song={song} variant="title" color="on-primary" />
        <SongText
          text={excerpt}
          language={song.language}
          variant="tagline"
          color="on-primary"
          numberOfLines={2}
        />
      </View>
    </Touchable>
  );
}

function SongAtPosition({ language, page, index }: SongPosition): ReactElement | null {
  const { data, isPending } = useSongPages({ lang: [language], sort: 'title', page });
  if (isPending) return <CardPlaceholder />;
  const song = data?.pages[0].items[index];
  return song ? <DailySongCard song={song} /> : null;
}

export function DailySong({ today }: { today: Date }): ReactElement | null {
  const { i18n } = useTranslation();
  const songLanguages = usePreferences((preferences) => preferences.songLanguages);
  const { data: listing, isPending } = usePreferredListing();
  if (isPending) return <CardPlaceholder />;

  const languageCodes = songLanguages.length > 0 ? songLanguages : [i18n.language];
  const position = getDailySongPosition(listing?.languages ?? [], languageCodes, today);
  return position && <SongAtPosition key={`${position.language}:${position.page}`} {...position} />;
}
