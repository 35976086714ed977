import { createStartPosition } from '@stuti/core/projector/presentation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ListGroup';
import { OptionList } from '@/components/OptionList';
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
      <OptionList
        label={t('order.title')}
        options={presentation.entries.map(({ id, songId }) => ({
          value: id,
          ...getRowText(songId),
        }))}
        value={presentation.position.entryId}
        onChange={(id) => updatePresentation({ position: createStartPosition(id) })}
      />
    </ListGroup>
  );
}
