import { selectNewEdits } from '@stuti/core/sync/merge-batch';
import type { ReceivedSyncRequest } from '@stuti/core/sync/request-schemas';
import type { EditReceipt, SyncResponse } from '@stuti/types';
import { runTransaction, type Database } from '../database/pool';
import { createHttpError } from '../http/http-error';
import { loadDelta } from './delta-queries';
import { loadReceipts, saveReceipts } from './receipt-queries';
import { isCursorLost, lockUserData } from './revisions';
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
  const { userId, cursor } = request;
  if (await isCursorLost(database, userId, cursor)) {
    // A device's cursor never falls, so its next download must end past this one.
    await runTransaction(database, (client) => lockUserData(client, userId, cursor));
    throw createHttpError('cursor_lost');
  }
  const receipts = request.edits.length > 0 ? await pushEdits(database, request) : [];
  const delta = await loadDelta(database, userId, cursor);
  return { ...delta, receipts, serverTime: Date.now() };
}
