import { lookUpTitle } from '@stuti/core/submissions/song-lookup';
import { createReviewPage, getSubmissionFilter } from '@stuti/core/submissions/review-page';
import type {
  Page,
  ReviewDetail,
  ReviewItem,
  ReviewQuery,
  Song,
  SongSummary,
  Submission,
} from '@stuti/types';
import { getServerCatalog } from '../catalog/server-catalog';
import { findSong } from '../catalog/song-queries';
import { listReportedSetlists } from '../community/report-review';
import { findLikelyDuplicates } from '../curation/likely-duplicates';
import type { Database, Queryable } from '../database/pool';
import { createNotFoundError } from '../http/http-error';
import { findSubmission, listSubmissions } from './submission-queries';

export async function listReviewItems(
  database: Database,
  query: Required<ReviewQuery>,
): Promise<Page<ReviewItem>> {
  const filter = getSubmissionFilter(query.filter);
  const [submissions, setlists] = await Promise.all([
    filter && listSubmissions(database, filter, { page: query.page, direction: 'ASC' }),
    listReportedSetlists(database),
  ]);
  return createReviewPage(query, submissions, setlists);
}

/** The current version of the song that a correction changes, even when it has been hidden. */
export async function findTargetSong(
  database: Queryable,
  submission: Submission,
): Promise<Song | null> {
  if (submission.kind === 'suggestion' || !submission.targetSongId) return null;
  return findSong(database, submission.targetSongId, { includeHidden: true });
}

async function findDuplicates(database: Database, submission: Submission): Promise<SongSummary[]> {
  if (submission.kind === 'contribution')
    return findLikelyDuplicates(database, submission.songDraft);
  return (await lookUpTitle({ title: submission.title }, getServerCatalog(database))).matches;
}

export async function getReviewDetail(database: Database, id: string): Promise<ReviewDetail> {
  const submission = await findSubmission(database, id);
  if (!submission) throw createNotFoundError('Submission');
  const targetSong = await findTargetSong(database, submission);
  const duplicates = targetSong ? [] : await findDuplicates(database, submission);
  return { submission, targetSong, duplicates };
}
