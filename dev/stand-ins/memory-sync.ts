import { selectNewEdits } from '@stuti/core/sync/merge-batch';
import type { ReceivedSyncRequest } from '@stuti/core/sync/request-schemas';
import type { SyncDelta, SyncResponse } from '@stuti/types';
import type { MemoryDatabase } from './memory-database';
import { createApiError } from './memory-errors';
import {
  getMemoryAccount,
  raiseMemoryRevision,
  writeMemoryEdits,
  type MemoryAccount,
} from './memory-user-data';

function getDelta({ data, revision, recordRevisions }: MemoryAccount, cursor: number): SyncDelta {
  const isChanged = (record: object | string): boolean =>
    (recordRevisions.get(record) ?? 0) > cursor;
  return {
    cursor: Math.max(revision, cursor),
    hasMore: false,
    setlists: [...data.setlists.values()].filter(isChanged),
    deletedSetlistIds: [...data.deletedSetlistIds].filter(isChanged),
    favorites: [...data.favorites.values()].filter(isChanged),
    histories: [...data.histories.values()]
      .filter(isChanged)
      .map(({ kind, entries }) => ({ kind, entries })),
  };
}

export function syncMemoryAccount(
  database: MemoryDatabase,
  { userId, cursor, edits }: ReceivedSyncRequest,
): SyncResponse {
  const account = getMemoryAccount(database, userId);
  if (!account.issuedRevisions.has(cursor)) {
    raiseMemoryRevision(account, cursor);
    throw createApiError('cursor_lost');
  }
  const storedReceipts = edits.flatMap(({ id }) => account.receipts.get(id) ?? []);
  const newEdits = selectNewEdits(edits, storedReceipts, Date.now());
  const receipts = newEdits.length > 0 ? writeMemoryEdits(database, userId, newEdits) : [];
  for (const receipt of receipts) account.receipts.set(receipt.editId, receipt);
  return {
    ...getDelta(account, cursor),
    receipts: [...storedReceipts, ...receipts],
    serverTime: Date.now(),
  };
}
