import { MAX_SONGS_PER_HASH } from '@stuti/core/curation/find-candidates';
import { createFingerprint } from '@stuti/core/curation/fingerprint';
import { SongProfile } from '@stuti/core/curation/song-profile';
import type { Song } from '@stuti/types';
import type { Queryable } from '../database/pool';

interface Fingerprint {
  songId: string;
  hashes: number[];
}

export function getFingerprint(song: Song): Fingerprint {
  return { songId: song.id, hashes: createFingerprint(new SongProfile(song)) };
}

export async function saveFingerprints(
  client: Queryable,
  fingerprints: Fingerprint[],
): Promise<void> {
  await client.query(
    `INSERT INTO song_fingerprints (hash, song_id)
     SELECT unnest(hashes), "songId"
     FROM json_to_recordset($1) AS fingerprint ("songId" uuid, hashes integer[])
     ON CONFLICT DO NOTHING`,
    [JSON.stringify(fingerprints)],
  );
}

export async function deleteFingerprint(
  client: Queryable,
  { songId, hashes }: Fingerprint,
): Promise<void> {
  await client.query('DELETE FROM song_fingerprints WHERE hash = ANY ($1) AND song_id = $2', [
    hashes,
    songId,
  ]);
}

export async function findSongIdsByHash(
  client: Queryable,
  hashes: number[],
): Promise<Map<number, string[]>> {
  const { rows } = await client.query<{ hash: number; songIds: string[] }>(
    `SELECT requested.hash, json_agg(song_id) AS "songIds"
     FROM unnest($1::integer[]) AS requested (hash), LATERAL (
       SELECT song_id FROM song_fingerprints WHERE hash = requested.hash ORDER BY song_id LIMIT $2
     ) AS matches
     GROUP BY requested.hash`,
    [[...new Set(hashes)], MAX_SONGS_PER_HASH],
  );
  return new Map(rows.map(({ hash, songIds }) => [hash, songIds]));
}
