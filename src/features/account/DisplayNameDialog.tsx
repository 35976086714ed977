import { profileSchema } from '@stuti/core/accounts/account-schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { TextField } from '@/components/TextField';
import { useValidatedForm } from '@/components/useValidatedForm';
import { useServices } from '@/services/services';
import { editProfile } from '@/services/session/profile-sync';

interface DisplayNameDialogProps {
  displayName: string;
  onClose: () => void;
}

export function DisplayNameDialog({ displayName, onClose }: DisplayNameDialogProps): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { session } = useServices();
  const form = useValidatedForm({
    schema: profileSchema,
    initialValues: { displayName },
    async onSubmit(values) {
      await editProfile(session, profileSchema.cast(values));
      onClose();
    },
  });
  const nameField = form.bindText('displayName');

  return (
    <ConfirmDialog
      isOpen
      title={t('name.edit')}
      confirmLabel={t('common:actions.save')}
      onConfirm={form.submit}
      onClose={onClose}
    >
      <TextField
        {...nameField}
        error={nameField.error ?? form.submitError}
        label={t('name.label')}
        hint={t('name.hint')}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
    </ConfirmDialog>
  );
}
