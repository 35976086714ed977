import type { SharedSetlistItem, SongSummary } from '@stuti/types';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SongTitle } from '@/features/search/SongTitle';
import { formatOrderLabel } from '@/features/song/song-labels';
import { useKeyLabel } from '@/features/song/useKeyLabel';
import { getItemKey } from './shared-items';
import type { SharedSetlistParams } from './useSharedSetlist';

interface SharedItemRowProps {
  item: SharedSetlistItem;
  /** Lets the song screen step through the setlist. Without them, the song opens alone. */
  setlistParams?: SharedSetlistParams;
}

function ItemKey({ songKey }: { songKey: string }): ReactElement {
  const { t } = useTranslation('song');
  const getKeyLabel = useKeyLabel();
  const keyLabel = getKeyLabel(songKey);
  return (
    <View
      role="img"
      aria-label={t('key.named', { key: keyLabel })}
      className="min-h-10 min-w-10 items-center justify-center rounded-full bg-tonal px-2"
    >
      <Text variant="label" color="on-tonal">
        {keyLabel}
      </Text>
    </View>
  );
}

function SongItemRow({
  item,
  song,
  setlistParams,
}: SharedItemRowProps & { song: SongSummary }): ReactElement {
  const { t } = useTranslation('song');
  const router = useRouter();
  const key = getItemKey(item);
  const details = [formatOrderLabel(item.order, t), item.note].filter(Boolean).join('\n');

  function openSong(): void {
    const params = setlistParams ? { ...setlistParams, item: item.id } : { key: key ?? undefined };
    router.push({ pathname: `/song/${song.id}`, params });
  }

  return (
    <Touchable
      onPress={openSong}
      className="min-h-16 flex-row items-center gap-3 rounded-card px-4 py-3"
    >
      <Text face="serif" color="muted" className="min-w-6 text-center">
        {item.position + 1}
      </Text>
      <View className="flex-1 gap-0.5">
        <SongTitle song={song} />
        {details ? (
          <Text variant="small" color="muted">
            {details}
          </Text>
        ) : null}
      </View>
      {key ? <ItemKey songKey={key} /> : null}
    </Touchable>
  );
}

export function SharedItemRow({ item, setlistParams }: SharedItemRowProps): ReactElement {
  const { t } = useTranslation('community');
  if (!item.song) return <ListRow icon="music-off" title={t('setlist.unavailableSong')} />;
  return <SongItemRow item={item} song={item.song} setlistParams={setlistParams} />;
}
