import type { ReviewDetail, Song, SongDraft } from '@stuti/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { SectionHeader } from '@/components/SectionHeader';
import { DraftNotice } from '@/features/song-form/DraftNotice';
import {
  songFormSchema,
  toSongDraft,
  translateSongFormError,
} from '@/features/song-form/song-form-values';
import { SongDiff } from '@/features/song-form/SongDiff';
import { SongFormScreen } from '@/features/song-form/SongFormScreen';
import { useDraftForm } from '@/features/song-form/useDraftForm';
import { ApiError } from '@/services/api/api-error';
import { useServices } from '@/services/services';
import { createInitialValues, createMergedValues, type EditValues } from './edit-values';
import { ReviewDetailBoundary } from './ReviewDetailBoundary';
import { useReviewDecision } from './useReviewDecision';

function SubmissionEditor(detail: ReviewDetail): ReactElement {
  const { id, kind } = detail.submission;
  const { t } = useTranslation('submissions');
  const { api } = useServices();
  const completeDecision = useReviewDecision();
  const [initialValues] = useState(() => createInitialValues(detail));
  const form = useDraftForm({
    draftName: `review:${id}`,
    initialValues,
    schema: songFormSchema,
    translateError: translateSongFormError,
    onSubmit: approveValues,
  });
  const { conflict } = form.values;

  async function mergeNewerEdit(base: Song, edited: SongDraft): Promise<void> {
    const { targetSong } = await api.review.getDetail(id);
    if (targetSong) await form.setValues(createMergedValues(base, edited, targetSong));
  }

  async function approveValues(values: EditValues): Promise<void> {
    const songDraft = toSongDraft(values);
    const approval = { songDraft, targetUpdatedAt: values.targetSong?.updatedAt };
    try {
      await completeDecision(api.review.approveSubmission(id, approval));
    } catch (error) {
      const isStale = error instanceof ApiError && error.code === 'stale_correction';
      if (isStale && values.targetSong) await mergeNewerEdit(values.targetSong, songDraft);
      throw error;
    }
  }

  const notice = (
    <>
      <DraftNotice form={form} />
      {kind === 'suggestion' && <Banner icon="copyright" message={t('review.noRights')} />}
      {conflict && <SectionHeader title={t('review.carryOver')} />}
      {conflict && <SongDiff {...conflict} />}
    </>
  );

  return (
    <SongFormScreen
      title={t(kind === 'suggestion' ? 'review.addSong' : 'review.edit')}
      backHref={`/review/${id}`}
      form={form}
      notice={notice}
      submitLabel={t('review.approve')}
      onSubmit={form.submit}
    />
  );
}

export function EditSubmissionScreen(): ReactElement {
  return (
    <ReviewDetailBoundary>{(detail) => <SubmissionEditor {...detail} />}</ReviewDetailBoundary>
  );
}
