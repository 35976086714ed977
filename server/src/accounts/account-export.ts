import { ACCOUNT_EXPORT_VERSION, type AccountExport, type User } from '@stuti/types';
import { exportCommunityRecords } from '../community/community-export';
import { exportEditorRecords } from '../curation/editor-export';
import type { Queryable } from '../database/pool';
import { exportSubmissions } from '../submissions/submission-queries';
import { listFavorites } from '../user-data/favorite-queries';
import { listHistory } from '../user-data/history-queries';
import { listSetlists } from '../user-data/setlist-queries';
import { exportSessions } from './session-queries';

/** Returns one subject's records of a user as named lists, such as `{favorites: [...]}`. */
type SubjectExporter = (database: Queryable, userId: string) => Promise<object>;

async function exportUserData(database: Queryable, userId: string): Promise<object> {
  return {
    setlists: await listSetlists(database, userId),
    favorites: await listFavorites(database, userId),
    history: await listHistory(database, userId),
  };
}

async function exportProjectorSessions(database: Queryable, userId: string): Promise<object> {
  const { rows } = await database.query(
    `SELECT code, setlist_id AS "setlistId", state, expires_at AS "expiresAt"
     FROM projector_sessions WHERE host_user_id = $1`,
    [userId],
  );
  return { projectorSessions: rows };
}

/** Every subject that stores rows of a user has an entry here. */
const SUBJECT_EXPORTERS: SubjectExporter[] = [
  exportSessions,
  exportUserData,
  exportCommunityRecords,
  exportProjectorSessions,
  exportEditorRecords,
  exportSubmissions,
];

export async function exportAccount(database: Queryable, user: User): Promise<AccountExport> {
  const subjects = await Promise.all(
    SUBJECT_EXPORTERS.map((exportSubject) => exportSubject(database, user.id)),
  );
  const header = { version: ACCOUNT_EXPORT_VERSION, exportedAt: new Date().toISOString(), user };
  return Object.assign(header, ...subjects);
}
