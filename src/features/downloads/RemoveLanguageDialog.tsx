import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { showSnackbar } from '@/components/snackbar-store';
import { useLanguageName } from '@/i18n/useLanguageName';
import { useDownloadManager } from '@/services/downloads/useDownloadManager';

interface RemoveLanguageDialogProps {
  language: string;
  onClose: () => void;
}

export function RemoveLanguageDialog({
  language,
  onClose,
}: RemoveLanguageDialogProps): ReactElement {
  const { t } = useTranslation(['downloads', 'common']);
  const getLanguageName = useLanguageName();
  const manager = useDownloadManager();
  const removal = useMutation({
    mutationFn: () => manager.removeLanguage(language),
    onError: () => showSnackbar(t('storageError')),
    onSettled: onClose,
  });
  return (
    <ConfirmDialog
      isOpen
      isDestructive
      icon="delete-outline"
      title={t('removal.title', { language: getLanguageName(language) })}
      message={t('removal.message')}
      confirmLabel={t('common:actions.remove')}
      isLoading={removal.isPending}
      onConfirm={() => removal.mutate()}
      onClose={onClose}
    />
  );
}
