import type { Song, User } from '@stuti/types';

/** The state behind the in-memory API. Several clients can share one instance. */
export class MemoryDatabase {
  readonly songs = new Map<string, Song>();
  /** Maps the id of a merged duplicate to the id of the song that was kept. */
  readonly mergedSongIds = new Map<string, string>();
  readonly users = new Map<string, User>();
  readonly userIdsByAccessToken = new Map<string, string>();
  /** Called with the id of a deleted user, like ON DELETE CASCADE. */
  readonly userDeletionListeners: ((userId: string) => void)[] = [];
  private readonly tables = new Map<unknown, unknown>();

  constructor(readonly deliverSignInCode: (email: string, code: string) => void) {}

  /** Returns the tables of one subject, and calls `createTables` on first use. */
  getTables<Tables>(createTables: (database: MemoryDatabase) => Tables): Tables {
    if (!this.tables.has(createTables)) this.tables.set(createTables, createTables(this));
    return this.tables.get(createTables) as Tables;
  }
}
