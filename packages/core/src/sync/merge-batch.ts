import type { EditReceipt, RefusalCode, SyncEdit, UserDataChange } from '@stuti/types';
import { getSetlistLanguage } from '../setlists/setlist-language';
import { applyEdit } from './apply-edit';
import { cloneUserData, getChangedRecords, type RecordSet, type UserData } from './user-data';

/** What the server knows about the records that a batch of edits refers to. */
export interface MergeContext {
  data: UserData;
  /** A song that has no entry does not exist. */
  languagesBySongId: Map<string, string>;
  /** Ids of setlists that other users own. */
  foreignSetlistIds: Set<string>;
}

export interface MergedBatch {
  records: RecordSet;
  receipts: EditReceipt[];
}

/** `change` is null when it failed validation. */
export type ReceivedEdit = SyncEdit<UserDataChange | null>;

function checkReferences(change: UserDataChange, context: MergeContext): RefusalCode | null {
  if ('songId' in change && !context.languagesBySongId.has(change.songId)) return 'song_not_found';
  if ('setlistId' in change && context.foreignSetlistIds.has(change.setlistId))
    return 'setlist_id_taken';
  return null;
}

/** Applies `edits` in order, and returns the records to store. A refusal does not stop the batch. */
export function mergeBatch(context: MergeContext, edits: ReceivedEdit[]): MergedBatch {
  const data = cloneUserData(context.data);
  const receipts = edits.map(({ id, updatedAt, change }): EditReceipt => {
    const refusalCode = change
      ? (checkReferences(change, context) ?? applyEdit(data, { id, updatedAt, change }))
      : 'invalid_input';
    return { editId: id, updatedAt, refusalCode };
  });
  const records = getChangedRecords(context.data, data);
  const setlists = records.setlists.map((setlist) => ({
    ...setlist,
    language: getSetlistLanguage(setlist, context.languagesBySongId),
  }));
  return { records: { ...records, setlists }, receipts };
}

/**
 * Drops the edits that already have a receipt. The times of the others are bounded, so that none
 * lies in the future or before the edit that precedes it in the device's queue.
 */
export function selectNewEdits(
  edits: ReceivedEdit[],
  receipts: EditReceipt[],
  now: number,
): ReceivedEdit[] {
  const recordedTimes = new Map(receipts.map(({ editId, updatedAt }) => [editId, updatedAt]));
  const newEdits: ReceivedEdit[] = [];
  let updatedAt = 0;
  for (const edit of edits) {
    updatedAt = Math.max(updatedAt, recordedTimes.get(edit.id) ?? Math.min(edit.updatedAt, now));
    if (!recordedTimes.has(edit.id)) newEdits.push({ ...edit, updatedAt });
    recordedTimes.set(edit.id, updatedAt);
  }
  return newEdits;
}
