import { CatalogIndex } from '@stuti/core/catalog/catalog-index';
import { createResultPage } from '@stuti/core/catalog/song-results';
import type {
  FacetListing,
  Page,
  Song,
  SongChanges,
  SongFilters,
  SongQuery,
  SongResult,
} from '@stuti/types';
import { createTaskQueue } from '../util/task-queue';
import {
  createTables,
  deleteLanguage,
  findSongs,
  listLanguages,
  listSongsAfter,
  writeChanges,
  type DownloadDatabase,
  type StoredLanguage,
} from './download-database';
import type { DownloadStore } from './download-store';
import { deleteSnapshot, readSnapshot, writeSnapshot } from './index-snapshot';

const INDEXING_BATCH_SIZE = 100;
const MAX_BLOCKING_MS = 40;

/** Yields to the event loop between songs, because a phone takes milliseconds over each. */
async function indexSongs(index: CatalogIndex, songs: Song[]): Promise<void> {
  let startTime = Date.now();
  for (const song of songs) {
    index.setSong(song);
    if (Date.now() - startTime < MAX_BLOCKING_MS) continue;
    await new Promise((resolve) => setTimeout(resolve));
    startTime = Date.now();
  }
}

export class SqliteDownloadStore implements DownloadStore {
  private index: CatalogIndex | null = null;
  private isIndexSaved = false;
  /** Operations run in turn, because a transaction includes every statement of its connection. */
  private readonly enqueueOperation = createTaskQueue();

  private constructor(private readonly database: DownloadDatabase) {}

  static async open(database: DownloadDatabase): Promise<DownloadStore> {
    await createTables(database);
    return new SqliteDownloadStore(database);
  }

  listLanguages(): Promise<StoredLanguage[]> {
    return this.enqueueOperation(() => listLanguages(this.database));
  }

  applyChanges(language: string, changes: SongChanges): Promise<void> {
    return this.enqueueOperation(async () => {
      const index = await this.loadIndex();
      await this.changeSongs(() => writeChanges(this.database, language, changes));
      const movedSongs = await findSongs(this.database, changes.removedIds);
      for (const id of changes.removedIds) index.removeSong(id);
      await indexSongs(index, [...movedSongs, ...changes.songs]);
    });
  }

  removeLanguage(language: string): Promise<void> {
    return this.enqueueOperation(async () => {
      await this.changeSongs(() => deleteLanguage(this.database, language));
      this.index = null;
      await this.database.execAsync('PRAGMA incremental_vacuum');
    });
  }

  saveIndex(): Promise<void> {
    return this.enqueueOperation(async () => {
      const index = await this.loadIndex();
      if (this.isIndexSaved) return;
      await this.database.withTransactionAsync(() =>
        writeSnapshot(this.database, index.serialize()),
      );
      this.isIndexSaved = true;
    });
  }

  /** Bypasses the queue, so that opening a song never waits for indexing. */
  async findSong(id: string): Promise<Song | null> {
    const [song = null] = await findSongs(this.database, [id]);
    return song;
  }

  listSongs(query: SongQuery): Promise<Page<SongResult>> {
    return this.enqueueOperation(async () => {
      const hits = (await this.loadIndex()).findSongs(query);
      const ids = hits.items.map((hit) => hit.id);
      return createResultPage(hits, await findSongs(this.database, ids));
    });
  }

  getFacets(filters: SongFilters): Promise<FacetListing> {
    return this.enqueueOperation(async () => (await this.loadIndex()).getFacets(filters));
  }

  /** The snapshot is deleted with the change, so a stored one always agrees with the songs. */
  private async changeSongs(write: () => Promise<void>): Promise<void> {
    await this.database.withTransactionAsync(async () => {
      await write();
      await deleteSnapshot(this.database);
    });
    this.isIndexSaved = false;
  }

  private async loadIndex(): Promise<CatalogIndex> {
    if (this.index) return this.index;
    const snapshot = await readSnapshot(this.database);
    this.isIndexSaved = snapshot !== null;
    this.index = snapshot ? new CatalogIndex(snapshot) : await this.buildIndex();
    return this.index;
  }

  private async buildIndex(): Promise<CatalogIndex> {
    const index = new CatalogIndex();
    let songs: Song[] = [];
    do {
      songs = await listSongsAfter(this.database, songs.at(-1)?.id ?? '', INDEXING_BATCH_SIZE);
      await indexSongs(index, songs);
    } while (songs.length === INDEXING_BATCH_SIZE);
    return index;
  }
}
