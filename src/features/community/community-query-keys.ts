/** The prefix of every community query, so that one call invalidates them all. */
export const COMMUNITY_QUERY_KEY = 'community';
