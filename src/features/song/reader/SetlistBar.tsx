import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { usePreferences } from '@/services/preferences/preferences-store';
import { useSongs } from '@/services/songs/useSong';
import { getDisplayTitles } from '../song-titles';
import type { SetlistPosition } from './useSetlistPosition';

export const SetlistBar = memo(function SetlistBar({
  setlist,
  index,
  openAdjacentSong,
}: SetlistPosition): ReactElement {
  const { t } = useTranslation('song');
  const script = usePreferences((preferences) => preferences.lyricScript);
  const nextItem = setlist.items.at(index + 1);
  const [nextSong] = useSongs(nextItem ? [nextItem.songId] : []).values();
  return (
    <View className="-mx-3 -my-2 flex-row items-center">
      <IconButton
        icon="chevron-left"
        label={t('setlist.previous')}
        disabled={index === 0}
        onPress={() => openAdjacentSong(-1)}
      />
      <View className="flex-1">
        <Text variant="label" numberOfLines={1} className="text-center">
          {t('setlist.position', {
            position: index + 1,
            total: setlist.items.length,
            name: setlist.name,
          })}
        </Text>
        {nextSong && (
          <Text variant="caption" color="muted" numberOfLines={1} className="text-center">
            {t('setlist.upNext', { title: getDisplayTitles(nextSong, script).title })}
          </Text>
        )}
      </View>
      <IconButton
        icon="chevron-right"
        label={t('setlist.next')}
        disabled={!nextItem}
        onPress={() => openAdjacentSong(1)}
      />
    </View>
  );
});
