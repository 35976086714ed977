import { toExportRecord } from '@stuti/core/catalog/export-record';
import type { ExportPage, Song, SongRecord } from '@stuti/types';
import { SONG_COLUMNS } from '../catalog/song-queries';
import type { Queryable } from '../database/pool';

const PAGE_SIZE = 1000;
const ID_PREFIX_LENGTH = 4;

/** Yields every song but merged duplicates, a page in memory at a time. */
export async function* streamCatalog(database: Queryable): AsyncGenerator<SongRecord[]> {
  let lastId: string | null = null;
  for (;;) {
    const songs = await listSongsAfter(database, lastId);
    if (songs.length === 0) return;
    yield songs.map(toExportRecord);
    lastId = songs[songs.length - 1].id;
  }
}

export async function getExportPage(database: Queryable, cursor?: string): Promise<ExportPage> {
  const songs = await listSongsAfter(database, cursor ?? null);
  const nextCursor = songs.length === PAGE_SIZE ? songs[PAGE_SIZE - 1].id : null;
  const progress = nextCursor ? estimateProgress(nextCursor) : 1;
  return { songs: songs.map(toExportRecord), nextCursor, progress };
}

async function listSongsAfter(database: Queryable, id: string | null): Promise<Song[]> {
  const { rows } = await database.query<Song>(
    `SELECT ${SONG_COLUMNS} FROM songs
     WHERE merged_into_id IS NULL AND ($1::uuid IS NULL OR id > $1)
     ORDER BY id LIMIT ${PAGE_SIZE}`,
    [id],
  );
  return rows;
}

/** Ids are spread evenly and exported in order, which spares a count of the whole table. */
function estimateProgress(lastId: string): number {
  return parseInt(lastId.slice(0, ID_PREFIX_LENGTH), 16) / 16 ** ID_PREFIX_LENGTH;
}
