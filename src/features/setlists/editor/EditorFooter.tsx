import { MAX_ITEM_COUNT } from '@stuti/core/setlists/setlist-limits';
import type { Setlist } from '@stuti/types';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';

export function EditorFooter({
  setlist,
  onAddSong,
}: {
  setlist: Setlist;
  /** Omitted when search is already open beside the setlist. */
  onAddSong?: () => void;
}): ReactElement {
  const { t } = useTranslation(['setlists', 'sync']);
  const isEmpty = setlist.items.length === 0;
  const isFull = setlist.items.length >= MAX_ITEM_COUNT;
  return (
    <>
      {isFull && (
        <Text variant="small" color="muted" className="text-center">
          {t('sync:errors.setlist_full')}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        {onAddSong && (
          <Button
            variant={isEmpty ? 'filled' : 'tonal'}
            icon="add"
            label={t('editor.addSong')}
            disabled={isFull}
            onPress={onAddSong}
            className="grow"
          />
        )}
        {(!isEmpty || !onAddSong) && (
          <Button
            disabled={isEmpty}
            icon="slideshow"
            label={t('editor.present')}
            onPress={() => router.push(`/present?setlist=${setlist.id}`)}
            className="grow"
          />
        )}
      </View>
    </>
  );
}
