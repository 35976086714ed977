/** Keeps the largest valid request under the server's 1 MB body limit. */
export const MAX_EDITS_PER_REQUEST = 60;

/** A response ends with the revision of its 200th setlist, so a slow link still makes progress. */
export const SETLISTS_PER_RESPONSE = 200;
