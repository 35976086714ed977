import type { ChordShape } from '@stuti/types';
import type { Queryable } from '../database/pool';

/** Reads the whole table, which is small: core matches symbols by their notes, not their text. */
export async function listStoredShapes(database: Queryable): Promise<ChordShape[]> {
  const { rows } = await database.query<{ shape: ChordShape }>(
    `SELECT json_strip_nulls(json_build_object(
       'symbol', symbol, 'instrument', instrument, 'frets', frets,
       'fingers', fingers, 'baseFret', base_fret, 'notes', notes
     )) AS shape
     FROM chord_shapes ORDER BY id`,
  );
  return rows.map((row) => row.shape);
}
