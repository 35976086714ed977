import { listReplacements } from '@stuti/core/curation/adjust-setlist-item';
import { isWithinSongLimits } from '@stuti/core/catalog/song-record-schema';
import { mergeSongs } from '@stuti/core/curation/merge-songs';
import type { Queryable } from '../../database/pool';
import { createHttpError, createNotFoundError } from '../../http/http-error';
import { findStoredSongs } from '../editor-song-queries';
import { getFingerprint, saveFingerprints } from '../fingerprint-queries';
import { adjustSetlists } from './adjust-setlists';
import { getPendingPair } from './pair-queries';
import { saveMerges } from './save-merges';

export async function mergePair(
  client: Queryable,
  pairId: string,
  keptSongId: string,
  editorId: string,
): Promise<void> {
  const { songIds } = await getPendingPair(client, pairId);
  if (!songIds.includes(keptSongId)) throw createNotFoundError('Song');
  const storedSongs = await findStoredSongs(client, songIds);
  const kept = storedSongs.get(keptSongId)!.song;
  const duplicate = storedSongs.get(songIds.find((id) => id !== keptSongId)!)!.song;
  const merge = { kept, duplicates: [duplicate], merged: mergeSongs(kept, duplicate) };
  if (!isWithinSongLimits(merge.merged)) throw createHttpError('merge_too_large');
  await adjustSetlists(client, listReplacements(merge));
  await saveMerges(client, [merge], editorId);
  await saveFingerprints(client, [{ ...getFingerprint(duplicate), songId: keptSongId }]);
}
