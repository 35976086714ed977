import type {
  Page,
  ReportedSetlist,
  ReviewFilter,
  ReviewItem,
  ReviewQuery,
  Submission,
  SubmissionKind,
  SubmissionStatus,
} from '@stuti/types';

/** The submissions that a filter of the review queue lists. Null when it lists none. */
export function getSubmissionFilter(
  filter: ReviewFilter,
): { status: SubmissionStatus; kind?: SubmissionKind } | null {
  if (filter === 'setlist') return null;
  if (filter === 'accepted') return { status: 'accepted' };
  return { status: 'pending', kind: filter === 'all' ? undefined : filter };
}

/** Reported setlists stay hidden while they wait, so they open the first page. */
export function createReviewPage(
  { filter, page }: Required<ReviewQuery>,
  submissions: Page<Submission> | null,
  reportedSetlists: ReportedSetlist[],
): Page<ReviewItem> {
  const setlists = filter === 'all' || filter === 'setlist' ? reportedSetlists : [];
  const setlistItems = setlists.map((setlist): ReviewItem => ({ ...setlist, kind: 'setlist' }));
  return {
    items: [...(page === 1 ? setlistItems : []), ...(submissions?.items ?? [])],
    total: setlists.length + (submissions?.total ?? 0),
    page,
  };
}
