import { randomUUID } from 'node:crypto';
import { planApproval } from '@stuti/core/submissions/plan-approval';
import { getReviewErrorCode } from '@stuti/core/submissions/submission-rules';
import type { Approval, Submission } from '@stuti/types';
import { findSong } from '../catalog/song-queries';
import { runCatalogTransaction } from '../curation/catalog-transaction';
import { writeSong } from '../curation/write-song';
import { runTransaction, type Database, type Queryable } from '../database/pool';
import { createHttpError, createNotFoundError } from '../http/http-error';
import { findTargetSong } from './review-queue';
import { lockSubmission } from './submission-queries';

type Decision = Pick<Submission, 'status' | 'reason' | 'songId'>;

interface ApprovalRequest {
  id: string;
  approval: Approval;
  editorId: string;
}

async function lockOpenSubmission(client: Queryable, id: string): Promise<Submission> {
  const submission = await lockSubmission(client, id);
  if (!submission) throw createNotFoundError('Submission');
  const errorCode = getReviewErrorCode(submission);
  if (errorCode) throw createHttpError(errorCode);
  return submission;
}

async function saveDecision(
  client: Queryable,
  submission: Submission,
  { status, reason, songId }: Decision,
): Promise<Submission> {
  await client.query(
    'UPDATE submissions SET status = $2, reason = $3, song_id = $4 WHERE id = $1',
    [submission.id, status, reason, songId],
  );
  return { ...submission, status, reason, songId } as Submission;
}

export function approveSubmission(
  database: Database,
  { id, approval, editorId }: ApprovalRequest,
): Promise<Submission> {
  return runCatalogTransaction(database, async (client) => {
    const submission = await lockOpenSubmission(client, id);
    const linkedSong = approval.songId ? await findSong(client, approval.songId) : null;
    if (approval.songId && !linkedSong) throw createNotFoundError('Song');

    const targetSong = await findTargetSong(client, submission);
    const plan = planApproval({ submission, approval, targetSong, newSongId: randomUUID() });
    if (!plan) throw createHttpError('stale_correction');
    const kind = targetSong ? 'correction' : 'contribution';
    if (plan.song) await writeSong(client, plan.song, { kind, editorId });
    return saveDecision(client, submission, { ...plan, reason: null });
  });
}

export function rejectSubmission(
  database: Database,
  id: string,
  reason: string,
): Promise<Submission> {
  return runTransaction(database, async (client) => {
    const submission = await lockOpenSubmission(client, id);
    return saveDecision(client, submission, { status: 'rejected', reason, songId: null });
  });
}
