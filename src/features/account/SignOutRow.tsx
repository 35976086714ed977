import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ListRow } from '@/components/ListRow';
import { showSnackbar } from '@/components/snackbar-store';
import { getErrorMessage } from '@/i18n/error-message';
import { useServices } from '@/services/services';
import { useSession } from '@/services/session/useSession';
import { useSyncStatus } from '@/services/sync/useSyncStatus';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation('account');
  const { session } = useServices();
  const { pendingProfile } = useSession();
  const { pendingEditCount, syncNow } = useSyncStatus();
  const [isOpen, setIsOpen] = useState(false);
  const unsentCount = pendingEditCount + Object.keys(pendingProfile ?? {}).length;
  const signOut = useMutation({
    mutationFn: session.signOut,
    onSuccess: () => showSnackbar(t('signOut.done')),
    onError: (error) => showSnackbar(getErrorMessage(error)),
  });

  function openDialog(): void {
    // The warning disappears by itself when this round sends the edits.
    void syncNow();
    setIsOpen(true);
  }

  return (
    <>
      <ListRow icon="logout" title={t('signOut.action')} onPress={openDialog} />
      <ConfirmDialog
        icon="logout"
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t(unsentCount > 0 ? 'signOut.confirmUnsent' : 'signOut.action')}
        isDestructive={unsentCount > 0}
        isOpen={isOpen}
        onConfirm={signOut.mutate}
        onClose={() => setIsOpen(false)}
      >
        {unsentCount > 0 && (
          <Banner
            tone="error"
            icon="sync-problem"
            message={t('signOut.unsent', { count: unsentCount })}
          />
        )}
      </ConfirmDialog>
    </>
  );
}
