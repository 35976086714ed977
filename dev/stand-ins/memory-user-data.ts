import { planSetlistCreation } from '@stuti/core/setlists/setlist-changes';
import { mergeBatch, type MergedBatch, type ReceivedEdit } from '@stuti/core/sync/merge-batch';
import { getMinimumRevision } from '@stuti/core/sync/revisions';
import {
  createUserData,
  removeMergeMetadata,
  replaceRecords,
  type RecordSet,
  type SetlistRecord,
  type UserData,
} from '@stuti/core/sync/user-data';
import type { EditReceipt, Setlist, SetlistInput, UserDataChange } from '@stuti/types';
import type { MemoryDatabase } from './memory-database';
import { createApiError, createNotFoundError } from './memory-errors';
import { createMemoryId } from './memory-id';

export interface MemoryAccount {
  data: UserData;
  revision: number;
  issuedRevisions: Set<number>;
  /** The revision of each record, or of the id of a deleted setlist. */
  recordRevisions: Map<object | string, number>;
  receipts: Map<string, EditReceipt>;
}

interface UserDataTables {
  accounts: Map<string, MemoryAccount>;
  publicationTimes: Map<string, number>;
}

function createTables(database: MemoryDatabase): UserDataTables {
  const accounts = new Map<string, MemoryAccount>();
  database.userDeletionListeners.push((userId) => accounts.delete(userId));
  return { accounts, publicationTimes: new Map() };
}

export function getMemoryAccount(database: MemoryDatabase, userId: string): MemoryAccount {
  const { accounts } = database.getTables(createTables);
  const account = accounts.get(userId) ?? {
    data: createUserData(userId),
    revision: 0,
    issuedRevisions: new Set([0]),
    recordRevisions: new Map(),
    receipts: new Map(),
  };
  accounts.set(userId, account);
  return account;
}

/** The time at which each setlist first became public. */
export function getPublicationTimes(database: MemoryDatabase): Map<string, number> {
  return database.getTables(createTables).publicationTimes;
}

export function raiseMemoryRevision(account: MemoryAccount, lostCursor?: number): void {
  account.revision = Math.max(account.revision + 1, getMinimumRevision(Date.now(), lostCursor));
  account.issuedRevisions.add(account.revision);
}

function saveRecords(database: MemoryDatabase, userId: string, records: RecordSet): void {
  const account = getMemoryAccount(database, userId);
  account.data = replaceRecords(account.data, records);
  raiseMemoryRevision(account);
  for (const record of Object.values(records).flat())
    account.recordRevisions.set(record, account.revision);
  const publicationTimes = getPublicationTimes(database);
  for (const { id, visibility } of records.setlists) {
    if (visibility === 'public' && !publicationTimes.has(id)) publicationTimes.set(id, Date.now());
  }
}

function mergeEdits(database: MemoryDatabase, userId: string, edits: ReceivedEdit[]): MergedBatch {
  const foreignSetlists = listMemorySetlists(database).filter(({ ownerId }) => ownerId !== userId);
  const context = {
    data: getMemoryAccount(database, userId).data,
    languagesBySongId: new Map([...database.songs].map(([id, song]) => [id, song.language])),
    foreignSetlistIds: new Set(foreignSetlists.map(({ id }) => id)),
  };
  return mergeBatch(context, edits);
}

export function writeMemoryEdits(
  database: MemoryDatabase,
  userId: string,
  edits: ReceivedEdit[],
): EditReceipt[] {
  const { records, receipts } = mergeEdits(database, userId, edits);
  saveRecords(database, userId, records);
  return receipts;
}

/** Writes the changes of one REST call: all of them, or none. */
export function writeMemoryChanges(
  database: MemoryDatabase,
  userId: string,
  changes: UserDataChange[],
): void {
  const edits = changes.map((change) => ({ id: createMemoryId(), updatedAt: Date.now(), change }));
  const { records, receipts } = mergeEdits(database, userId, edits);
  for (const { refusalCode } of receipts) {
    if (refusalCode) throw createApiError(refusalCode);
  }
  saveRecords(database, userId, records);
}

/** The setlists of every user. */
export function listMemorySetlists(database: MemoryDatabase): Setlist[] {
  return [...database.getTables(createTables).accounts.values()]
    .flatMap(({ data }) => [...data.setlists.values()])
    .map(removeMergeMetadata);
}

export function findMemorySetlist(database: MemoryDatabase, id: string): Setlist | null {
  return listMemorySetlists(database).find((setlist) => setlist.id === id) ?? null;
}

export function getOwnedSetlist(
  database: MemoryDatabase,
  ownerId: string,
  id: string,
): SetlistRecord {
  const setlist = getMemoryAccount(database, ownerId).data.setlists.get(id);
  if (!setlist) throw createNotFoundError('Setlist');
  return setlist;
}

/** Writes the fields that only the server sets. */
export function updateMemorySetlistCounts(
  database: MemoryDatabase,
  id: string,
  fields: Partial<Pick<Setlist, 'copyCount' | 'reportCount' | 'copiedFromId'>>,
): void {
  const ownerId = findMemorySetlist(database, id)?.ownerId;
  if (!ownerId) return;
  const setlists = [{ ...getOwnedSetlist(database, ownerId, id), ...fields }];
  saveRecords(database, ownerId, { setlists, deletedSetlistIds: [], favorites: [], histories: [] });
}

export function createMemorySetlist(
  database: MemoryDatabase,
  ownerId: string,
  input: SetlistInput,
  copiedFromId?: string,
): Setlist {
  const id = input.id ?? createMemoryId();
  if (!getMemoryAccount(database, ownerId).data.setlists.has(id)) {
    writeMemoryChanges(database, ownerId, planSetlistCreation(id, input, createMemoryId));
    if (copiedFromId) updateMemorySetlistCounts(database, id, { copiedFromId });
  }
  return removeMergeMetadata(getOwnedSetlist(database, ownerId, id));
}
