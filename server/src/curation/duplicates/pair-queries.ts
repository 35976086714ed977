import type { DoubtfulPair } from '@stuti/core/curation/plan-merges';
import type { DoubtReason, DuplicatePair, Page } from '@stuti/types';
import type { Database, Queryable } from '../../database/pool';
import { queryPage } from '../../database/query-page';
import { createNotFoundError } from '../../http/http-error';
import { findStoredSongs } from '../editor-song-queries';

interface PairRow {
  id: string;
  reason: DoubtReason;
  songIds: [string, string];
}

const PAIR_COLUMNS =
  'duplicate_pairs.id, reason, ARRAY[first_song_id, second_song_id] AS "songIds"';

/** A pair awaits an editor only while both of its songs are published. */
const PENDING_PAIRS = `
  FROM duplicate_pairs
  JOIN songs AS first_song ON first_song.id = first_song_id
  JOIN songs AS second_song ON second_song.id = second_song_id
  WHERE reason IS NOT NULL AND first_song.status = 'published' AND second_song.status = 'published'`;

const PAIR_KEY = '(least(first_song_id, second_song_id), greatest(first_song_id, second_song_id))';

export async function listPendingPairs(
  database: Database,
  page: number,
): Promise<Page<DuplicatePair>> {
  const query = { columns: PAIR_COLUMNS, source: PENDING_PAIRS, order: 'similarity DESC, id' };
  const { items, total } = await queryPage<PairRow>(database, query, page);
  const storedSongs = await findStoredSongs(
    database,
    items.flatMap(({ songIds }) => songIds),
  );
  const pairs = items.flatMap(({ id, reason, songIds }): DuplicatePair[] => {
    const [first, second] = songIds.map((songId) => storedSongs.get(songId)?.song);
    return first && second ? [{ id, reason, songs: [first, second] }] : [];
  });
  return { items: pairs, total, page };
}

export async function countPendingPairs(database: Queryable): Promise<number> {
  const { rows } = await database.query<{ count: number }>(`SELECT count(*) ${PENDING_PAIRS}`);
  return rows[0].count;
}

export async function getPendingPair(client: Queryable, pairId: string): Promise<PairRow> {
  const { rows } = await client.query<PairRow>(
    `SELECT ${PAIR_COLUMNS} ${PENDING_PAIRS} AND duplicate_pairs.id = $1`,
    [pairId],
  );
  if (rows.length === 0) throw createNotFoundError('Pair');
  return rows[0];
}

/** The pairs that an editor kept apart, and that hold one of the songs. */
export async function listDistinctPairs(client: Queryable, songIds: string[]): Promise<PairRow[]> {
  const { rows } = await client.query<PairRow>(
    `SELECT ${PAIR_COLUMNS} FROM duplicate_pairs
     WHERE reason IS NULL AND (first_song_id = ANY ($1) OR second_song_id = ANY ($1))`,
    [songIds],
  );
  return rows;
}

export async function saveDoubtfulPairs(client: Queryable, pairs: DoubtfulPair[]): Promise<void> {
  await client.query(
    `INSERT INTO duplicate_pairs (first_song_id, second_song_id, reason, similarity)
     SELECT * FROM json_to_recordset($1)
       AS pair ("firstSongId" uuid, "secondSongId" uuid, reason text, similarity real)
     ON CONFLICT DO NOTHING`,
    [JSON.stringify(pairs)],
  );
}

export async function saveDistinctPair(
  client: Queryable,
  songIds: [string, string],
): Promise<void> {
  await client.query(
    `INSERT INTO duplicate_pairs (first_song_id, second_song_id) VALUES ($1, $2)
     ON CONFLICT ${PAIR_KEY} DO UPDATE SET reason = NULL`,
    songIds,
  );
}

/** Gives each kept song the pending and the decided pairs of the duplicates just merged into it. */
export async function inheritPairs(client: Queryable, duplicateIds: string[]): Promise<void> {
  await client.query(
    `INSERT INTO duplicate_pairs (first_song_id, second_song_id, reason, similarity)
     SELECT * FROM (
       SELECT (SELECT coalesce(merged_into_id, id) FROM songs WHERE id = first_song_id) AS first_id,
         (SELECT coalesce(merged_into_id, id) FROM songs WHERE id = second_song_id) AS second_id,
         reason, similarity
       FROM duplicate_pairs WHERE first_song_id = ANY ($1) OR second_song_id = ANY ($1)
     ) AS pairs
     WHERE first_id <> second_id
     ON CONFLICT DO NOTHING`,
    [duplicateIds],
  );
}
