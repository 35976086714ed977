import type { Song } from '@stuti/types';
import type { Queryable } from '../database/pool';

export interface SongWrite extends Song {
  /** The recorded right to publish. When absent, the stored one is kept. */
  permission?: string | null;
  /** Set by imports only. A song saved without it is never overwritten by a later import. */
  importHash?: string;
}

const COLUMNS: [column: string, field: keyof SongWrite, type: string][] = [
  ['title', 'title', 'text'],
  ['alt_titles', 'altTitles', 'text[]'],
  ['language', 'language', 'text'],
  ['artists', 'artists', 'text[]'],
  ['songwriters', 'songwriters', 'text[]'],
  ['year', 'year', 'integer'],
  ['original_key', 'originalKey', 'text'],
  ['capo', 'capo', 'integer'],
  ['time_signature', 'timeSignature', 'text'],
  ['tempo_bpm', 'tempoBpm', 'integer'],
  ['body', 'body', 'text'],
  ['variant_lines', 'variantLines', 'text[]'],
  ['has_chords', 'hasChords', 'boolean'],
  ['section_order', 'order', 'text[]'],
  ['topics', 'topics', 'text[]'],
  ['facets', 'facets', 'jsonb'],
  ['books', 'books', 'jsonb'],
  ['source', 'source', 'text'],
  ['rights', 'rights', 'text'],
  ['copyright', 'copyright', 'text'],
  ['status', 'status', 'text'],
  ['import_hash', 'importHash', 'text'],
];

const UPSERT_STATEMENT = `
  INSERT INTO songs (id, permission, ${COLUMNS.map(([column]) => column).join(', ')})
  SELECT * FROM jsonb_to_recordset($1) AS song (
    id uuid, permission text, ${COLUMNS.map(([, field, type]) => `"${field}" ${type}`).join(', ')}
  )
  ON CONFLICT (id) DO UPDATE SET
    ${COLUMNS.map(([column]) => `${column} = excluded.${column}`).join(', ')},
    permission = coalesce(excluded.permission, songs.permission),
    updated_at = greatest(clock_timestamp(), songs.updated_at + interval '1 millisecond')`;

/**
 * Takes the lock that every write to `songs` holds until its transaction ends. Call it first in
 * a transaction that reads songs and then writes them, in place of SELECT FOR UPDATE.
 */
export async function lockCatalog(client: Queryable): Promise<void> {
  await client.query('SELECT lock_catalog()');
}

/** Inserts or replaces songs with distinct ids. The database sets `updatedAt`. */
export async function saveSongs(queryable: Queryable, songs: SongWrite[]): Promise<void> {
  if (songs.length > 0) await queryable.query(UPSERT_STATEMENT, [JSON.stringify(songs)]);
}
