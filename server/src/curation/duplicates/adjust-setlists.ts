import { isDeepStrictEqual } from 'node:util';
import {
  adjustArrangement,
  type Arrangement,
  type SongReplacement,
} from '@stuti/core/curation/adjust-setlist-item';
import type { Queryable } from '../../database/pool';
import { markSetlistChanged } from '../../user-data/setlist-writes';

interface ItemRow extends Arrangement {
  setlistId: string;
  id: string;
  songId: string;
}

/** Maps each of `songIds`, and each song that was merged into it, to that id. */
async function findAliases(client: Queryable, songIds: string[]): Promise<Map<string, string>> {
  const { rows } = await client.query<{ aliasId: string; songId: string }>(
    `WITH RECURSIVE aliases ("aliasId", "songId") AS (
       SELECT id, id FROM unnest($1::uuid[]) AS id
       UNION ALL
       SELECT duplicate_id, "songId" FROM aliases JOIN song_merges ON kept_id = "aliasId"
     )
     SELECT * FROM aliases`,
    [songIds],
  );
  return new Map(rows.map(({ aliasId, songId }) => [aliasId, songId]));
}

/** Lists the setlist items that show one of `songIds`. */
async function listItems(client: Queryable, songIds: string[]): Promise<ItemRow[]> {
  // In one statement, the planner overestimates the recursive query and scans all setlist items.
  const songIdsByAlias = await findAliases(client, songIds);
  const { rows } = await client.query<ItemRow>(
    `SELECT setlist_id AS "setlistId", id, song_id AS "songId", key_override AS "keyOverride",
       section_order AS "order"
     FROM setlist_items WHERE song_id = ANY ($1)`,
    [[...songIdsByAlias.keys()]],
  );
  return rows.map((row) => ({ ...row, songId: songIdsByAlias.get(row.songId)! }));
}

/**
 * Keeps the key and the section order of each setlist item whose song is replaced.
 * No replaced song may be merged into another replaced song at the time of the call.
 */
export async function adjustSetlists(
  client: Queryable,
  replacements: SongReplacement[],
): Promise<void> {
  if (replacements.length === 0) return;
  const replacementsBySongId = new Map(
    replacements.map((replacement) => [replacement.songId, replacement]),
  );
  const items = await listItems(client, [...replacementsBySongId.keys()]);
  for (const { setlistId, id, songId, ...item } of items) {
    const adjusted = adjustArrangement(item, replacementsBySongId.get(songId)!);
    if (isDeepStrictEqual(adjusted, item)) continue;
    // This locks the owner's revision first, as the owner's own writes do.
    await markSetlistChanged(client, setlistId);
    await client.query(
      `UPDATE setlist_items SET key_override = $3, section_order = $4
       WHERE setlist_id = $1 AND id = $2
         AND key_override IS NOT DISTINCT FROM $5 AND section_order = $6`,
      [setlistId, id, adjusted.keyOverride, adjusted.order, item.keyOverride, item.order],
    );
  }
}
