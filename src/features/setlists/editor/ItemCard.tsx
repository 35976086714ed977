import { formatOrder } from '@stuti/core/setlists/order-text';
import type { SetlistItem } from '@stuti/types';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SongTitle } from '../../search/SongTitle';
import type { SheetOpener } from './sheet-props';
import { useItemSong } from './useItemSong';

interface ItemCardProps {
  setlistId: string;
  item: SetlistItem;
  onOpenSheet: SheetOpener;
}

function DragHandle({ position }: { position: number }): ReactElement {
  return (
    <Sortable.Handle>
      <View
        testID="drag-handle"
        className="min-h-16 min-w-target flex-row items-center justify-center web:cursor-grab web:select-none"
      >
        <Icon name="drag-indicator" size={20} color="outline" />
        <Text variant="small" color="muted">
          {position + 1}
        </Text>
      </View>
    </Sortable.Handle>
  );
}

export function ItemCard({ setlistId, item, onOpenSheet }: ItemCardProps): ReactElement {
  const { t } = useTranslation('setlists');
  const { song, title, keyLabel } = useItemSong(item);
  const openSong = (): void =>
    router.push(`/song/${item.songId}?setlist=${setlistId}&item=${item.id}`);

  return (
    <View testID="setlist-item" className="flex-row items-center rounded-card bg-card shadow-card">
      <DragHandle position={item.position} />
      <Touchable
        onPress={openSong}
        className="min-h-16 flex-1 justify-center gap-0.5 rounded-card px-1 py-3"
      >
        {song ? <SongTitle song={song} /> : <Text color="muted">{title}</Text>}
        {item.order.length > 0 && (
          <Text variant="caption" face="sansBold" color="muted" className="tracking-widest">
            {formatOrder(item.order)}
          </Text>
        )}
        {item.note ? (
          <Text variant="small" face="serifItalic" color="muted" numberOfLines={2}>
            {item.note}
          </Text>
        ) : null}
      </Touchable>
      {keyLabel && (
        <Touchable
          aria-label={t('item.keyLabel', { title, key: keyLabel })}
          onPress={() => onOpenSheet('key', item.id)}
          className="min-h-target min-w-target items-center justify-center rounded-full"
        >
          <View className="min-h-9 min-w-10 items-center justify-center rounded-full bg-tonal px-2">
            <Text variant="label" color="on-tonal">
              {keyLabel}
            </Text>
          </View>
        </Touchable>
      )}
      <IconButton
        icon="tune"
        color="muted"
        label={t('item.options', { title })}
        onPress={() => onOpenSheet('item', item.id)}
      />
    </View>
  );
}
