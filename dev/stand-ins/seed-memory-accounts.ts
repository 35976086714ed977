import { SAMPLE_SETLISTS } from '../sample-accounts';
import type { MemoryDatabase } from './memory-database';
import { createMemorySetlist, updateMemorySetlistCounts } from './memory-user-data';
import { findOrCreateMemoryUser } from './memory-users';

/** Adds the sample accounts and their public setlists. Needs the sample songs. */
export function seedMemoryAccounts(database: MemoryDatabase): void {
  for (const { owner, input, copiers } of SAMPLE_SETLISTS) {
    const user = findOrCreateMemoryUser(database, owner.email, owner);
    const { id } = createMemorySetlist(database, user.id, input);
    updateMemorySetlistCounts(database, id, { copyCount: copiers.length });
  }
}
