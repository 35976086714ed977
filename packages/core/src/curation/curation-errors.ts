/** The status and message of each refusal, shared by the server and the in-memory API. */
export const CURATION_ERRORS = {
  stale_song: [409, 'The song has changed since baseUpdatedAt.'],
  permission_required: [400, 'permission is required to publish a song of unknown rights.'],
  merge_too_large: [409, 'The merged song would exceed the limits of a song.'],
  language_required: [409, 'Every song of the batch needs a language.'],
  wrong_import_status: [409, "The batch's status does not allow this request."],
  import_too_large: [413, 'The batch exceeds its limit of files or songs.'],
} as const;

export type CurationErrorCode = keyof typeof CURATION_ERRORS;
