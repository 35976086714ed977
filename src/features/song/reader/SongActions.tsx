import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { useMemberAction } from '@/features/account/useMemberAction';
import { playHaptic } from '@/services/device/haptics';
import { useFavorites } from '@/services/sync/useFavorites';
import type { SheetName } from './reader-types';

interface SongActionsProps {
  songId: string;
  /** Differs from `songId` when the URL names a duplicate that was merged into this song. */
  requestedId: string;
  onOpenSheet: (name: SheetName) => void;
}

export const SongActions = memo(function SongActions({
  songId,
  requestedId,
  onOpenSheet,
}: SongActionsProps): ReactElement {
  const { t } = useTranslation(['song', 'common']);
  const favorites = useFavorites();
  const favoriteId = favorites.isFavorite(requestedId) ? requestedId : songId;
  const isFavorite = favorites.isFavorite(favoriteId);
  const openSetlistSheet = useMemberAction(() => onOpenSheet('setlist'));

  function toggleFavorite(): void {
    favorites.setFavorite(favoriteId, !isFavorite);
    playHaptic(isFavorite ? 'tap' : 'success');
  }

  return (
    <>
      <IconButton icon="format-size" label={t('text.title')} onPress={() => onOpenSheet('text')} />
      <IconButton
        icon={isFavorite ? 'favorite' : 'favorite-border'}
        color={isFavorite ? 'chord' : 'ink'}
        label={isFavorite ? t('actions.removeFavorite') : t('actions.addFavorite')}
        onPress={toggleFavorite}
      />
      <IconButton
        icon="playlist-add"
        label={t('actions.addToSetlist')}
        onPress={openSetlistSheet}
      />
      <IconButton
        icon="more-vert"
        label={t('common:actions.more')}
        onPress={() => onOpenSheet('menu')}
      />
    </>
  );
});
