import { findOrCreateUser, setUserRole } from '@stuti/server/accounts/user-queries';
import { copySetlist } from '@stuti/server/community/copy-setlist';
import { runTransaction, type Database } from '@stuti/server/database/pool';
import { createSubmission } from '@stuti/server/submissions/create-submission';
import { createSetlist } from '@stuti/server/user-data/setlist-writes';
import { DEV_LOGINS, SAMPLE_SETLISTS, type SampleAccount } from './sample-accounts';
import { SAMPLE_SUBMISSIONS } from './sample-submissions';

async function seedAccount(
  database: Database,
  { email, displayName, role }: SampleAccount,
): Promise<string> {
  const user = await findOrCreateUser(database, email, { displayName });
  await setUserRole(database, email, role);
  return user.id;
}

async function hasSampleAccounts(database: Database): Promise<boolean> {
  const emails = SAMPLE_SETLISTS.map(({ owner }) => owner.email);
  const { rows } = await database.query('SELECT FROM users WHERE email = ANY($1)', [emails]);
  return rows.length > 0;
}

async function seedSetlists(database: Database): Promise<void> {
  for (const { owner, input, copiers } of SAMPLE_SETLISTS) {
    const ownerId = await seedAccount(database, owner);
    const { id } = await runTransaction(database, (client) =>
      createSetlist(client, ownerId, input),
    );
    for (const copier of copiers) {
      await copySetlist(database, { sourceId: id, userId: await seedAccount(database, copier) });
    }
  }
}

async function seedSubmissions(database: Database): Promise<void> {
  for (const { submitter, kind, content } of SAMPLE_SUBMISSIONS) {
    const userId = await seedAccount(database, submitter);
    await createSubmission(database, { userId, kind, content });
  }
}

/**
 * Needs the sample songs. The logins are restored on every run. Setlists and submissions are added
 * on the first only, so a developer's edits and deletions last.
 */
export async function seedAccounts(database: Database): Promise<void> {
  if (!(await hasSampleAccounts(database))) {
    await seedSetlists(database);
    await seedSubmissions(database);
  }
  for (const login of DEV_LOGINS) await seedAccount(database, login);
}
