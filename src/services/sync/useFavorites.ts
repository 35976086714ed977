import { getFavorites } from '@stuti/core/sync/favorites';
import { useMemo } from 'react';
import { useIsUserDataLoaded, useSyncEngine, useSyncState } from './useSyncEngine';

export interface Favorites {
  /** Newest first. */
  songIds: string[];
  isLoaded: boolean;
  isFavorite(songId: string): boolean;
  setFavorite(songId: string, isFavorite: boolean): void;
}

export function useFavorites(): Favorites {
  const { submitChanges } = useSyncEngine();
  const favorites = useSyncState(({ data }) => data.favorites);
  const isLoaded = useIsUserDataLoaded();
  return useMemo(
    () => ({
      songIds: getFavorites(favorites.values()).map(({ songId }) => songId),
      isLoaded,
      isFavorite: (songId) => favorites.get(songId)?.isFavorite ?? false,
      setFavorite: (songId, isFavorite) =>
        void submitChanges([{ type: 'setFavorite', songId, isFavorite }]),
    }),
    [favorites, isLoaded, submitChanges],
  );
}
