import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { SwipeRow } from '@/components/SwipeRow';
import { SongRow } from '../search/SongRow';
import { useSavedSong } from './useSavedSong';

interface SavedSongRowProps {
  songId: string;
  removeIcon: IconName;
  getRemoveLabel: (title: string) => string;
  onRemove: () => void;
}

export function SavedSongRow({
  songId,
  removeIcon,
  getRemoveLabel,
  onRemove,
}: SavedSongRowProps): ReactElement {
  const { song, title } = useSavedSong(songId);
  const openSong = (): void => router.push(`/song/${songId}`);
  return (
    <SwipeRow action={{ icon: removeIcon, label: getRemoveLabel(title), onPress: onRemove }}>
      {song ? (
        <SongRow song={song} onPress={openSong} />
      ) : (
        <ListRow icon="music-note" title={title} onPress={openSong} />
      )}
    </SwipeRow>
  );
}
