import { MAX_ITEM_COUNT } from '../setlists/setlist-limits';
import { DAILY_LIMITS } from '../submissions/submission-rules';

/** The status and message of each error code that both the server and the in-memory API return. */
export const API_ERRORS = {
  unauthorized: [401, 'A valid token is required.'],
  account_deleted: [401, 'The account of refreshToken was deleted.'],
  invalid_code: [401, 'code is wrong, expired or already used.'],
  session_not_found: [404, 'The session code is unknown or has expired.'],

  account_mismatch: [409, "userId must be the caller's id."],
  cursor_lost: [409, 'The database lacks the revision of cursor. Sync again from cursor 0.'],
  invalid_input: [400, 'The change is malformed.'],
  song_not_found: [404, 'A songId names no song in the catalog.'],
  setlist_deleted: [409, 'The id belongs to a deleted setlist.'],
  setlist_id_taken: [409, 'The id belongs to another setlist.'],
  setlist_full: [400, `A setlist holds at most ${MAX_ITEM_COUNT} items.`],
  setlist_empty: [400, 'A public setlist needs at least 1 item.'],
  item_removed: [409, 'The item was removed.'],

  daily_limit: [429, `A member may send ${DAILY_LIMITS.suggestion.maxCount} suggestions a day.`],
  contribution_limit: [
    429,
    `A member may send ${DAILY_LIMITS.contribution.maxCount} contributions a day.`,
  ],
  already_reviewed: [409, 'The submission has already been reviewed.'],
  submission_withdrawn: [409, 'The member has withdrawn the submission.'],
  stale_correction: [
    409,
    'The song has changed. Send its current updatedAt as targetUpdatedAt, with a songDraft if the edits conflict.',
  ],

  stale_song: [409, 'The song has changed since baseUpdatedAt.'],
  permission_required: [400, 'permission is required to publish a song of unknown rights.'],
  merge_too_large: [409, 'The merged song would exceed the limits of a song.'],
  language_required: [409, 'Every song of the batch needs a language.'],
  wrong_import_status: [409, "The batch's status does not allow this request."],
  import_too_large: [413, 'The batch exceeds its limit of files or songs.'],
} satisfies Record<string, [status: number, message: string]>;

export type ApiErrorCode = keyof typeof API_ERRORS;
