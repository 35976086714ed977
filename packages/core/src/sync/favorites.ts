import type { Favorite, FavoriteChange, SyncEdit, SyncedFavorite } from '@stuti/types';
import type { UserData } from './user-data';

export function applyFavoriteEdit(
  data: UserData,
  { change, updatedAt }: SyncEdit<FavoriteChange>,
): void {
  const { songId, isFavorite } = change;
  if (updatedAt < (data.favorites.get(songId)?.updatedAt ?? 0)) return;
  data.favorites.set(songId, { songId, isFavorite, updatedAt });
}

/** Newest first, without tombstones. */
export function getFavorites(records: Iterable<SyncedFavorite>): Favorite[] {
  return [...records]
    .filter(({ isFavorite }) => isFavorite)
    .sort(
      (left, right) => right.updatedAt - left.updatedAt || (left.songId < right.songId ? -1 : 1),
    )
    .map(({ songId, updatedAt }) => ({ songId, createdAt: new Date(updatedAt).toISOString() }));
}
