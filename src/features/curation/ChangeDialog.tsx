import type { ReactElement } from 'react';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ErrorBanner } from '@/components/ErrorBanner';
import type { IconName } from '@/components/Icon';
import { showSnackbar } from '@/components/snackbar-store';
import type { CurationApi } from '@/services/api/curation-api';
import { useCurationMutation } from './useCurationQueries';

interface ChangeDialogProps {
  title: string;
  message: string;
  icon: IconName;
  confirmLabel: string;
  successMessage: string;
  isOpen: boolean;
  onClose: () => void;
  sendChange: (api: CurationApi) => Promise<unknown>;
}

/** Confirms a change, and stays open with the error when the change fails. */
export function ChangeDialog({
  sendChange,
  successMessage,
  onClose,
  ...dialogProps
}: ChangeDialogProps): ReactElement {
  const change = useCurationMutation(sendChange, () => {
    onClose();
    showSnackbar(successMessage);
  });

  function cancelChange(): void {
    change.reset();
    onClose();
  }

  return (
    <ConfirmDialog
      {...dialogProps}
      isLoading={change.isPending}
      onConfirm={() => change.mutate()}
      onClose={cancelChange}
    >
      <ErrorBanner error={change.error} />
    </ConfirmDialog>
  );
}
