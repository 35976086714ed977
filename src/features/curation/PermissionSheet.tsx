import { permissionSchema } from '@stuti/core/curation/curation-schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import type { Action } from '@/components/action';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useValidatedForm } from '@/components/useValidatedForm';

const permissionFormSchema = object({ permission: permissionSchema.required() });

interface PermissionSheetProps {
  message: string;
  submitLabel: string;
  /** A way to go on without a permission. */
  alternative?: Action;
  isOpen: boolean;
  onClose: () => void;
  onSubmit: (permission: string) => unknown;
}

export function PermissionSheet(props: PermissionSheetProps): ReactElement {
  const { t } = useTranslation('curation');
  const form = useValidatedForm({
    schema: permissionFormSchema,
    initialValues: { permission: '' },
    onSubmit: ({ permission }) => props.onSubmit(permission),
  });
  const footer = (
    <>
      <Button label={props.submitLabel} isLoading={form.isSubmitting} onPress={form.submit} />
      {props.alternative && <Button variant="text" {...props.alternative} />}
    </>
  );
  return (
    <Sheet
      title={t('permission.title')}
      isOpen={props.isOpen}
      onClose={props.onClose}
      footer={footer}
    >
      <Text color="muted">{props.message}</Text>
      <TextField
        {...form.bindText('permission')}
        label={t('permission.label')}
        hint={t('permission.hint')}
        multiline
        numberOfLines={2}
      />
      <ErrorBanner error={form.submitError} />
    </Sheet>
  );
}
