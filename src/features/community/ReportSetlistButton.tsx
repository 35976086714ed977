import { reportSchema } from '@stuti/core/community/community-schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ErrorBanner } from '@/components/ErrorBanner';
import { IconButton } from '@/components/IconButton';
import { showSnackbar } from '@/components/snackbar-store';
import { TextField } from '@/components/TextField';
import { useValidatedForm } from '@/components/useValidatedForm';
import { useMemberAction } from '@/features/account/useMemberAction';
import { useServices } from '@/services/services';

export function ReportSetlistButton({ setlistId }: { setlistId: string }): ReactElement {
  const { t } = useTranslation('community');
  const { api } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const openDialog = useMemberAction(() => setIsOpen(true), { needsServer: true });
  const form = useValidatedForm({
    schema: reportSchema,
    initialValues: { reason: '' },
    async onSubmit({ reason }) {
      await api.community.reportSetlist(setlistId, reason);
      setIsOpen(false);
      showSnackbar(t('report.done'));
    },
  });

  return (
    <>
      <IconButton icon="outlined-flag" label={t('report.action')} onPress={openDialog} />
      <ConfirmDialog
        icon="outlined-flag"
        title={t('report.action')}
        message={t('report.message')}
        confirmLabel={t('report.confirm')}
        isOpen={isOpen}
        isLoading={form.isSubmitting}
        onConfirm={form.submit}
        onClose={() => setIsOpen(false)}
      >
        <TextField
          {...form.bindText('reason')}
          label={t('report.reasonLabel')}
          multiline
          numberOfLines={2}
        />
        <ErrorBanner error={form.submitError} />
      </ConfirmDialog>
    </>
  );
}
