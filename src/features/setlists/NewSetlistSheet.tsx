import { setlistInputSchema } from '@stuti/core/setlists/setlist-schema';
import type { SetlistInput } from '@stuti/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { DateField } from '@/components/DateField';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { useValidatedForm } from '@/components/useValidatedForm';

interface NewSetlistSheetProps {
  isOpen: boolean;
  submitLabel: string;
  onSubmit: (input: SetlistInput) => void;
  onClose: () => void;
}

/** Keep it mounted while it is closed, so that a dismissed sheet keeps its typed text. */
export function NewSetlistSheet({
  isOpen,
  submitLabel,
  onSubmit,
  onClose,
}: NewSetlistSheetProps): ReactElement {
  const { t } = useTranslation('setlists');
  const form = useValidatedForm<{ name: string; serviceDate: string | null }>({
    schema: setlistInputSchema,
    initialValues: { name: '', serviceDate: null },
    onSubmit(values, { resetForm }) {
      onClose();
      resetForm();
      onSubmit(setlistInputSchema.cast(values));
    },
  });

  return (
    <Sheet
      title={t('new')}
      isOpen={isOpen}
      onClose={onClose}
      footer={<Button label={submitLabel} onPress={form.submit} />}
    >
      <TextField
        label={t('fields.name')}
        placeholder={t('fields.namePlaceholder')}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={form.submit}
        {...form.bindText('name')}
      />
      <DateField label={t('fields.serviceDate')} {...form.bindValue('serviceDate')} />
    </Sheet>
  );
}
