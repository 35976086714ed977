import { randomUUID } from 'node:crypto';
import {
  mergeBatch,
  type MergeContext,
  type MergedBatch,
  type ReceivedEdit,
} from '@stuti/core/sync/merge-batch';
import { createUserData, replaceRecords } from '@stuti/core/sync/user-data';
import type { UserDataChange } from '@stuti/types';
import type { Queryable } from '../database/pool';
import { createHttpError } from '../http/http-error';
import { loadFavoriteRecords, saveFavoriteRecords } from './favorite-queries';
import { loadHistoryRecords, saveHistoryRecords } from './history-queries';
import type { UserTransaction } from './revisions';
import {
  deleteSetlistRecords,
  loadDeletedSetlistIds,
  loadSetlistRecords,
  saveSetlistRecords,
} from './setlist-records';

// Hidden songs count, because a setlist keeps them as placeholders.
async function loadSongLanguages(
  queryable: Queryable,
  songIds: string[],
): Promise<Map<string, string>> {
  if (songIds.length === 0) return new Map();
  const { rows } = await queryable.query<{ id: string; language: string }>(
    'SELECT id, language FROM songs WHERE id = ANY($1)',
    [songIds],
  );
  return new Map(rows.map(({ id, language }) => [id, language]));
}

/** Loads only the records that `changes` refer to, with at most one statement a table. */
async function loadMergeContext(
  transaction: UserTransaction,
  changes: UserDataChange[],
): Promise<MergeContext> {
  const { client, userId } = transaction;
  const setlistIds = [
    ...new Set(changes.flatMap((change) => ('setlistId' in change ? change.setlistId : []))),
  ];
  const favoriteSongIds = changes.flatMap((change) =>
    change.type === 'setFavorite' ? change.songId : [],
  );
  const historyKinds = changes.flatMap((change) => ('kind' in change ? change.kind : []));

  const storedSetlists = await loadSetlistRecords(client, setlistIds);
  const setlists = storedSetlists.filter(({ ownerId }) => ownerId === userId);
  const foreignSetlists = storedSetlists.filter(({ ownerId }) => ownerId !== userId);
  const missingSetlistIds = setlistIds.filter(
    (id) => !storedSetlists.some((setlist) => setlist.id === id),
  );
  const songIds = [
    ...changes.flatMap((change) => ('songId' in change ? change.songId : [])),
    ...setlists.flatMap(({ items }) => items.map(({ songId }) => songId)),
  ];

  return {
    data: replaceRecords(createUserData(userId), {
      setlists,
      deletedSetlistIds: await loadDeletedSetlistIds(transaction, missingSetlistIds),
      favorites: await loadFavoriteRecords(transaction, favoriteSongIds),
      histories: await loadHistoryRecords(client, userId, historyKinds),
    }),
    languagesBySongId: await loadSongLanguages(client, songIds),
    foreignSetlistIds: new Set(foreignSetlists.map(({ id }) => id)),
  };
}

/** Every write to setlists, favorites and history goes through here. */
export async function writeEdits(
  transaction: UserTransaction,
  edits: ReceivedEdit[],
): Promise<MergedBatch> {
  const context = await loadMergeContext(
    transaction,
    edits.flatMap(({ change }) => change ?? []),
  );
  const batch = mergeBatch(context, edits);
  await saveSetlistRecords(transaction, batch.records.setlists);
  await deleteSetlistRecords(transaction, batch.records.deletedSetlistIds);
  await saveFavoriteRecords(transaction, batch.records.favorites);
  await saveHistoryRecords(transaction, batch.records.histories);
  return batch;
}

/** Writes the changes of one REST call. A refusal throws, so the transaction rolls all of them back. */
export async function writeChanges(
  transaction: UserTransaction,
  changes: UserDataChange[],
): Promise<MergedBatch> {
  const edits = changes.map((change) => ({ id: randomUUID(), updatedAt: transaction.now, change }));
  const batch = await writeEdits(transaction, edits);
  for (const { refusalCode } of batch.receipts) {
    if (refusalCode) throw createHttpError(refusalCode);
  }
  return batch;
}
