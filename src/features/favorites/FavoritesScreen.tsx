import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { showSnackbar } from '@/components/snackbar-store';
import { useFavorites } from '@/services/sync/useFavorites';
import { SavedSongRow } from '../sync/SavedSongRow';
import { SyncButton } from '../sync/SyncButton';
import { SyncNotice } from '../sync/SyncNotice';
import { UserDataList } from '../sync/UserDataList';

export function FavoritesScreen(): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const { songIds, setFavorite } = useFavorites();

  function removeFavorite(songId: string): void {
    setFavorite(songId, false);
    showSnackbar(t('favorites.removed'), {
      label: t('common:actions.undo'),
      onPress: () => setFavorite(songId, true),
    });
  }

  return (
    <Screen
      title={t('favorites.title')}
      backHref="/library"
      width="columns"
      isScrollable={false}
      actions={<SyncButton />}
    >
      <UserDataList
        rows={songIds}
        getRowKey={(songId) => songId}
        renderRow={(songId) => (
          <SavedSongRow
            songId={songId}
            removeIcon="favorite"
            getRemoveLabel={(title) => t('favorites.remove', { title })}
            onRemove={() => removeFavorite(songId)}
          />
        )}
        header={<SyncNotice />}
        empty={
          <EmptyState
            icon="favorite-border"
            title={t('favorites.empty')}
            message={t('favorites.emptyDetail')}
            action={{
              label: t('favorites.findSong'),
              icon: 'search',
              onPress: () => router.navigate('/search'),
            }}
          />
        }
      />
    </Screen>
  );
}
