import { CatalogIndex, type IndexableSong } from '@stuti/core/catalog/catalog-index';
import { createResultPage, type ResultSource } from '@stuti/core/catalog/song-results';
import type { FacetListing, Page, SongFilters, SongQuery, SongResult } from '@stuti/types';
import type { Database } from '../database/pool';
import { getLatestRevision, LATEST_REVISION_EXPRESSION, listSongChanges } from './song-changes';
import { SONG_SUMMARY_COLUMNS } from './song-queries';

const CHANGE_BATCH_SIZE = 256;
const INDEXED_COLUMNS = `
  songs.id, title, alt_titles AS "altTitles", language, artists, songwriters, year, body, facets,
  books, original_key AS "originalKey", time_signature AS "timeSignature",
  variant_lines AS "variantLines"`;

// The subquery hides the number of ids from the planner, which then reuses one plan.
const RESULTS_STATEMENT = `
  SELECT ${LATEST_REVISION_EXPRESSION} AS revision, json_agg(song) AS songs
  FROM (
    SELECT ${SONG_SUMMARY_COLUMNS}, alt_titles AS "altTitles",
      variant_lines AS "variantLines", CASE WHEN id = ANY ($2) THEN body ELSE '' END AS body
    FROM songs WHERE id = ANY (ARRAY(SELECT unnest($1::uuid[]))) AND status <> 'hidden'
  ) AS song`;

/** Answers from an index in this process, which catches up with the database before each answer. */
class ServerCatalog {
  private readonly index = new CatalogIndex();
  private cursor = 0;
  private pendingUpdate: Promise<boolean> | null = null;

  constructor(private readonly database: Database) {}

  async listSongs(query: SongQuery): Promise<Page<SongResult>> {
    // The index is usually current, so it is checked by the statement that loads the results.
    const attempt = this.pendingUpdate ? null : await this.queryPage(query);
    if (attempt?.isCurrent) return attempt.page;
    await this.updateIndex();
    return (await this.queryPage(query)).page;
  }

  async getFacets(filters: SongFilters): Promise<FacetListing> {
    await this.updateIndex();
    return this.index.getFacets(filters);
  }

  /** Resolves once the index holds every write that was committed before the call. */
  async updateIndex(): Promise<void> {
    const latestRevision = await getLatestRevision(this.database);
    while (this.cursor < latestRevision) {
      this.pendingUpdate ??= this.applyChangeBatch().finally(() => (this.pendingUpdate = null));
      if (!(await this.pendingUpdate)) return;
    }
  }

  /** Returns false when there was no change to apply. */
  private async applyChangeBatch(): Promise<boolean> {
    const { songs, removedIds, cursor } = await listSongChanges<IndexableSong>(this.database, {
      columns: INDEXED_COLUMNS,
      cursor: this.cursor,
      limit: CHANGE_BATCH_SIZE,
    });
    for (const id of removedIds) this.index.removeSong(id);
    for (const song of songs) this.index.setSong(song);
    this.cursor = cursor;
    return songs.length + removedIds.length > 0;
  }

  private async queryPage(
    query: SongQuery,
  ): Promise<{ page: Page<SongResult>; isCurrent: boolean }> {
    const { cursor } = this;
    const hits = this.index.findSongs(query);
    const lyricHits = hits.items.filter((hit) => hit.match?.field === 'lyrics');
    const { rows } = await this.database.query<{ revision: number; songs: ResultSource[] | null }>({
      name: 'load-song-results',
      text: RESULTS_STATEMENT,
      values: [hits.items.map((hit) => hit.id), lyricHits.map((hit) => hit.id)],
    });
    const { revision, songs } = rows[0];
    return { page: createResultPage(hits, songs ?? []), isCurrent: revision <= cursor };
  }
}

const catalogs = new WeakMap<Database, ServerCatalog>();

/** Returns the one catalog of a connection pool, so that all routers share its index. */
export function getServerCatalog(database: Database): ServerCatalog {
  if (!catalogs.has(database)) catalogs.set(database, new ServerCatalog(database));
  return catalogs.get(database)!;
}
