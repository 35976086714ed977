import { createStartPosition } from '@stuti/core/projector/presentation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListGroup } from '@/components/ListGroup';
import { OptionRow } from '@/components/OptionRow';
import { getDisplayTitles } from '@/features/song/song-titles';
import type { PresentationControl } from './usePresentation';

export function RunningOrder({ control }: { control: PresentationControl }): ReactElement | null {
  const { t } = useTranslation('projector');
  const { presentation, songs, updatePresentation } = control;
  if (presentation.entries.length < 2) return null;

  function getRowText(songId: string): { label: string; description?: string } {
    const song = songs.get(songId);
    if (!song) return { label: t(song === null ? 'order.removed' : 'order.notLoaded') };
    const { title, latinTitle } = getDisplayTitles(song, presentation.script);
    return { label: title, description: latinTitle ?? undefined };
  }

  return (
    <ListGroup title={t('order.title')}>
      <View role="radiogroup" aria-label={t('order.title')}>
        {presentation.entries.map(({ id, songId }) => (
          <OptionRow
            key={id}
            {...getRowText(songId)}
            isSelected={id === presentation.position.entryId}
            onPress={() => updatePresentation({ position: createStartPosition(id) })}
          />
        ))}
      </View>
    </ListGroup>
  );
}
