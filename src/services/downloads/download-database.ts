import type { Song, SongChanges } from '@stuti/types';
import type { SQLiteDatabase } from 'expo-sqlite';

export type DownloadDatabase = Pick<
  SQLiteDatabase,
  'execAsync' | 'runAsync' | 'getAllAsync' | 'withTransactionAsync'
>;

export interface StoredLanguage {
  language: string;
  cursor: number;
  songCount: number;
  /** The first download reached its end. An interrupted update does not reset this. */
  isComplete: boolean;
}

export async function createTables(database: DownloadDatabase): Promise<void> {
  // Pages are large because each page that a browser reads or writes is a slow call.
  await database.execAsync(`
    PRAGMA page_size = 65536;
    PRAGMA auto_vacuum = INCREMENTAL;
    CREATE TABLE IF NOT EXISTS languages (
      language TEXT PRIMARY KEY, cursor TEXT NOT NULL, is_complete INTEGER NOT NULL
    );
    CREATE TABLE IF NOT EXISTS songs (id TEXT PRIMARY KEY, language TEXT NOT NULL, json TEXT NOT NULL);
    CREATE INDEX IF NOT EXISTS songs_language_index ON songs (language);
    CREATE TABLE IF NOT EXISTS index_snapshot (
      version INTEGER NOT NULL, json TEXT NOT NULL, bytes BLOB NOT NULL
    );
    PRAGMA user_version = 1;
  `);
}

export async function listLanguages(database: DownloadDatabase): Promise<StoredLanguage[]> {
  const rows = await database.getAllAsync<StoredLanguage>(
    `SELECT language, cursor, is_complete AS isComplete,
       (SELECT count(*) FROM songs WHERE songs.language = languages.language) AS songCount
     FROM languages ORDER BY language`,
  );
  return rows.map((row) => ({
    ...row,
    cursor: Number(row.cursor),
    isComplete: Boolean(row.isComplete),
  }));
}

async function querySongs(
  database: DownloadDatabase,
  condition: string,
  values: (string | number)[],
): Promise<Song[]> {
  const rows = await database.getAllAsync<{ json: string }>(
    `SELECT json FROM songs WHERE ${condition}`,
    values,
  );
  return rows.map((row) => JSON.parse(row.json));
}

export function findSongs(database: DownloadDatabase, ids: string[]): Promise<Song[]> {
  return querySongs(database, 'id IN (SELECT value FROM json_each(?))', [JSON.stringify(ids)]);
}

export function listSongsAfter(
  database: DownloadDatabase,
  id: string,
  limit: number,
): Promise<Song[]> {
  return querySongs(database, 'id > ? ORDER BY id LIMIT ?', [id, limit]);
}

export async function writeChanges(
  database: DownloadDatabase,
  language: string,
  changes: SongChanges,
): Promise<void> {
  // A song that moved to another downloaded language may be stored there already, and stays.
  await database.runAsync(
    'DELETE FROM songs WHERE language = ? AND id IN (SELECT value FROM json_each(?))',
    [language, JSON.stringify(changes.removedIds)],
  );
  await database.runAsync(
    `INSERT OR REPLACE INTO songs SELECT value ->> 'id', ?, value FROM json_each(?)`,
    [language, JSON.stringify(changes.songs)],
  );
  await database.runAsync(
    `INSERT INTO languages VALUES (?, ?, ?) ON CONFLICT (language) DO UPDATE
     SET cursor = excluded.cursor, is_complete = is_complete OR excluded.is_complete`,
    [language, String(changes.cursor), Number(!changes.hasMore)],
  );
}

export async function deleteLanguage(database: DownloadDatabase, language: string): Promise<void> {
  await database.runAsync('DELETE FROM songs WHERE language = ?', [language]);
  await database.runAsync('DELETE FROM languages WHERE language = ?', [language]);
}
