/** Starts the key of every query for submissions, the member's own and the review queue's. */
export const SUBMISSIONS_QUERY_KEY = 'submissions';
