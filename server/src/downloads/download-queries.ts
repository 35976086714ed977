import { estimateDownloadBytes } from '@stuti/core/catalog/download-rules';
import type { LanguageDownload } from '@stuti/types';
import { getLatestRevision } from '../catalog/song-changes';
import type { Queryable } from '../database/pool';

type LanguageRow = Omit<LanguageDownload, 'byteCount'> & { characterCount: number };

async function queryLanguages(queryable: Queryable): Promise<LanguageDownload[]> {
  const { rows } = await queryable.query<LanguageRow>(
    `SELECT language, count(*) AS "songCount", sum(length(body)) AS "characterCount",
       greatest(
         max(revision),
         (SELECT max(revision) FROM song_removals WHERE song_removals.language = songs.language)
       ) AS "latestCursor"
     FROM songs WHERE status = 'published'
     GROUP BY language ORDER BY count(*) DESC, language`,
  );
  return rows.map(({ characterCount, ...row }) => ({
    ...row,
    byteCount: estimateDownloadBytes(row.songCount, characterCount),
  }));
}

/** Returns a function that lists the languages. It reads all songs again only after a change. */
export function createLanguageLister(queryable: Queryable): () => Promise<LanguageDownload[]> {
  let cache: { revision: number; languages: Promise<LanguageDownload[]> } | null = null;
  return async () => {
    const revision = await getLatestRevision(queryable);
    if (cache?.revision !== revision) {
      cache = { revision, languages: queryLanguages(queryable) };
      cache.languages.catch(() => (cache = null));
    }
    return cache.languages;
  };
}
