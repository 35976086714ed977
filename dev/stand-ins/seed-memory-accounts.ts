import { SAMPLE_SETLISTS } from '../sample-accounts';
import { SAMPLE_SUBMISSIONS } from '../sample-submissions';
import type { MemoryDatabase } from './memory-database';
import { createMemoryId } from './memory-id';
import { createPendingSubmission, createSubmissionTable } from './memory-submissions';
import { createMemorySetlist, updateMemorySetlistCounts } from './memory-user-data';
import { findOrCreateMemoryUser } from './memory-users';

function seedSetlists(database: MemoryDatabase): void {
  for (const { owner, input, copiers } of SAMPLE_SETLISTS) {
    const user = findOrCreateMemoryUser(database, owner.email, owner);
    const { id } = createMemorySetlist(database, user.id, input);
    updateMemorySetlistCounts(database, id, { copyCount: copiers.length });
  }
}

function seedSubmissions(database: MemoryDatabase): void {
  const submissions = database.getTables(createSubmissionTable);
  for (const { submitter, kind, content } of SAMPLE_SUBMISSIONS) {
    const user = findOrCreateMemoryUser(database, submitter.email, submitter);
    const id = createMemoryId();
    submissions.set(id, createPendingSubmission(user, { ...content, id, kind }));
  }
}

/** Adds the sample accounts, with their public setlists and submissions. Needs the sample songs. */
export function seedMemoryAccounts(database: MemoryDatabase): void {
  seedSetlists(database);
  seedSubmissions(database);
}
