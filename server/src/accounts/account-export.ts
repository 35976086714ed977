import { ACCOUNT_EXPORT_VERSION, type AccountExport, type User } from '@stuti/types';
import type { Queryable } from '../database/pool';
import { exportSessions } from './session-queries';

/** Returns one subject's records of a user as named lists, such as `{favorites: [...]}`. */
type SubjectExporter = (database: Queryable, userId: string) => Promise<object>;

/** Every subject that stores rows of a user has an entry here. */
const SUBJECT_EXPORTERS: SubjectExporter[] = [exportSessions];

export async function exportAccount(database: Queryable, user: User): Promise<AccountExport> {
  const subjects = await Promise.all(
    SUBJECT_EXPORTERS.map((exportSubject) => exportSubject(database, user.id)),
  );
  const header = { version: ACCOUNT_EXPORT_VERSION, exportedAt: new Date().toISOString(), user };
  return Object.assign(header, ...subjects);
}
