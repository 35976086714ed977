import { createStartPosition } from '@stuti/core/projector/presentation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListGroup } from '@/components/ListGroup';
import { OptionRow } from '@/components/OptionRow';
import type { PresentationControl } from './usePresentation';

export function RunningOrder({ control }: { control: PresentationControl }): ReactElement | null {
  const { t } = useTranslation('projector');
  const { presentation, songs, updatePresentation } = control;
  if (presentation.entries.length < 2) return null;

  function getSongLabel(songId: string): string {
    return songs.get(songId)?.title ?? t(songs.has(songId) ? 'order.removed' : 'order.notLoaded');
  }

  return (
    <ListGroup title={t('order.title')}>
      <View role="radiogroup" aria-label={t('order.title')}>
        {presentation.entries.map(({ id, songId }) => (
          <OptionRow
            key={id}
            label={getSongLabel(songId)}
            isSelected={id === presentation.position.entryId}
            onPress={() => updatePresentation({ position: createStartPosition(id) })}
          />
        ))}
      </View>
    </ListGroup>
  );
}
