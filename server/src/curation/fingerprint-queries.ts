import type { Queryable } from '../database/pool';

/** Fingerprints by song id. */
export type Fingerprints = Map<string, number[]>;

export async function saveFingerprints(
  client: Queryable,
  fingerprints: Fingerprints,
): Promise<void> {
  const rows = [...fingerprints].map(([id, hashes]) => ({ id, hashes }));
  await client.query(
    `INSERT INTO song_fingerprints (hash, song_id)
     SELECT unnest(hashes), id FROM json_to_recordset($1) AS song (id uuid, hashes integer[])
     ON CONFLICT DO NOTHING`,
    [JSON.stringify(rows)],
  );
}
