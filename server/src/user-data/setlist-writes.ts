import { randomUUID } from 'node:crypto';
import { planSetlistCreation, planSetlistPatch } from '@stuti/core/setlists/setlist-changes';
import { getMinimumRevision } from '@stuti/core/sync/revisions';
import { removeMergeMetadata, type SetlistRecord } from '@stuti/core/sync/user-data';
import type { Setlist, SetlistInput, SetlistPatch } from '@stuti/types';
import type { Queryable } from '../database/pool';
import { createNotFoundError } from '../http/http-error';
import { lockUserData, type UserTransaction } from './revisions';
import { findSetlist } from './setlist-queries';
import { loadSetlistRecords } from './setlist-records';
import { writeChanges } from './write-path';

// Each `client` below must be inside a transaction.

async function loadOwnedSetlist(
  { client, userId }: UserTransaction,
  id: string,
): Promise<SetlistRecord> {
  const [setlist] = await loadSetlistRecords(client, [id]);
  if (setlist?.ownerId !== userId) throw createNotFoundError('Setlist');
  return setlist;
}

/** Repeating a call with the same `input.id` returns the stored setlist unchanged. */
export async function createSetlist(
  client: Queryable,
  ownerId: string,
  input: SetlistInput,
  copiedFromId?: string,
): Promise<Setlist> {
  const transaction = await lockUserData(client, ownerId);
  const storedSetlist = input.id ? await findSetlist(client, input.id) : null;
  if (storedSetlist?.ownerId === ownerId) return storedSetlist;
  const id = input.id ?? randomUUID();
  const { records } = await writeChanges(transaction, planSetlistCreation(id, input, randomUUID));
  const setlist = removeMergeMetadata(records.setlists[0]);
  if (!copiedFromId) return setlist;
  await client.query('UPDATE setlists SET copied_from_id = $2 WHERE id = $1', [id, copiedFromId]);
  return { ...setlist, copiedFromId };
}

export async function updateSetlist(
  client: Queryable,
  ownerId: string,
  id: string,
  patch: SetlistPatch,
): Promise<Setlist> {
  const transaction = await lockUserData(client, ownerId);
  const setlist = await loadOwnedSetlist(transaction, id);
  const { records } = await writeChanges(transaction, planSetlistPatch(setlist, patch, randomUUID));
  return removeMergeMetadata(records.setlists[0] ?? setlist);
}

export async function deleteSetlist(client: Queryable, ownerId: string, id: string): Promise<void> {
  const transaction = await lockUserData(client, ownerId);
  await loadOwnedSetlist(transaction, id);
  await writeChanges(transaction, [{ type: 'deleteSetlist', setlistId: id }]);
}

/**
 * Makes the owner's devices download a setlist again, after its copy or report count changed.
 * It takes the owner's lock, so call it outside the transaction that changed the count.
 */
export async function markSetlistChanged(database: Queryable, setlistId: string): Promise<void> {
  await database.query(
    `WITH owner AS (
       UPDATE user_revisions SET revision = greatest(revision + 1, $2)
       WHERE user_id = (SELECT owner_id FROM setlists WHERE id = $1) RETURNING revision
     )
     UPDATE setlists SET revision = owner.revision FROM owner WHERE id = $1`,
    [setlistId, getMinimumRevision(Date.now())],
  );
}
