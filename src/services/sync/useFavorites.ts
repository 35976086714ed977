import { getFavorites } from '@stuti/core/sync/favorites';
import { useMemo } from 'react';
import { removeRepeatedSongs, resolveSongId } from '../songs/song-aliases';
import { useSongAliases } from '../songs/useSongAliases';
import { useIsUserDataLoaded, useSyncEngine, useSyncState } from './useSyncEngine';

/** A song and the duplicates that were merged into it count as one favorite. */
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
  const aliases = useSongAliases();
  return useMemo(() => {
    const storedIds = getFavorites(favorites.values()).map(({ songId }) => songId);
    const findStoredIds = (songId: string): string[] =>
      storedIds.filter((id) => resolveSongId(aliases, id) === resolveSongId(aliases, songId));
    return {
      songIds: removeRepeatedSongs(aliases, storedIds, (id) => id),
      isLoaded,
      isFavorite: (songId) => findStoredIds(songId).length > 0,
      setFavorite(songId, isFavorite) {
        const ids = isFavorite ? [songId] : findStoredIds(songId);
        void submitChanges(ids.map((id) => ({ type: 'setFavorite', songId: id, isFavorite })));
      },
    };
  }, [aliases, favorites, isLoaded, submitChanges]);
}
