import { createCopyInput } from '@stuti/core/setlists/setlist-copy';
import type { Setlist } from '@stuti/types';
import { runTransaction, type Database, type Queryable } from '../database/pool';
import { createNotFoundError } from '../http/http-error';
import { lockUserData } from '../user-data/revisions';
import { findSetlist, findVisibleSetlist } from '../user-data/setlist-queries';
import { createSetlist, markSetlistChanged } from '../user-data/setlist-writes';

interface CopyRequest {
  sourceId: string;
  userId: string;
  /** Chosen by the client, so that a retry finds the copy that it already made. */
  copyId?: string;
}

async function insertCopy(
  client: Queryable,
  { sourceId, userId, copyId }: CopyRequest,
): Promise<Setlist> {
  // The lock makes a simultaneous retry wait until the first copy is committed.
  await lockUserData(client, userId);
  const existingCopy = copyId ? await findSetlist(client, copyId) : null;
  if (existingCopy?.ownerId === userId) return existingCopy;

  const source = await findVisibleSetlist(client, sourceId, userId);
  if (!source) throw createNotFoundError('Setlist');
  const input = { ...createCopyInput(source), id: copyId };
  const copy = await createSetlist(client, userId, input, sourceId);
  // An owner cannot raise their own setlist in "most copied".
  if (source.ownerId !== userId) {
    await client.query('UPDATE setlists SET copy_count = copy_count + 1 WHERE id = $1', [sourceId]);
  }
  return copy;
}

export async function copySetlist(database: Database, request: CopyRequest): Promise<Setlist> {
  const copy = await runTransaction(database, (client) => insertCopy(client, request));
  await markSetlistChanged(database, request.sourceId);
  return copy;
}
