import { getFavorites } from '@stuti/core/sync/favorites';
import type { Favorite, SyncedFavorite } from '@stuti/types';
import type { Queryable } from '../database/pool';
import type { UserTransaction } from './revisions';

export const FAVORITE_COLUMNS =
  'song_id AS "songId", is_favorite AS "isFavorite", updated_at_ms AS "updatedAt"';

/** Newest first. */
export async function listFavorites(queryable: Queryable, userId: string): Promise<Favorite[]> {
  const { rows } = await queryable.query<SyncedFavorite>(
    `SELECT ${FAVORITE_COLUMNS} FROM favorites WHERE user_id = $1`,
    [userId],
  );
  return getFavorites(rows);
}

export async function loadFavoriteRecords(
  { client, userId }: UserTransaction,
  songIds: string[],
): Promise<SyncedFavorite[]> {
  if (songIds.length === 0) return [];
  const { rows } = await client.query<SyncedFavorite>(
    `SELECT ${FAVORITE_COLUMNS} FROM favorites WHERE user_id = $1 AND song_id = ANY($2)`,
    [userId, songIds],
  );
  return rows;
}

export async function saveFavoriteRecords(
  { client, userId, revision }: UserTransaction,
  favorites: SyncedFavorite[],
): Promise<void> {
  if (favorites.length === 0) return;
  await client.query(
    `INSERT INTO favorites (user_id, song_id, is_favorite, updated_at_ms, revision)
     SELECT $1, favorite.*, $2
     FROM json_to_recordset($3) AS favorite ("songId" uuid, "isFavorite" boolean, "updatedAt" bigint)
     ON CONFLICT (user_id, song_id) DO UPDATE SET is_favorite = excluded.is_favorite,
       updated_at_ms = excluded.updated_at_ms, revision = excluded.revision`,
    [userId, revision, JSON.stringify(favorites)],
  );
}
