import { selectNewEdits } from '@stuti/core/sync/merge-batch';
import type { ReceivedSyncRequest } from '@stuti/core/sync/request-schemas';
import type { EditReceipt, SyncResponse } from '@stuti/types';
import { runTransaction, type Database } from '../database/pool';
import { loadDelta } from './delta-queries';
import { loadReceipts, saveReceipts } from './receipt-queries';
import { lockUserData } from './revisions';
import { writeEdits } from './write-path';

function pushEdits(
  database: Database,
  { userId, edits }: ReceivedSyncRequest,
): Promise<EditReceipt[]> {
  return runTransaction(database, async (client) => {
    const transaction = await lockUserData(client, userId);
    const storedReceipts = await loadReceipts(
      transaction,
      edits.map(({ id }) => id),
    );
    const { receipts } = await writeEdits(
      transaction,
      selectNewEdits(edits, storedReceipts, transaction.now),
    );
    await saveReceipts(transaction, receipts);
    return [...storedReceipts, ...receipts];
  });
}

export async function syncUserData(
  database: Database,
  request: ReceivedSyncRequest,
): Promise<SyncResponse> {
  const receipts = request.edits.length > 0 ? await pushEdits(database, request) : [];
  const delta = await loadDelta(database, request.userId, request.cursor);
  return { ...delta, receipts, serverTime: Date.now() };
}
