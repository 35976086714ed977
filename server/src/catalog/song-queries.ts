import type { Song } from '@stuti/types';
import type { Queryable } from '../database/pool';
import { formatTimestampSql } from '../database/timestamp-sql';

/** The select list that yields a SongSummary from the table `songs`. */
export const SONG_SUMMARY_COLUMNS = `
  songs.id, songs.title, songs.language, songs.artists, songs.songwriters, songs.year,
  songs.original_key AS "originalKey", songs.books, songs.has_chords AS "hasChords"`;

/** The select list that yields a Song from the table `songs`. */
export const SONG_COLUMNS = `${SONG_SUMMARY_COLUMNS},
  songs.alt_titles AS "altTitles", songs.time_signature AS "timeSignature",
  songs.tempo_bpm AS "tempoBpm", songs.body, songs.section_order AS "order", songs.topics,
  songs.capo, songs.variant_lines AS "variantLines",
  songs.facets, songs.source, songs.rights, songs.copyright, songs.status,
  ${formatTimestampSql('songs.updated_at')} AS "updatedAt"`;

const MAX_MERGE_DEPTH = 20;

/** Finds a published song, or any song with `includeHidden`. A merged id gives the kept song. */
export async function findSong(
  queryable: Queryable,
  id: string,
  { includeHidden = false } = {},
): Promise<Song | null> {
  let songId = id;
  for (let depth = 0; depth < MAX_MERGE_DEPTH; depth++) {
    const { rows } = await queryable.query<Song & { mergedIntoId: string | null }>({
      name: 'find-song',
      text: `SELECT ${SONG_COLUMNS}, merged_into_id AS "mergedIntoId" FROM songs WHERE id = $1`,
      values: [songId],
    });
    if (rows.length === 0) return null;
    const { mergedIntoId, ...song } = rows[0];
    if (!mergedIntoId) return includeHidden || song.status === 'published' ? song : null;
    songId = mergedIntoId;
  }
  return null;
}
