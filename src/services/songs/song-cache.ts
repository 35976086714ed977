import type { Song } from '@stuti/types';
import { listKeys, type KeyValueStorage } from '../storage/key-value-storage';
import { createTaskQueue } from '../util/task-queue';

export const MAX_RECENT_SONG_COUNT = 200;

/**
 * Keeps the recently opened songs, and the pinned ones (favorites and setlists) beyond that limit.
 * Each song has its own key, because Android reads no value larger than 2 MB.
 */
export class SongCache {
  private readonly enqueueWrite = createTaskQueue();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
  ) {}

  async getSong(id: string): Promise<Song | null> {
    return this.readJson(this.getSongKey(id), null);
  }

  async listSongs(): Promise<Song[]> {
    const storedSongs = await Promise.all(
      (await this.listStoredIds()).map((id) => this.getSong(id)),
    );
    // A merged song can be stored under its old id and its new one.
    const songsById = new Map(
      storedSongs.filter((song) => song !== null).map((song) => [song.id, song]),
    );
    return [...songsById.values()];
  }

  addRecentSong(id: string, song: Song): Promise<void> {
    return this.enqueueWrite(async () => {
      const otherIds = (await this.readIds('recent')).filter((recentId) => recentId !== id);
      await this.writeIds('recent', [id, ...otherIds].slice(0, MAX_RECENT_SONG_COUNT));
      await this.storage.setItem(this.getSongKey(id), JSON.stringify(song));
      await this.evictSongs();
    });
  }

  /** Returns the pinned ids that have no stored song yet. */
  pinSongs(ids: string[]): Promise<string[]> {
    return this.enqueueWrite(async () => {
      await this.writeIds('pinned', ids);
      const storedIds = new Set(await this.listStoredIds());
      return ids.filter((id) => !storedIds.has(id));
    });
  }

  /** Stores the server's current version of a song that is recent or pinned. */
  updateSong(id: string, song: Song): Promise<void> {
    return this.enqueueWrite(async () => {
      const retainedIds = await this.readRetainedIds();
      if (retainedIds.has(id))
        await this.storage.setItem(this.getSongKey(id), JSON.stringify(song));
    });
  }

  removeSong(id: string): Promise<void> {
    return this.enqueueWrite(() => this.storage.multiRemove([this.getSongKey(id)]));
  }

  private async evictSongs(): Promise<void> {
    const retainedIds = await this.readRetainedIds();
    const evictedIds = (await this.listStoredIds()).filter((id) => !retainedIds.has(id));
    await this.storage.multiRemove(evictedIds.map((id) => this.getSongKey(id)));
  }

  private async listStoredIds(): Promise<string[]> {
    const prefix = this.getSongKey('');
    return (await listKeys(this.storage, prefix)).map((key) => key.slice(prefix.length));
  }

  private async readRetainedIds(): Promise<Set<string>> {
    return new Set([...(await this.readIds('recent')), ...(await this.readIds('pinned'))]);
  }

  private readIds(listName: 'recent' | 'pinned'): Promise<string[]> {
    return this.readJson(`${this.keyPrefix}:${listName}`, []);
  }

  private writeIds(listName: 'recent' | 'pinned', ids: string[]): Promise<void> {
    return this.storage.setItem(`${this.keyPrefix}:${listName}`, JSON.stringify(ids));
  }

  private async readJson<Value>(key: string, defaultValue: Value): Promise<Value> {
    const json = await this.storage.getItem(key);
    return json === null ? defaultValue : JSON.parse(json);
  }

  private getSongKey(id: string): string {
    return `${this.keyPrefix}:song:${id}`;
  }
}
