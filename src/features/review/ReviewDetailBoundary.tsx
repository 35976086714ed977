import { getReviewErrorCode } from '@stuti/core/submissions/submission-rules';
import type { ReviewDetail } from '@stuti/types';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { SubmissionSummary } from '@/features/submissions/SubmissionSummary';
import { QUERY_KEYS } from '@/services/query-keys';
import { useServices } from '@/services/services';

interface ReviewDetailBoundaryProps {
  children: (detail: ReviewDetail) => ReactElement;
}

/** Loads the submission that the URL names, and renders `children` while it is open. */
export function ReviewDetailBoundary({ children }: ReviewDetailBoundaryProps): ReactElement {
  const { t } = useTranslation('submissions');
  const { api } = useServices();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery({
    queryKey: [QUERY_KEYS.submissions, 'review-detail', id],
    queryFn: () => api.review.getDetail(id),
    // Other editors work on the same queue.
    staleTime: 0,
  });
  const errorCode = query.data && getReviewErrorCode(query.data.submission);
  if (query.data && !errorCode) return children(query.data);

  return (
    <Screen title={t('review.title')} backHref="/review">
      <QueryBoundary query={query}>
        {({ submission }) => (
          <>
            {errorCode && <Banner message={t(`errors.${errorCode}`)} />}
            <Card>
              <SubmissionSummary submission={submission} isForEditor />
            </Card>
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
