import type { QueryClient } from '@tanstack/react-query';

/** The first key element of the queries that a change on another screen invalidates. */
export const QUERY_KEYS = {
  catalog: 'catalog',
  community: 'community',
  curation: 'curation',
  song: 'song',
  /** The member's own submissions, and the review queue. */
  submissions: 'submissions',
} as const;

/** Resolves when the mounted queries under `names` have been refetched. */
export async function invalidateQueries(
  queryClient: QueryClient,
  names: (keyof typeof QUERY_KEYS)[],
): Promise<void> {
  await Promise.all(
    names.map((name) => queryClient.invalidateQueries({ queryKey: [QUERY_KEYS[name]] })),
  );
}
