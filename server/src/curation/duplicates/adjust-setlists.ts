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
  const { rows } = await client.query<ItemRow>(
    `WITH RECURSIVE aliases (song_id, replaced_id) AS (
       SELECT id, id FROM unnest($1::uuid[]) AS id
       UNION ALL
       SELECT duplicate_id, replaced_id FROM aliases JOIN song_merges ON kept_id = song_id
     )
     SELECT setlist_id AS "setlistId", id, replaced_id AS "songId", key_override AS "keyOverride",
       section_order AS "order"
     FROM aliases JOIN setlist_items USING (song_id)`,
    [[...replacementsBySongId.keys()]],
  );
  for (const { setlistId, id, songId, ...item } of rows) {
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
