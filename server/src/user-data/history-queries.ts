import { getHistoryEntries } from '@stuti/core/sync/history';
import type { HistoryRecord } from '@stuti/core/sync/user-data';
import { HISTORY_KINDS, type HistoryEntry, type HistoryKind } from '@stuti/types';
import type { Queryable } from '../database/pool';
import type { UserTransaction } from './revisions';

export async function loadHistoryRecords(
  queryable: Queryable,
  userId: string,
  kinds: readonly HistoryKind[],
): Promise<HistoryRecord[]> {
  if (kinds.length === 0) return [];
  const { rows } = await queryable.query<HistoryRecord>(
    `SELECT kind, entries, tombstones, cleared_at_ms AS "clearedAt"
     FROM history_lists WHERE user_id = $1 AND kind = ANY($2)`,
    [userId, kinds],
  );
  return rows;
}

/** Newest first. Without `kind`, the entries of every kind. */
export async function listHistory(
  queryable: Queryable,
  userId: string,
  kind?: HistoryKind,
): Promise<HistoryEntry[]> {
  return getHistoryEntries(
    await loadHistoryRecords(queryable, userId, kind ? [kind] : HISTORY_KINDS),
  );
}

export async function saveHistoryRecords(
  { client, userId, revision }: UserTransaction,
  histories: HistoryRecord[],
): Promise<void> {
  if (histories.length === 0) return;
  await client.query(
    `INSERT INTO history_lists (user_id, kind, entries, tombstones, cleared_at_ms, revision)
     SELECT $1, kind, entries, coalesce(tombstones, '[]'), coalesce("clearedAt", 0), $2
     FROM json_to_recordset($3)
       AS history (kind text, entries jsonb, tombstones jsonb, "clearedAt" bigint)
     ON CONFLICT (user_id, kind) DO UPDATE SET entries = excluded.entries,
       tombstones = excluded.tombstones, cleared_at_ms = excluded.cleared_at_ms,
       revision = excluded.revision`,
    [userId, revision, JSON.stringify(histories)],
  );
}
