import type { Submission } from '@stuti/types';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ErrorBanner } from '@/components/ErrorBanner';
import { showSnackbar } from '@/components/snackbar-store';
import { invalidateQueries } from '@/services/query-keys';
import { useServices } from '@/services/services';

/** The dialog stays mounted in every status, to show the error when an editor has decided first. */
export function WithdrawButton({ submission }: { submission: Submission }): ReactElement {
  const { t } = useTranslation('submissions');
  const { api } = useServices();
  const queryClient = useQueryClient();
  const [isConfirming, setIsConfirming] = useState(false);
  const withdrawal = useMutation({
    mutationFn: () => api.submissions.withdrawSubmission(submission.id),
    onSuccess() {
      setIsConfirming(false);
      showSnackbar(t('statuses.withdrawn'));
    },
    onSettled: () => invalidateQueries(queryClient, ['submissions']),
  });

  function openDialog(): void {
    withdrawal.reset();
    setIsConfirming(true);
  }

  return (
    <>
      {submission.status === 'pending' && (
        <Button
          variant="outlined"
          label={t('withdraw.action')}
          className="self-start"
          onPress={openDialog}
        />
      )}
      <ConfirmDialog
        icon="undo"
        title={t('withdraw.title')}
        message={t('withdraw.message')}
        confirmLabel={t('withdraw.action')}
        isDestructive
        isOpen={isConfirming}
        isLoading={withdrawal.isPending}
        onConfirm={() => withdrawal.mutate()}
        onClose={() => setIsConfirming(false)}
      >
        <ErrorBanner error={withdrawal.error} />
      </ConfirmDialog>
    </>
  );
}
