import { rejectionSchema } from '@stuti/core/submissions/submission-schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ErrorBanner } from '@/components/ErrorBanner';
import { TextField } from '@/components/TextField';
import { useValidatedForm } from '@/components/useValidatedForm';
import { useServices } from '@/services/services';
import { useReviewDecision } from './useReviewDecision';

export function RejectButton({ submissionId }: { submissionId: string }): ReactElement {
  const { t } = useTranslation('submissions');
  const { api } = useServices();
  const completeDecision = useReviewDecision();
  const [isOpen, setIsOpen] = useState(false);
  const form = useValidatedForm({
    schema: rejectionSchema,
    initialValues: { reason: '' },
    onSubmit: ({ reason }) => completeDecision(api.review.rejectSubmission(submissionId, reason)),
  });

  return (
    <>
      <Button
        variant="text"
        isDestructive
        label={t('review.reject')}
        onPress={() => setIsOpen(true)}
      />
      <ConfirmDialog
        title={t('review.rejectTitle')}
        message={t('review.rejectMessage')}
        confirmLabel={t('review.reject')}
        isDestructive
        isOpen={isOpen}
        isLoading={form.isSubmitting}
        onConfirm={form.submit}
        onClose={() => setIsOpen(false)}
      >
        <TextField {...form.bindText('reason')} label={t('review.reason')} multiline />
        <ErrorBanner error={form.submitError} />
      </ConfirmDialog>
    </>
  );
}
