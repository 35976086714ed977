import type { SongSummary } from '@stuti/types';
import { Link } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useAnnouncement } from '@/components/useAnnouncement';
import { SongRow } from '@/features/search/SongRow';

interface SimilarSongsProps {
  title: string;
  songs: SongSummary[];
  renderAction?: (song: SongSummary) => ReactNode;
}

/** A notice that links to the catalog songs which a submission may repeat. */
export function SimilarSongs({
  title,
  songs,
  renderAction,
}: SimilarSongsProps): ReactElement | null {
  useAnnouncement(songs.length > 0 ? title : undefined);
  if (songs.length === 0) return null;
  return (
    <View role="status" className="gap-2 rounded-card bg-tonal p-2">
      <View className="flex-row items-center gap-3 px-2 py-1">
        <Icon name="info-outline" size={20} color="on-tonal" />
        <Text variant="label" color="on-tonal" className="flex-1">
          {title}
        </Text>
      </View>
      {songs.map((song) => (
        <View key={song.id} className="rounded-card bg-card">
          <Link href={`/song/${song.id}`} push asChild>
            <Touchable className="rounded-card">
              <SongRow song={song} trailing={<Icon name="chevron-right" color="muted" />} />
            </Touchable>
          </Link>
          {renderAction?.(song)}
        </View>
      ))}
    </View>
  );
}
