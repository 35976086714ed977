import { rebaseCorrection } from '@stuti/core/submissions/plan-approval';
import type { Approval, ReviewDetail, SongSummary } from '@stuti/types';
import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Screen } from '@/components/Screen';
import { SimilarSongs } from '@/features/submissions/SimilarSongs';
import { SubmissionSummary } from '@/features/submissions/SubmissionSummary';
import { useServices } from '@/services/services';
import { RejectButton } from './RejectButton';
import { ReviewDetailBoundary } from './ReviewDetailBoundary';
import { SubmissionContent } from './SubmissionContent';
import { useReviewDecision } from './useReviewDecision';

function hasConflict({ submission, targetSong }: ReviewDetail): boolean {
  if (submission.kind === 'suggestion' || !targetSong) return false;
  return rebaseCorrection(submission, targetSong).conflictingFields.length > 0;
}

function OpenSubmission(detail: ReviewDetail): ReactElement {
  const { submission, targetSong, duplicates } = detail;
  const { t } = useTranslation('submissions');
  const { api } = useServices();
  const router = useRouter();
  const completeDecision = useReviewDecision();
  const approval = useMutation({
    mutationFn: (body: Approval) =>
      completeDecision(api.review.approveSubmission(submission.id, body)),
  });
  const isSuggestion = submission.kind === 'suggestion';
  const canApprove = submission.status === 'pending' && !hasConflict(detail);

  const renderLinkButton = ({ id }: SongSummary): ReactElement => (
    <Button
      variant="text"
      icon="link"
      label={t('review.linkSong')}
      disabled={approval.isPending}
      onPress={() => approval.mutate({ songId: id })}
    />
  );
  const footer = (
    <ButtonRow error={approval.error}>
      <RejectButton submissionId={submission.id} />
      <Button
        variant={canApprove ? 'outlined' : 'filled'}
        label={t(isSuggestion ? 'review.addSong' : 'review.edit')}
        className="grow"
        onPress={() => router.push(`/review/edit/${submission.id}`)}
      />
      {canApprove && (
        <Button
          label={t(isSuggestion ? 'review.accept' : 'review.approve')}
          isLoading={approval.isPending}
          className="grow"
          onPress={() => approval.mutate({ targetUpdatedAt: targetSong?.updatedAt })}
        />
      )}
    </ButtonRow>
  );

  return (
    <Screen title={t('review.detailTitle')} backHref="/review" footer={footer}>
      <SubmissionSummary submission={submission} isForEditor />
      <SimilarSongs
        title={t('review.duplicates')}
        songs={duplicates}
        renderAction={isSuggestion ? renderLinkButton : undefined}
      />
      <SubmissionContent {...detail} />
    </Screen>
  );
}

export function ReviewSubmissionScreen(): ReactElement {
  return <ReviewDetailBoundary>{(detail) => <OpenSubmission {...detail} />}</ReviewDetailBoundary>;
}
